import { multiplyFoodItem } from './food-item.ts';
import type { FoodItem } from './food-schemas.ts';
import type { Meal } from './meal.ts';

export function isEditedFood({ editedFields, kcalOverride }: FoodItem): boolean {
  return editedFields.length > 0 || kcalOverride !== null;
}

/**
 * Adds the foods of an analysis. After an earlier one, of `analyzedPhotoIds`, only foods on the other photos are added,
 * so that a food that the user renamed or removed does not return.
 */
export function mergeAnalyzedFoods(
  meal: Meal,
  analyzedFoods: readonly FoodItem[],
  analyzedPhotoIds: readonly string[],
): Meal {
  const addedFoods = analyzedFoods
    .filter(({ photoId }) =>
      photoId === null ? analyzedPhotoIds.length === 0 : !analyzedPhotoIds.includes(photoId),
    )
    .filter(({ name }) => !meal.foods.some((food) => food.name === name))
    .map((food) => multiplyFoodItem(food, meal.eatenFraction));
  return { ...meal, foods: [...meal.foods, ...addedFoods] };
}
