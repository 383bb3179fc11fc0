import type { Meal } from '../meals/meal.ts';
import {
  addLocalDays,
  countDaysBetween,
  formatLocalDate,
  listLocalDates,
  type LocalDate,
} from '../time/local-date.ts';
import { collectLoggedDates, type LoggedDay } from './logged-day.ts';

export const STAMP_DAY_COUNT = 7;

export interface Stamp {
  date: LocalDate;
  /** From 1. */
  dayIndex: number;
  isEarned: boolean;
}

export interface FirstWeek {
  currentDayIndex: number;
  stamps: Stamp[];
}

/**
 * Returns the day of saving for a meal backdated by more than one day, which would otherwise shorten the first
 * week. It reads `updatedAt`, not the clock, so a calculation repeated after a crash returns the same date.
 */
export function calculateFirstLogDate(firstMeal: Pick<Meal, 'localDate' | 'updatedAt'>): LocalDate {
  const savedDate = formatLocalDate(new Date(firstMeal.updatedAt));
  return firstMeal.localDate < addLocalDays(savedDate, -1) ? savedDate : firstMeal.localDate;
}

export function listStamps(startDate: LocalDate, loggedDays: readonly LoggedDay[]): Stamp[] {
  const loggedDates = collectLoggedDates(loggedDays);
  return listLocalDates(startDate, addLocalDays(startDate, STAMP_DAY_COUNT - 1)).map((date, index) => ({
    date,
    dayIndex: index + 1,
    isEarned: loggedDates.has(date),
  }));
}

/** Null after day 7. Until `firstLogDate` is set, every day is day 1. */
export function calculateFirstWeek(
  firstLogDate: LocalDate | null,
  loggedDays: readonly LoggedDay[],
  today: LocalDate,
): FirstWeek | null {
  const startDate = firstLogDate ?? today;
  // After westward travel, `today` can precede `firstLogDate`.
  const currentDayIndex = Math.max(1, countDaysBetween(startDate, today) + 1);
  return currentDayIndex > STAMP_DAY_COUNT
    ? null
    : { currentDayIndex, stamps: listStamps(startDate, loggedDays) };
}
