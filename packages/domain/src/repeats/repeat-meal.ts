import { copyFoodItem } from '../meals/food-item.ts';
import { selectInitialMealTime } from '../meals/meal-time.ts';
import { createEmptyMeal, type Meal } from '../meals/meal.ts';
import { formatLocalDate, type LocalDate } from '../time/local-date.ts';

/** Copies the foods as eaten. A copy for today is eaten `now`; one for an earlier day keeps the slot. */
export function repeatMeal(meal: Meal, localDate: LocalDate, now: Date, createId: () => string): Meal {
  const slot = localDate === formatLocalDate(now) ? undefined : meal.slot;
  return {
    ...createEmptyMeal(createId(), selectInitialMealTime(now, localDate, slot), now, slot),
    foods: meal.foods.map((food) => copyFoodItem(food, createId())),
  };
}
