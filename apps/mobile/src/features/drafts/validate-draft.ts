import { foodItemSchema, MAX_FOOD_COUNT, type FoodItem } from '@meal-logging/domain';
import type { DraftState } from '../../database/draft-repository';

export interface DraftProblem {
  code: 'noFoods' | 'tooManyFoods' | 'invalidFood' | 'futureTime';
  food?: FoodItem;
}

/** Returns the first reason that the draft cannot be saved. */
export function findDraftProblem({ meal, invalidInputs }: DraftState, now: Date): DraftProblem | null {
  if (meal.foods.length === 0) return { code: 'noFoods' };
  if (meal.foods.length > MAX_FOOD_COUNT) return { code: 'tooManyFoods' };
  const inputKeys = Object.keys(invalidInputs);
  const food = meal.foods.find(
    (item) => inputKeys.some((key) => key.startsWith(item.id)) || !foodItemSchema.isValidSync(item),
  );
  if (food) return { code: 'invalidFood', food };
  return new Date(meal.eatenAt) > now ? { code: 'futureTime' } : null;
}
