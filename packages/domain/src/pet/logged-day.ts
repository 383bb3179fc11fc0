import type { MealSlot } from '../meals/meal-time.ts';
import type { LocalDate } from '../time/local-date.ts';

/** The summary of a day that has at least one saved meal. */
export interface LoggedDay {
  localDate: LocalDate;
  mealCount: number;
  slots: MealSlot[];
}

export function collectLoggedDates(loggedDays: readonly LoggedDay[]): Set<LocalDate> {
  return new Set(loggedDays.map((day) => day.localDate));
}

export function findLoggedDay(loggedDays: readonly LoggedDay[], localDate: LocalDate): LoggedDay | undefined {
  return loggedDays.find((day) => day.localDate === localDate);
}
