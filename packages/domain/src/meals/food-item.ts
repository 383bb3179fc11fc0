import { multiplyNutrients, pickNutrients, type MacroKey, type Nutrients } from '../nutrition/nutrients.ts';
import type { FoodEstimate, FoodItem, PortionUnit } from './food-schemas.ts';

export interface FoodPortion extends Nutrients {
  name: string;
  grams: number | null;
  units?: PortionUnit[];
}

export const NO_MARKER = { photoId: null, markerX: null, markerY: null } as const;

export function createFoodItem(id: string, portion: FoodPortion, source: FoodItem['source']): FoodItem {
  const baseline = { ...pickNutrients(portion), grams: portion.grams };
  return {
    ...baseline,
    ...NO_MARKER,
    id,
    name: portion.name,
    units: portion.units ?? [],
    servings: 1,
    baseline,
    kcalOverride: null,
    source,
    confidence: null,
    alternatives: [],
    embeddingId: null,
    isLearned: false,
    editedFields: [],
  };
}

/** Copies the name, portion and nutrients for another meal, without anything that refers to a photo. */
export function copyFoodItem(food: FoodItem, id: string): FoodItem {
  const { baseline, servings, kcalOverride } = food;
  return { ...createFoodItem(id, food, food.source), baseline, servings, kcalOverride };
}

function markEdited(food: FoodItem, field: FoodItem['editedFields'][number]): FoodItem {
  return food.editedFields.includes(field) ? food : { ...food, editedFields: [...food.editedFields, field] };
}

/** The nutrients depend only on `baseline` and `amount`, so returning to an earlier amount restores them exactly. */
function scaleFoodItem(food: FoodItem, amount: number): FoodItem {
  const servings = amount / (food.baseline.grams ?? 1);
  const nutrients = multiplyNutrients(food.baseline, servings);
  const grams = food.baseline.grams === null ? null : amount;
  return { ...food, ...nutrients, grams, servings, kcal: food.kcalOverride ?? nutrients.kcal };
}

/** Returns grams, or servings for a food of unknown weight. */
export function getFoodAmount(food: FoodItem): number {
  return food.grams ?? food.servings;
}

/** `amount` is in grams, or in servings for a food of unknown weight. */
export function setFoodAmount(food: FoodItem, amount: number): FoodItem {
  return markEdited(scaleFoodItem(food, amount), 'grams');
}

/** Scales the amount and an edited kcal value alike. This is not a correction of the estimate. */
export function multiplyFoodItem(food: FoodItem, factor: number): FoodItem {
  const kcalOverride = food.kcalOverride === null ? null : food.kcalOverride * factor;
  return scaleFoodItem({ ...food, kcalOverride }, getFoodAmount(food) * factor);
}

/** A null `kcalOverride` returns to the value scaled from `baseline`. */
export function overrideFoodKcal(food: FoodItem, kcalOverride: number | null): FoodItem {
  return scaleFoodItem({ ...food, kcalOverride }, getFoodAmount(food));
}

/** Writes the edit into `baseline`, so that it scales with later changes of the amount. */
export function setFoodMacro(food: FoodItem, macroKey: MacroKey, macroGrams: number): FoodItem {
  const baseline = { ...food.baseline, [macroKey]: macroGrams / food.servings };
  return markEdited({ ...food, baseline, [macroKey]: macroGrams }, 'macros');
}

export function renameFoodItem(food: FoodItem, name: string): FoodItem {
  return markEdited({ ...food, name, confidence: null, isLearned: false }, 'name');
}

function selectReplacementGrams({ grams, editedFields }: FoodItem, typicalGrams: number): number {
  if (grams === null) return typicalGrams;
  const isPlausible = grams >= typicalGrams / 2 && grams <= typicalGrams * 2;
  return isPlausible || editedFields.includes('grams') ? grams : typicalGrams;
}

/**
 * Takes the name and nutrients of `replacement` and keeps the marker. When `replacement` is one of the
 * alternatives, the previous food takes its index, so the choice can be undone with one tap.
 */
export function replaceFoodItem(food: FoodItem, replacement: FoodEstimate, eatenFraction: number): FoodItem {
  const { name, units, baseline } = food;
  const alternatives = food.alternatives.map((alternative) =>
    alternative.name === replacement.name && baseline.grams !== null
      ? { ...baseline, grams: baseline.grams, name, units }
      : alternative,
  );
  const replacedFood: FoodItem = {
    ...renameFoodItem(food, replacement.name),
    units: replacement.units,
    baseline: { ...pickNutrients(replacement), grams: replacement.grams },
    kcalOverride: null,
    alternatives,
  };
  return scaleFoodItem(replacedFood, selectReplacementGrams(food, replacement.grams * eatenFraction));
}
