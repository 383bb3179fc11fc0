import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { Meal } from '../meals/meal.ts';
import { getColumnName, type ColumnField } from './columns.ts';
import { escapeFormulas } from './text-cells.ts';
import { formatTimestamp } from './timestamp.ts';

const EXPORT_FIELDS = [
  'date',
  'time',
  'meal',
  'name',
  'grams',
  'amount',
  'kcal',
  'carbsG',
  'proteinG',
  'fatG',
  'eatenAt',
  'mealId',
] satisfies ColumnField[];

type ExportRow = Record<(typeof EXPORT_FIELDS)[number], string | number | null>;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function createRows(meal: Meal): ExportRow[] {
  const timestamp = formatTimestamp(meal);
  return meal.foods.map(({ name, grams, servings, kcal, carbsG, proteinG, fatG }) => ({
    date: meal.localDate,
    time: timestamp.slice(11, 16),
    meal: meal.slot,
    name: escapeFormulas(name),
    grams,
    // With a known weight, `servings` is a multiple of the first estimate and means nothing outside the app.
    amount: grams === null ? servings : null,
    kcal,
    carbsG,
    proteinG,
    fatG,
    eatenAt: timestamp,
    mealId: meal.id,
  }));
}

function compareMeals(first: Meal, second: Meal): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  return Date.parse(first.eatenAt) - Date.parse(second.eatenAt) || (first.id < second.id ? -1 : 1);
}

/** Formats one line for each food, in chronological order, with unrounded numbers. */
export function formatExportRows(meals: readonly Meal[]): string {
  const rows = [...meals].sort(compareMeals).flatMap(createRows);
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { columns: EXPORT_FIELDS, header: false, newline: LINE_END }) + LINE_END;
}

/** `rowChunks` are results of `formatExportRows`. */
export function encodeExport(rowChunks: readonly string[]): Uint8Array<ArrayBuffer> {
  const header = EXPORT_FIELDS.map(getColumnName).join(',');
  return strToU8([BYTE_ORDER_MARK, header, LINE_END, ...rowChunks].join(''));
}
