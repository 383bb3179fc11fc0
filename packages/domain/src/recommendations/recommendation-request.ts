import { getGoalForDate, type Goal } from '../goals/goal.ts';
import { calculateTargetNutrients } from '../goals/targets.ts';
import { compareNewestFirst, type MealSlot } from '../meals/meal-time.ts';
import { sumMealNutrients, type Meal } from '../meals/meal.ts';
import { mapNutrients } from '../nutrition/nutrients.ts';
import type { ClockTime } from '../time/clock-time.ts';
import { addLocalDays, listLocalDates, type LocalDate } from '../time/local-date.ts';
import { countRemainingMeals, selectNextSlot } from './next-meal.ts';
import {
  DAILY_TOTAL_COUNT,
  MAX_RECENT_NAME_COUNT,
  type RecommendationRequest,
} from './recommendation-api.ts';

/** Ideas avoid the foods of today and of this many days before it. */
const RECENT_DAY_COUNT = 2;

export interface RecommendationContext {
  today: LocalDate;
  clockTime: ClockTime;
  /** The saved meals from `getHistoryStartDate(today)` to `today`. */
  meals: readonly Meal[];
  /** Ordered by `effectiveDate`, and not empty. */
  goals: readonly Goal[];
  /** Defaults to the next meal of the day. */
  slot?: MealSlot;
  recentIdeaNames: string[];
}

export function getHistoryStartDate(today: LocalDate): LocalDate {
  return addLocalDays(today, 1 - DAILY_TOTAL_COUNT);
}

function listRecentFoodNames({ meals, today }: RecommendationContext): string[] {
  const startDate = addLocalDays(today, -RECENT_DAY_COUNT);
  const names = meals
    .filter((meal) => meal.localDate >= startDate)
    .sort(compareNewestFirst)
    .flatMap((meal) => meal.foods.map((food) => food.name));
  return [...new Set(names)].slice(0, MAX_RECENT_NAME_COUNT);
}

export function createRecommendationRequest(context: RecommendationContext): RecommendationRequest {
  const { today, clockTime, meals, goals, recentIdeaNames } = context;
  const listMeals = (date: LocalDate): Meal[] => meals.filter((meal) => meal.localDate === date);
  const summarizeDay = (date: LocalDate): RecommendationRequest['dailyTotals'][number] => ({
    date,
    consumedNutrients: sumMealNutrients(listMeals(date)),
    targetNutrients: calculateTargetNutrients(getGoalForDate(goals, date)),
  });

  const { consumedNutrients, targetNutrients } = summarizeDay(today);
  const { mealsPerDay, dietTags } = getGoalForDate(goals, today);
  const progress = { mealsPerDay, loggedSlots: listMeals(today).map((meal) => meal.slot) };
  const slot = context.slot ?? selectNextSlot(progress, clockTime);
  return {
    dailyTotals: listLocalDates(getHistoryStartDate(today), today)
      .filter((date) => listMeals(date).length > 0)
      .map(summarizeDay),
    remainingNutrients: mapNutrients((key) => targetNutrients[key] - consumedNutrients[key]),
    remainingMealCount: countRemainingMeals(progress, slot),
    slot,
    dietTags,
    recentFoodNames: listRecentFoodNames(context),
    recentIdeaNames,
  };
}
