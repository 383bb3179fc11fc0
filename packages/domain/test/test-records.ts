import { randomUUID } from 'node:crypto';
import {
  createEmptyMeal,
  createFoodItem,
  DEFAULT_MACRO_SPLIT,
  type FoodPortion,
  type Goal,
  type Meal,
} from '@meal-logging/domain';

export function createTestFood(changes: Partial<FoodPortion> = {}) {
  const portion = { name: 'Rice', grams: 100, kcal: 130, carbsG: 28, proteinG: 3, fatG: 0.5, ...changes };
  return createFoodItem(randomUUID(), portion, 'lookup');
}

export function createTestMeal({ localDate = '2026-06-10', ...changes }: Partial<Meal> = {}): Meal {
  const mealTime = { localDate, eatenAt: `${localDate}T12:00:00.000Z`, utcOffsetMinutes: 0 };
  return {
    ...createEmptyMeal(randomUUID(), mealTime, new Date(mealTime.eatenAt)),
    foods: [createTestFood()],
    ...changes,
  };
}

export function createTestGoal(changes: Partial<Goal> = {}): Goal {
  return {
    ...DEFAULT_MACRO_SPLIT,
    effectiveDate: '2026-01-01',
    sex: 'male',
    birthYear: 1996,
    heightCm: 180,
    weightKg: 80,
    unitSystem: 'metric',
    activity: 'moderate',
    goal: 'maintain',
    kcalTarget: 2000,
    mealsPerDay: 3,
    dietTags: [],
    ...changes,
  };
}
