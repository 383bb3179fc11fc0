import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  addLocalDays,
  formatLocalDate,
  parseLocalDate,
  type DateRange,
  type LocalDate,
} from '../time/local-date.ts';

export const REPORT_PERIODS = ['day', 'week', 'month'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

interface PeriodArithmetic {
  getStart: (date: Date) => Date;
  addPeriods: (date: Date, periodCount: number) => Date;
}

const PERIOD_ARITHMETIC: Record<ReportPeriod, PeriodArithmetic> = {
  day: { getStart: startOfDay, addPeriods: addDays },
  week: { getStart: startOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
};

/** A day that the resulting month lacks becomes that month's last day. */
export function addReportPeriods(period: ReportPeriod, localDate: LocalDate, periodCount: number): LocalDate {
  return formatLocalDate(PERIOD_ARITHMETIC[period].addPeriods(parseLocalDate(localDate), periodCount));
}

/** Returns the day, the Monday-to-Sunday week or the calendar month that contains `localDate`. */
export function getPeriodRange(period: ReportPeriod, localDate: LocalDate): DateRange {
  const startDate = formatLocalDate(PERIOD_ARITHMETIC[period].getStart(parseLocalDate(localDate)));
  return { startDate, endDate: addLocalDays(addReportPeriods(period, startDate, 1), -1) };
}
