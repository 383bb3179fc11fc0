import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { string } from 'yup';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const localDateSchema = string()
  .required()
  .test(
    'localDate',
    '${path} must be a calendar date formatted as YYYY-MM-DD',
    (value) => /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value)),
  );

/** Returns midnight UTC in a Date whose getters are UTC, so date-fns arithmetic ignores the device's zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new UTCDateMini(localDate);
}

/** Formats the calendar date that the getters of `date` report: the device's zone for a plain Date. */
export function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return formatLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}

/** Both bounds are inclusive. */
export function listLocalDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addLocalDays(startDate, index));
}
