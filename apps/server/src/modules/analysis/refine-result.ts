import {
  MACRO_KEYS,
  MAX_ALTERNATIVE_COUNT,
  MAX_GRAMS,
  MAX_SUGGESTION_COUNT,
  MIN_GRAMS,
  type FoodEstimate,
} from '@meal-logging/domain';
import { convertRowToEstimate, type CatalogFood, type FoodIndex } from '@meal-logging/foods';
import type { RecognitionResult, RecognizedFood } from '@meal-logging/vision';
import { ApiError } from '../../api-error.ts';
import { findNearMatches } from './near-matches.ts';

type CatalogIndex = FoodIndex<CatalogFood>;

/** Pure fat has about 9 kcal per gram. */
const MAX_KCAL_PER_GRAM = 9.1;
const MACRO_WEIGHT_TOLERANCE = 1.05;

/** Each comparison is false for NaN, so a missing number is impossible too. */
function hasPossibleNutrients(food: FoodEstimate): boolean {
  return (
    food.kcal >= 0 &&
    food.kcal <= food.grams * MAX_KCAL_PER_GRAM &&
    MACRO_KEYS.every((key) => food[key] >= 0) &&
    food.carbsG + food.proteinG + food.fatG <= food.grams * MACRO_WEIGHT_TOLERANCE
  );
}

/** Possible numbers are kept: replacing them from a table makes an estimate worse about as often as better. */
function repairNumbers(food: RecognizedFood, catalogIndex: CatalogIndex): RecognizedFood {
  const grams = food.grams > 0 && food.grams <= MAX_GRAMS ? Math.max(food.grams, MIN_GRAMS) : undefined;
  if (grams && hasPossibleNutrients(food)) return { ...food, grams };

  const row = catalogIndex.findByName(food.name);
  if (!row) throw new ApiError('invalid_model_reply', 'a food has impossible numbers and no catalog match');
  return { ...food, ...convertRowToEstimate(row, grams) };
}

function listAlternatives(
  { alternatives }: RecognizedFood,
  name: string,
  catalogIndex: CatalogIndex,
): FoodEstimate[] {
  const nearMatches = findNearMatches(name, catalogIndex)
    .filter((row) => !alternatives.some((alternative) => alternative.name === row.food_name))
    .map((row) => convertRowToEstimate(row));
  return [...alternatives, ...nearMatches].slice(0, MAX_ALTERNATIVE_COUNT);
}

function refineFood(food: RecognizedFood, catalogIndex: CatalogIndex): RecognizedFood {
  const row = catalogIndex.findByName(food.name);
  const name = row?.food_name ?? food.name;
  const alternatives = listAlternatives(food, name, catalogIndex);
  // A learned food has the user's own name and numbers.
  if (food.isLearned) return { ...food, alternatives };
  return { ...repairNumbers(food, catalogIndex), name, units: row?.units ?? food.units, alternatives };
}

function isInEarlierPhoto({ name, photoIndex }: RecognizedFood, foods: RecognizedFood[]): boolean {
  return foods.some((other) => other.name === name && (other.photoIndex ?? Infinity) < (photoIndex ?? 0));
}

/** A food that an earlier photo also shows becomes a suggestion, so it counts once and is still one tap away. */
export function refineResult(result: RecognitionResult, catalogIndex: CatalogIndex): RecognitionResult {
  const foods = result.foods.map((food) => refineFood(food, catalogIndex));
  const repeatedFoods = foods.filter((food) => isInEarlierPhoto(food, foods));
  const suggestions = result.suggestions.map((food) => refineFood(food, catalogIndex));
  return {
    foods: foods
      .filter((food) => !repeatedFoods.includes(food))
      .sort((first, second) => second.kcal - first.kcal),
    suggestions: [...repeatedFoods, ...suggestions].slice(0, MAX_SUGGESTION_COUNT),
  };
}
