import { addLocalDays, getWeekStart, localDateSchema, type LocalDate } from '@meal-logging/domain';
import { addReportPeriods, REPORT_PERIODS, type ReportPeriod } from '@meal-logging/domain/reports';

export interface ReportSelection {
  period: ReportPeriod;
  /** Any day of the period. It is kept when `period` changes. */
  localDate: LocalDate;
}

const MIN_DATE = '1900-01-01';
/** After westward travel, a logged day can be this far ahead of today. */
const MAX_DAYS_AHEAD = 2;

/** Reads the route parameters, which can come from any link. An unusable value falls back to its default. */
export function parseReportSelection(
  { tab, date }: { tab?: unknown; date?: unknown },
  today: LocalDate,
): ReportSelection {
  const period = REPORT_PERIODS.find((candidate) => candidate === tab) ?? 'week';
  const isDate = typeof date === 'string' && localDateSchema.isValidSync(date);
  if (isDate && date >= MIN_DATE && date <= addLocalDays(today, MAX_DAYS_AHEAD)) {
    return { period, localDate: date };
  }
  // On a Monday, a link to the weekly report means the week that has just finished.
  const isWeeklyReportLink = tab === 'week' && today === getWeekStart(today);
  return { period, localDate: isWeeklyReportLink ? addLocalDays(today, -1) : today };
}

/** Stops at `today`, so that a later switch to the Day tab never shows a future day. */
export function stepReportSelection(
  { period, localDate }: ReportSelection,
  step: -1 | 1,
  today: LocalDate,
): ReportSelection {
  const steppedDate = addReportPeriods(period, localDate, step);
  return { period, localDate: steppedDate < today ? steppedDate : today };
}
