import { MAX_FOOD_KCAL, MAX_GRAMS, MIN_GRAMS, multiplyNutrients } from '@meal-logging/domain';
import { convertRowToEstimate, type FoodRow } from '@meal-logging/foods';
import type { RecognizedFood } from '../types.ts';

/** Returns one typical serving of a food that has no region in any photo. */
export function createUnmarkedFood(row: FoodRow): RecognizedFood {
  const marker = { photoIndex: null, x: null, y: null };
  return {
    ...convertRowToEstimate(row),
    ...marker,
    confidence: null,
    alternatives: [],
    isLearned: false,
    embedding: null,
  };
}

/** Returns `food` unchanged when the result would be outside a food's limits. */
export function resizeFood(food: RecognizedFood, grams: number): RecognizedFood {
  const nutrients = multiplyNutrients(food, grams / food.grams);
  const isValid = grams >= MIN_GRAMS && grams <= MAX_GRAMS && nutrients.kcal <= MAX_FOOD_KCAL;
  return isValid ? { ...food, ...nutrients, grams } : food;
}

/** Keeps the first food of each name, with the others' grams added. A learned portion is already the total. */
export function mergeEqualNames(foods: readonly RecognizedFood[]): RecognizedFood[] {
  const foodsByName = new Map<string, RecognizedFood>();
  for (const food of foods) {
    const first = foodsByName.get(food.name);
    if (!first) foodsByName.set(food.name, food);
    else if (!first.isLearned)
      foodsByName.set(food.name, food.isLearned ? food : resizeFood(first, first.grams + food.grams));
  }
  return [...foodsByName.values()];
}

export function listNames(food: RecognizedFood): string[] {
  return [food, ...food.alternatives].map(({ name }) => name);
}
