import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { createClockTime, type ClockTime } from '../time/clock-time.ts';
import { addLocalDays, formatLocalDate, parseLocalDate, type LocalDate } from '../time/local-date.ts';

export type DateOrder = 'monthFirst' | 'dayFirst';

/** A date of the file, and what it means in each order. */
export interface DateOrderQuestion {
  text: string;
  readings: Record<DateOrder, LocalDate>;
}

/** The patterns apply after every separator has become a space. `yyyy` would read `24` as the year 24. */
const YEAR_FIRST_PATTERNS = ['yyyy M d', 'yyyy MMMM d', 'yyyyMMdd'];
const MONTH_NAME_PATTERNS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
const YEAR_LAST_PATTERNS = {
  monthFirst: ['M d yy', 'M d yyyy', ...MONTH_NAME_PATTERNS],
  dayFirst: ['d M yy', 'd M yyyy', ...MONTH_NAME_PATTERNS],
};
const TIME_PATTERNS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];

/** Two-digit years resolve to the century around this date. */
const REFERENCE_DATE = '2020-01-01';
const MIN_YEAR = 1970;
const SPREADSHEET_EPOCH = '1899-12-30';
const MINUTES_PER_DAY = 24 * 60;

const TIME_SUFFIX = /[T\s](\d{1,2}:\d\d.*)$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const SERIAL_DATE = /^(\d{5})([.,]\d+)?$/;
const NUMERIC_YEAR_LAST_DATE = /^\W*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2}/;

function parseWithPatterns(text: string, patterns: readonly string[]): Date | null {
  for (const pattern of patterns) {
    const date = parse(text, pattern, parseLocalDate(REFERENCE_DATE));
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) return date;
  }
  return null;
}

/** Removes a weekday before the date and a time after it. */
function extractDateText(cell: string): string {
  return cell.normalize('NFKC').replace(TIME_SUFFIX, '').replace(WEEKDAY_PREFIX, '');
}

export function parseDateCell(cell: string, order: DateOrder): LocalDate | null {
  const text = extractDateText(cell);
  const serialDay = SERIAL_DATE.exec(text)?.[1];
  if (serialDay) return addLocalDays(SPREADSHEET_EPOCH, Number(serialDay));
  const spacedText = text.replace(/[-/.,\s]+/g, ' ').trim();
  if (!/^(\d{8}|\w+ \w+ \w+)$/.test(spacedText)) return null;
  const date = parseWithPatterns(
    spacedText,
    /^\d{4}/.test(spacedText) ? YEAR_FIRST_PATTERNS : YEAR_LAST_PATTERNS[order],
  );
  return date && formatLocalDate(date);
}

/** Returns the time part of a date cell, or an empty string. */
export function extractTimeText(dateCell: string): string {
  return TIME_SUFFIX.exec(dateCell)?.[1] ?? SERIAL_DATE.exec(dateCell)?.[2] ?? '';
}

export function parseTimeCell(cell: string): ClockTime | null {
  const text = cell.normalize('NFKC');
  const dayFraction = /^0?[.,](\d+)$/.exec(text)?.[1];
  if (dayFraction) {
    const minutes = Math.min(Math.round(Number(`0.${dayFraction}`) * MINUTES_PER_DAY), MINUTES_PER_DAY - 1);
    return createClockTime(Math.floor(minutes / 60), minutes % 60);
  }
  const compactText = text
    .replace(/^(\d+)\./, '$1:')
    .replace(/(\.\d+)?(Z|[-+]\d\d:?\d\d)?$/, '')
    .replace(/[.\s]/g, '');
  const time = parseWithPatterns(compactText, TIME_PATTERNS);
  return time && createClockTime(time.getHours(), time.getMinutes());
}

/** A day above 12 determines the order. If `cells` has none, or one in each position, returns a question. */
export function detectDateOrder(cells: Iterable<string>): DateOrder | DateOrderQuestion {
  const provenOrders = new Set<DateOrder>();
  let question: DateOrderQuestion | undefined;
  for (const text of cells) {
    const [, first, second] = NUMERIC_YEAR_LAST_DATE.exec(extractDateText(text))?.map(Number) ?? [];
    if (!first || !second || first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31)
      continue;
    if (first > 12) provenOrders.add('dayFirst');
    else if (second > 12) provenOrders.add('monthFirst');
    else question ??= createDateOrderQuestion(text);
  }
  const [order = 'monthFirst'] = provenOrders;
  return provenOrders.size === 1 ? order : (question ?? order);
}

function createDateOrderQuestion(text: string): DateOrderQuestion | undefined {
  const monthFirst = parseDateCell(text, 'monthFirst');
  const dayFirst = parseDateCell(text, 'dayFirst');
  return monthFirst && dayFirst ? { text, readings: { monthFirst, dayFirst } } : undefined;
}
