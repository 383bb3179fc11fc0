import {
  foodEstimateSchema,
  isEditedFood,
  mapNutrients,
  type FoodEstimate,
  type FoodItem,
} from '@meal-logging/domain';

/**
 * Returns the food as it was served, before `eatenFraction`, or null if it teaches nothing. An unchanged food is
 * never an example, so the model cannot learn its own mistakes.
 */
export function extractCorrection(food: FoodItem, eatenFraction: number): FoodEstimate | null {
  const { name, grams, units, source } = food;
  if (source !== 'ai' || !isEditedFood(food) || grams === null) return null;

  // Rounding keeps the result equal when only `eatenFraction` changes.
  const restoreAmount = (amount: number): number => Number((amount / eatenFraction).toFixed(4));
  const correctedFood = {
    name,
    grams: restoreAmount(grams),
    ...mapNutrients((key) => restoreAmount(food[key])),
    units,
  };
  // The whole serving can exceed a food's limits, and would then fail every analysis that returned it.
  return foodEstimateSchema.isValidSync(correctedFood, { strict: true }) ? correctedFood : null;
}
