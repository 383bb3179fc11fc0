import { foldText } from './text-cells.ts';

/** The header names of each field, the preferred one first. To support another app, add its names here. */
const COLUMN_NAMES = {
  date: ['Date', 'Day', 'Date and time', 'Date/time', 'Timestamp'],
  time: ['Time'],
  meal: ['Meal', 'Group', 'Meal name', 'Meal type', 'Type'],
  name: ['Food', 'Food name', 'Name', 'Item', 'Description'],
  grams: ['Weight (g)', 'Grams', 'Amount (g)', 'Quantity (g)'],
  amount: ['Servings', 'Amount', 'Quantity', 'Serving qty'],
  unit: ['Units', 'Unit', 'Serving size'],
  servingGrams: ['Serving weight (g)'],
  kcal: ['Calories (kcal)', 'Calories', 'Energy (kcal)', 'kcal', 'Energy (kJ)'],
  carbsG: ['Carbs (g)', 'Carbohydrates (g)', 'Carbohydrate (g)', 'Carbs', 'Carbohydrates', 'Carbohydrate'],
  proteinG: ['Protein (g)', 'Protein'],
  fatG: ['Fat (g)', 'Total fat (g)', 'Fat', 'Total fat'],
  eatenAt: ['Eaten at'],
  mealId: ['Meal ID'],
  deleted: ['Deleted'],
} as const;

export type ColumnField = keyof typeof COLUMN_NAMES;
/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

export const COLUMN_FIELDS = Object.keys(COLUMN_NAMES) as ColumnField[];

/** The first source whose header names are all present wins. */
const SOURCE_SIGNATURES = [
  ['ownExport', ['Eaten at', 'Food']],
  ['cronometer', ['Day', 'Food Name', 'Energy (kcal)']],
  ['macroFactor', ['Food Name', 'Serving Qty']],
  ['loseIt', ['Name', 'Quantity', 'Units']],
  ['myFitnessPal', ['Meal', 'Calories', 'Carbohydrates (g)']],
] as const;

export type DiarySource = (typeof SOURCE_SIGNATURES)[number][0] | 'other';

export function getColumnName(field: ColumnField): string {
  return COLUMN_NAMES[field][0];
}

export function detectColumns(header: readonly string[]): ColumnMapping {
  const headerKeys = header.map(foldText);
  const columns: ColumnMapping = {};
  for (const field of COLUMN_FIELDS) {
    const key = COLUMN_NAMES[field].map(foldText).find((nameKey) => headerKeys.includes(nameKey));
    if (key !== undefined) columns[field] = headerKeys.indexOf(key);
  }
  return columns;
}

export function detectSource(header: readonly string[]): DiarySource {
  const headerKeys = new Set(header.map(foldText));
  const match = SOURCE_SIGNATURES.find(([, names]) => names.every((name) => headerKeys.has(foldText(name))));
  return match?.[0] ?? 'other';
}
