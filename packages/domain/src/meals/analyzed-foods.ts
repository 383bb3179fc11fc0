import { multiplyFoodItem } from './food-item.ts';
import type { FoodItem } from './food-schemas.ts';
import type { Meal } from './meal.ts';

/** As a fraction of the photo. */
const SAME_FOOD_DISTANCE = 0.1;

/** A copy of an analysed food from another meal has neither a marker nor an embedding. */
export function isAnalyzedFood({ source, photoId, embeddingId }: FoodItem): boolean {
  return source === 'ai' && (photoId !== null || embeddingId !== null);
}

export function isEditedFood({ editedFields, kcalOverride }: FoodItem): boolean {
  return editedFields.length > 0 || kcalOverride !== null;
}

function isSameFood(first: FoodItem, second: FoodItem): boolean {
  if (first.name === second.name) return true;
  const distance = Math.hypot(
    (first.markerX ?? NaN) - (second.markerX ?? NaN),
    (first.markerY ?? NaN) - (second.markerY ?? NaN),
  );
  return first.photoId === second.photoId && distance < SAME_FOOD_DISTANCE;
}

/** Replaces the untouched foods of an earlier analysis. A food that the user added or corrected stays, once. */
export function mergeAnalyzedFoods(meal: Meal, analyzedFoods: readonly FoodItem[]): Meal {
  const keptFoods = meal.foods.filter((food) => !isAnalyzedFood(food) || isEditedFood(food));
  const addedFoods = analyzedFoods
    .filter((food) => !keptFoods.some((keptFood) => isSameFood(keptFood, food)))
    .map((food) => multiplyFoodItem(food, meal.eatenFraction));
  return { ...meal, foods: [...keptFoods, ...addedFoods] };
}
