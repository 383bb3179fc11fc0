import { multiplyFoodItem } from './food-item.ts';
import type { FoodItem } from './food-schemas.ts';
import type { Meal } from './meal.ts';

export function isEditedFood({ editedFields, kcalOverride }: FoodItem): boolean {
  return editedFields.length > 0 || kcalOverride !== null;
}

/** What the earlier analyses of one meal were given and returned. */
export interface AnalysisHistory {
  analyzedPhotoIds: string[];
  analyzedFoodNames: string[];
}

/** Adds only foods that no earlier analysis covered, so that one that the user renamed or removed does not return. */
export function mergeAnalyzedFoods(
  meal: Meal,
  analyzedFoods: readonly FoodItem[],
  { analyzedPhotoIds, analyzedFoodNames }: AnalysisHistory,
): Meal {
  const knownNames = [...analyzedFoodNames, ...meal.foods.map(({ name }) => name)];
  const addedFoods = analyzedFoods
    .filter(
      ({ name, photoId }) => !knownNames.includes(name) && !analyzedPhotoIds.some((id) => id === photoId),
    )
    .map((food) => multiplyFoodItem(food, meal.eatenFraction));
  return { ...meal, foods: [...meal.foods, ...addedFoods] };
}
