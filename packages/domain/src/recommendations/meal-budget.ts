import type { RecommendationRequest } from './recommendation-api.ts';

const LIGHT_SNACK_KCAL = 100;
const LIGHT_MEAL_KCAL = 200;
/** Just over a third of the highest calorie target. */
const MAX_MEAL_KCAL = 1400;

export interface MealBudget {
  kcal: number;
  /** Too little remains for a meal, so `kcal` is that of a light one: nobody is told to eat nothing. */
  isLight: boolean;
}

export function calculateMealBudget({
  remainingNutrients,
  remainingMealCount,
  slot,
}: Pick<RecommendationRequest, 'remainingNutrients' | 'remainingMealCount' | 'slot'>): MealBudget {
  const shareKcal = remainingNutrients.kcal / remainingMealCount;
  const lightKcal = slot === 'snack' ? LIGHT_SNACK_KCAL : LIGHT_MEAL_KCAL;
  return { kcal: Math.min(Math.max(shareKcal, lightKcal), MAX_MEAL_KCAL), isLight: shareKcal < lightKcal };
}
