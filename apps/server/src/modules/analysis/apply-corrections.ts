import { foodEstimateSchema, multiplyNutrients, type FoodEstimate } from '@meal-logging/domain';
import type { FoodIndex } from '@meal-logging/foods';
import type { RecognizedFood } from '@meal-logging/vision';
import type { Correction } from './analysis-engine.ts';

const SAME_PORTION_TOLERANCE = 0.15;

/** The model judges how much is there, unless it repeats an amount that the user has already corrected. */
function selectPortion(
  correctedFood: FoodEstimate,
  grams: number,
  corrections: readonly Correction[],
): FoodEstimate {
  const isRepeatedEstimate = corrections.some(
    ({ estimate }) => estimate && Math.abs(grams / estimate.grams - 1) <= SAME_PORTION_TOLERANCE,
  );
  const scaledFood = {
    ...correctedFood,
    ...multiplyNutrients(correctedFood, grams / correctedFood.grams),
    grams,
  };
  return !isRepeatedEstimate && foodEstimateSchema.isValidSync(scaledFood) ? scaledFood : correctedFood;
}

/**
 * Gives each food that has a corrected name the user's spelling and nutrients. A name that the user once replaced
 * may be right this time, so the replacement is only an alternative. `corrections` is newest first.
 */
export function applyCorrections(
  foods: readonly RecognizedFood[],
  corrections: readonly Correction[],
  catalogIndex: FoodIndex,
): RecognizedFood[] {
  const getNameKey = (name: string): string =>
    (catalogIndex.findByName(name)?.food_name ?? name).toLowerCase();
  const keyedCorrections = corrections.map((correction) => ({
    ...correction,
    correctedKey: getNameKey(correction.food.name),
    estimateKey: correction.estimate && getNameKey(correction.estimate.name),
  }));

  return foods.map((food) => {
    const nameKey = getNameKey(food.name);
    const matches = keyedCorrections.filter(({ correctedKey }) => correctedKey === nameKey);
    const replacement = keyedCorrections.find(
      ({ correctedKey, estimateKey }) => estimateKey === nameKey && correctedKey !== nameKey,
    );
    return {
      ...food,
      ...(matches[0] && { ...selectPortion(matches[0].food, food.grams, matches), isLearned: true }),
      alternatives: replacement ? [replacement.food] : [],
    };
  });
}
