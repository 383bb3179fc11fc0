import { getGoalForDate, MACRO_SPLIT_KEYS, type Goal } from '../goals/goal.ts';
import { isOverTarget } from '../goals/targets.ts';
import { MEAL_SLOTS, type MealSlot } from '../meals/meal-time.ts';
import { sumMealNutrients, type Meal } from '../meals/meal.ts';
import { mapMacros, mapNutrients, type MacroValues, type Nutrients } from '../nutrition/nutrients.ts';
import { listLocalDates, type DateRange, type LocalDate } from '../time/local-date.ts';
import { calculateMacroPercentages, convertToPercentages } from './macro-percentages.ts';

interface MealTotals {
  mealCount: number;
  nutrients: Nutrients;
}

export interface ReportDay extends MealTotals {
  localDate: LocalDate;
  /** The goal that applied on this day. */
  goal: Goal;
  isOverTarget: boolean;
  /** The day has begun. After westward travel, that includes a logged day that is later than today. */
  isElapsed: boolean;
  slots: (MealTotals & { slot: MealSlot })[];
}

export interface ReportAverage {
  nutrients: Nutrients;
  kcalTarget: number;
  /** Null when the averaged meals have no macros. */
  macroPercentages: MacroValues | null;
  targetMacroPercentages: MacroValues;
  /** Today has meals that the average leaves out. */
  isTodayExcluded: boolean;
}

export interface Report extends DateRange {
  days: ReportDay[];
  loggedDayCount: number;
  elapsedDayCount: number;
  /** Null when no day is logged. */
  average: ReportAverage | null;
}

interface ReportInput extends DateRange {
  /** Meals outside the range are ignored. */
  meals: readonly Meal[];
  /** At least one, ordered by `effectiveDate`. */
  goals: readonly Goal[];
  today: LocalDate;
}

function sumMeals(meals: readonly Meal[]): MealTotals {
  return { mealCount: meals.length, nutrients: sumMealNutrients(meals) };
}

function buildReportDay(localDate: LocalDate, { meals, goals, today }: ReportInput): ReportDay {
  const goal = getGoalForDate(goals, localDate);
  const dayMeals = meals.filter((meal) => meal.localDate === localDate);
  const totals = sumMeals(dayMeals);
  return {
    ...totals,
    localDate,
    goal,
    isOverTarget: isOverTarget(totals.nutrients.kcal, goal.kcalTarget),
    isElapsed: localDate <= today || dayMeals.length > 0,
    slots: MEAL_SLOTS.map((slot) => ({ slot, ...sumMeals(dayMeals.filter((meal) => meal.slot === slot)) })),
  };
}

/** An unfinished day would pull the average down, so it counts only when no finished day is logged. */
function averageLoggedDays(loggedDays: readonly ReportDay[], today: LocalDate): ReportAverage {
  const finishedDays = loggedDays.filter((day) => day.localDate < today);
  const days = finishedDays.length > 0 ? finishedDays : loggedDays;
  const calculateMean = (getValue: (day: ReportDay) => number): number =>
    days.reduce((total, day) => total + getValue(day), 0) / days.length;
  const nutrients = mapNutrients((key) => calculateMean((day) => day.nutrients[key]));
  return {
    nutrients,
    kcalTarget: calculateMean((day) => day.goal.kcalTarget),
    macroPercentages: calculateMacroPercentages(nutrients),
    targetMacroPercentages: convertToPercentages(
      mapMacros((key) => calculateMean((day) => day.goal[MACRO_SPLIT_KEYS[key]])),
    ),
    isTodayExcluded: days.length < loggedDays.length,
  };
}

/** Groups by each meal's `localDate`, so the result is the same in every time zone. Only percentages are rounded. */
export function buildReport(input: ReportInput): Report {
  const { startDate, endDate, today } = input;
  const days = listLocalDates(startDate, endDate).map((localDate) => buildReportDay(localDate, input));
  const loggedDays = days.filter((day) => day.mealCount > 0);
  return {
    startDate,
    endDate,
    days,
    loggedDayCount: loggedDays.length,
    elapsedDayCount: days.filter((day) => day.isElapsed).length,
    average: loggedDays.length > 0 ? averageLoggedDays(loggedDays, today) : null,
  };
}

/** Returns the top of a kcal axis that holds every bar and every target line of `days`. */
export function calculateAxisMaxKcal(days: readonly ReportDay[]): number {
  const targetHeadroom = 1.1;
  return Math.max(...days.flatMap((day) => [day.nutrients.kcal, day.goal.kcalTarget * targetHeadroom]));
}
