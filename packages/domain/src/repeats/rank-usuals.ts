import type { FoodItem } from '../meals/food-schemas.ts';
import { compareNewestFirst, type MealSlot } from '../meals/meal-time.ts';
import type { Meal } from '../meals/meal.ts';
import { countDaysBetween, type LocalDate } from '../time/local-date.ts';
import { getFoodListKey, getNameKey } from './food-keys.ts';

export const USUALS_WINDOW_DAYS = 60;
const HALF_LIFE_DAYS = 14;
const USUAL_MEAL_COUNT = 2;
const USUAL_FOOD_COUNT = 6;

export interface Usuals {
  /** False when the slot has no history, so that the meals of the other slots were ranked. */
  isForSlot: boolean;
  meals: Meal[];
  foods: FoodItem[];
}

/**
 * Each meal adds its weight once to the score of each of its keys. The weight halves every HALF_LIFE_DAYS.
 * `meals` must be newest first: a key keeps the first item that it is seen with.
 */
function rankItems<Item>(
  meals: readonly Meal[],
  today: LocalDate,
  listEntries: (meal: Meal) => [key: string, item: Item][],
): Item[] {
  const candidates = new Map<string, { item: Item; score: number }>();
  const weightsByDate: Record<LocalDate, number> = {};
  for (const meal of meals) {
    const { localDate } = meal;
    const weight = (weightsByDate[localDate] ??=
      0.5 ** (countDaysBetween(localDate, today) / HALF_LIFE_DAYS));
    for (const [key, item] of new Map(listEntries(meal))) {
      const candidate = candidates.get(key) ?? { item, score: 0 };
      candidates.set(key, { ...candidate, score: candidate.score + weight });
    }
  }
  return [...candidates.values()].sort((first, second) => second.score - first.score).map(({ item }) => item);
}

/** A quick-add or an imported meal total is a figure for one occasion, not a food. */
function isRepeatable(food: FoodItem, meal: Meal): boolean {
  return food.grams !== null || (food.source !== 'manual' && !meal.isImported);
}

/** Ranks by frequency and recency. Each result has the portions of its latest occurrence. */
export function rankUsuals(recentMeals: readonly Meal[], slot: MealSlot, today: LocalDate): Usuals {
  const history = recentMeals
    .filter((meal) => meal.foods.some((food) => isRepeatable(food, meal)))
    .sort(compareNewestFirst);
  const slotHistory = history.filter((meal) => meal.slot === slot);
  const isForSlot = slotHistory.length > 0;
  const meals = isForSlot ? slotHistory : history;

  const compositeMeals = meals.filter((meal) => meal.foods.length > 1);
  const rankedMeals = rankItems(compositeMeals, today, (meal) => [
    [getFoodListKey(meal.foods, getNameKey), meal],
  ]);
  const rankedFoods = rankItems<FoodItem>(meals, today, (meal) =>
    meal.foods.filter((food) => isRepeatable(food, meal)).map((food) => [getNameKey(food), food]),
  );
  // The latest meal always follows the most usual one, because leftovers have no frequency yet.
  const offeredMeals = new Set([...rankedMeals.slice(0, 1), ...compositeMeals.slice(0, 1), ...rankedMeals]);
  return {
    isForSlot,
    meals: [...offeredMeals].slice(0, USUAL_MEAL_COUNT),
    foods: rankedFoods.slice(0, USUAL_FOOD_COUNT),
  };
}
