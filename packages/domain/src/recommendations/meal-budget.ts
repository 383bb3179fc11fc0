import { clampValue } from '../math/clamp-value.ts';
import type { RecommendationRequest } from './recommendation-api.ts';

const LIGHT_SNACK_KCAL = 100;
const LIGHT_MEAL_KCAL = 200;
/** Just over a third of the highest calorie target. */
const MAX_MEAL_KCAL = 1400;

export interface MealBudget {
  kcal: number;
  /** The remaining kcal per meal are below the minimum for `slot`, so `kcal` is that minimum. */
  isLight: boolean;
}

export function calculateMealBudget({
  remainingNutrients,
  remainingMealCount,
  slot,
}: Pick<RecommendationRequest, 'remainingNutrients' | 'remainingMealCount' | 'slot'>): MealBudget {
  const shareKcal = remainingNutrients.kcal / remainingMealCount;
  const lightKcal = slot === 'snack' ? LIGHT_SNACK_KCAL : LIGHT_MEAL_KCAL;
  return { kcal: clampValue(shareKcal, lightKcal, MAX_MEAL_KCAL), isLight: shareKcal < lightKcal };
}
