import type { FoodItem } from '@meal-logging/domain';
import { useState } from 'react';
import type { MealPart } from './interpret-search-text';
import type { PartResolution } from './typed-meal-part';

export interface TypedMeal {
  parts: MealPart[];
  foods: FoodItem[];
  /** False until every part is either a valid food or left out by the user. */
  canAdd: boolean;
  resolvePart: (partIndex: number, resolution: PartResolution) => void;
}

/** Applies the user's choices to the parsed parts. A choice follows its text while the rest is edited. */
export function useTypedMeal(parsedParts: readonly MealPart[]): TypedMeal {
  const [resolutions, setResolutions] = useState<Record<string, PartResolution>>({});

  function getPartKey(partIndex: number): string {
    const text = parsedParts[partIndex]?.text;
    const occurrenceIndex = parsedParts.slice(0, partIndex).filter((part) => part.text === text).length;
    return `${occurrenceIndex}:${text}`;
  }

  const parts = parsedParts.map((part, partIndex) => ({ ...part, ...resolutions[getPartKey(partIndex)] }));
  const includedParts = parts.filter((part) => !part.isNegated);
  const foods = includedParts.flatMap(({ match }) => (match && !match.problem ? [match.food] : []));
  return {
    parts,
    foods,
    canAdd: foods.length > 0 && foods.length === includedParts.length,
    resolvePart(partIndex, resolution) {
      const key = getPartKey(partIndex);
      setResolutions((current) => ({ ...current, [key]: { ...current[key], ...resolution } }));
    },
  };
}
