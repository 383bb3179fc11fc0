import { truncateText } from '../input/truncate-text.ts';
import { MAX_FOOD_KCAL, MAX_FOOD_NAME_LENGTH, MAX_GRAMS } from '../meals/food-schemas.ts';
import { MACRO_KEYS, ZERO_NUTRIENTS, type Nutrients } from '../nutrition/nutrients.ts';
import type { ClockTime } from '../time/clock-time.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { CsvRow } from './csv-table.ts';
import { extractTimeText, parseDateCell, parseTimeCell, type DateOrder } from './date-cells.ts';
import { isMissingValue, parseNumberCell, type DecimalSeparator } from './number-cells.ts';
import { ONE_SERVING, parsePortion, type Portion } from './portion-cells.ts';
import type { RowIssueLog, SkipReason } from './row-issue.ts';
import { foldText, unescapeFormulas } from './text-cells.ts';

/** A row whose values satisfy `foodItemSchema`. */
export interface FoodRow {
  lineNumber: number;
  /** The food's name. */
  label: string;
  date: LocalDate;
  time: ClockTime | null;
  /** The folded meal name. */
  mealKey: string;
  /** Unvalidated, as is `timestamp`. */
  mealId: string;
  timestamp: string;
  portion: Portion;
  nutrients: Nutrients;
}

interface RowFormat {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  /** Converts the unit of the energy column to kcal. */
  kcalFactor: number;
  getFallbackName: (mealName: string) => string;
}

export const NUTRIENT_FIELDS = ['kcal', ...MACRO_KEYS] as const;

const TOTAL_LABEL = /^((daily|day|grand|sub) ?)?(totals?|sum|average):?$/i;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]+/g;

function memoize<Result>(calculateResult: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, calculateResult(text));
    return results.get(text) as Result;
  };
}

function findExclusionReason(cells: CsvRow['cells']): SkipReason | null {
  if (/^(1|true|yes)$/i.test(cells.deleted)) return 'deletedInSource';
  if (/^exercise$/i.test(cells.meal) && MACRO_KEYS.every((key) => isMissingValue(cells[key])))
    return 'exercise';
  // "Total" is also a cereal and a yogurt, whose rows have an amount.
  const labels = [cells.date, cells.meal, cells.grams || cells.amount ? '' : cells.name];
  if (labels.some((label) => TOTAL_LABEL.test(label))) return 'totalRow';
  if (!cells.date) return 'missingDate';
  return !cells.name && NUTRIENT_FIELDS.every((field) => isMissingValue(cells[field])) ? 'noFood' : null;
}

function cleanText(cell: string): string {
  return unescapeFormulas(cell).replace(CONTROL_CHARACTERS, ' ').normalize('NFC').trim();
}

function truncateName(name: string): string {
  if (name.length <= MAX_FOOD_NAME_LENGTH) return name;
  return `${truncateText(name, MAX_FOOD_NAME_LENGTH - 1)}…`;
}

/** The returned function gives null for a row that it skips, and reports every skip and change to `issueLog`. */
export function createRowParser(format: RowFormat, issueLog: RowIssueLog): (row: CsvRow) => FoodRow | null {
  const parseDate = memoize((cell) => parseDateCell(cell, format.dateOrder));
  const parseTime = memoize(parseTimeCell);
  const getMealKey = memoize(foldText);
  const getFallbackName = memoize((cell) => format.getFallbackName(cleanText(cell)));

  return ({ lineNumber, cells }) => {
    const foodName = cleanText(cells.name);
    const row = { lineNumber, label: foodName || cells.meal };
    const exclusionReason = findExclusionReason(cells);
    if (exclusionReason) return issueLog.skipRow(row, exclusionReason);
    const date = parseDate(cells.date);
    if (!date) return issueLog.skipRow(row, 'invalidDate', cells.date);

    const nutrients = { ...ZERO_NUTRIENTS };
    for (const field of NUTRIENT_FIELDS) {
      const value = isMissingValue(cells[field]) ? 0 : parseNumberCell(cells[field], format.decimalSeparator);
      if (value === null) return issueLog.skipRow(row, 'invalidNumber', cells[field]);
      nutrients[field] = field === 'kcal' ? value * format.kcalFactor : value;
      if (value < 0 || nutrients[field] > (field === 'kcal' ? MAX_FOOD_KCAL : MAX_GRAMS)) {
        return issueLog.skipRow(row, 'outOfRange', cells[field]);
      }
    }
    if (isMissingValue(cells.kcal)) issueLog.adjustRow(row, 'missingKcal');

    const name = foodName || getFallbackName(cells.meal);
    if (name.length > MAX_FOOD_NAME_LENGTH) issueLog.adjustRow(row, 'truncatedName');
    if (name.includes('\uFFFD')) issueLog.adjustRow(row, 'invalidEncoding');

    const timeText = isMissingValue(cells.time) ? extractTimeText(cells.date) : cells.time;
    const time = parseTime(timeText);
    if (timeText && !time) issueLog.adjustRow(row, 'invalidTime', timeText);

    const portion = parsePortion(cells, format.decimalSeparator);
    if (!portion)
      issueLog.adjustRow(row, 'unusableAmount', cells.grams || `${cells.amount} ${cells.unit}`.trim());

    return {
      lineNumber,
      label: truncateName(name),
      date,
      time,
      mealKey: getMealKey(cells.meal),
      mealId: cells.mealId.toLowerCase(),
      timestamp: cells.eatenAt || cells.date,
      portion: portion ?? ONE_SERVING,
      nutrients,
    };
  };
}
