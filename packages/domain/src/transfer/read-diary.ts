import { KILOJOULES_PER_KCAL } from '../nutrition/nutrients.ts';
import { addToGroup, processInBatches, scaleProgress, type ProgressListener } from './batches.ts';
import { createMealBuilder, getGroupKey, type FileMeal, type RowGroup } from './build-meals.ts';
import type { ColumnMapping } from './columns.ts';
import { readCsvRows, type CsvRow, type CsvTable } from './csv-table.ts';
import { detectDateOrder, type DateOrder, type DateOrderQuestion } from './date-cells.ts';
import { createRowParser, NUTRIENT_FIELDS } from './food-row.ts';
import {
  detectDecimalSeparator,
  type DecimalSeparator,
  type DecimalSeparatorQuestion,
} from './number-cells.ts';
import { RowIssueLog, sortIssues, type RowIssue } from './row-issue.ts';

export interface ImportAnswers {
  columns: ColumnMapping;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

/** The ambiguities of the file. An answered question stays listed, so that the answer can be changed. */
export interface ImportQuestions {
  missingFields: (typeof REQUIRED_FIELDS)[number][];
  dateOrder?: DateOrderQuestion;
  decimalSeparator?: DecimalSeparatorQuestion;
}

export interface Diary {
  meals: FileMeal[];
  skippedRows: RowIssue[];
  adjustedRows: RowIssue[];
}

interface ReadOptions {
  now: Date;
  /** Names a row that has no food name, such as a meal total. `mealName` can be empty. */
  getFallbackName: (mealName: string) => string;
  onProgress: ProgressListener;
}

const REQUIRED_FIELDS = ['date', 'kcal'] as const;
const BATCH_SIZE = 500;

function* iterateNumberCells(rows: readonly CsvRow[]): Generator<string> {
  for (const { cells } of rows) {
    for (const field of NUTRIENT_FIELDS) yield cells[field];
    // A spreadsheet leaves the separator of text such as `107.00 g` unconverted.
    if (/\d$/.test(cells.grams || cells.amount)) yield cells.grams || cells.amount;
  }
}

function detectFormat(
  table: CsvTable,
  rows: readonly CsvRow[],
  answers: ImportAnswers,
): Omit<ImportAnswers, 'columns'> & { questions: ImportQuestions } {
  const format: ReturnType<typeof detectFormat> = { ...answers, questions: { missingFields: [] } };
  const dateOrder = detectDateOrder(new Set(rows.map((row) => row.cells.date)));
  if (typeof dateOrder === 'string') format.dateOrder = dateOrder;
  else format.questions.dateOrder = dateOrder;

  const separator = detectDecimalSeparator(iterateNumberCells(rows));
  const hasExportFormat = table.source === 'ownExport' && table.delimiter === ',';
  if (typeof separator === 'string') format.decimalSeparator = separator;
  else if (hasExportFormat && separator.text.includes('.')) format.decimalSeparator = '.';
  else format.questions.decimalSeparator = separator;
  return format;
}

/** `diary` is null while one of `questions` has no answer. */
export async function readDiary(
  table: CsvTable,
  answers: ImportAnswers,
  { now, getFallbackName, onProgress }: ReadOptions,
): Promise<{ questions: ImportQuestions; diary: Diary | null }> {
  const { columns } = answers;
  const missingFields = REQUIRED_FIELDS.filter((field) => columns[field] === undefined);
  if (missingFields.length > 0) return { questions: { missingFields }, diary: null };

  const issueLog = new RowIssueLog();
  const csvRows = await readCsvRows(table, columns, issueLog, scaleProgress(onProgress, 0, 0.3));
  const { questions, dateOrder, decimalSeparator } = detectFormat(table, csvRows, answers);
  if (!dateOrder || !decimalSeparator) return { questions, diary: null };

  const isKilojoules = /\bkj\b|kilojoule/i.test(table.header[columns.kcal ?? -1] ?? '');
  const kcalFactor = isKilojoules ? 1 / KILOJOULES_PER_KCAL : 1;
  const parseRow = createRowParser({ dateOrder, decimalSeparator, kcalFactor, getFallbackName }, issueLog);
  const groups = new Map<string, RowGroup>();
  await processInBatches(csvRows, BATCH_SIZE, scaleProgress(onProgress, 0.3, 0.6), (batch) => {
    for (const row of batch.map(parseRow)) if (row) addToGroup(groups, getGroupKey(row), row);
  });

  const buildMeals = createMealBuilder(table.source, now, issueLog);
  const meals: FileMeal[] = [];
  await processInBatches([...groups], BATCH_SIZE, scaleProgress(onProgress, 0.6, 1), (batch) => {
    for (const fileMeal of batch.flatMap(([groupKey, rows]) => buildMeals(groupKey, rows)))
      meals.push(fileMeal);
  });

  const skippedRows = sortIssues(issueLog.skippedRows);
  const skippedLineNumbers = new Set(skippedRows.map((row) => row.lineNumber));
  const adjustedRows = sortIssues(issueLog.adjustedRows).filter(
    (row) => !skippedLineNumbers.has(row.lineNumber),
  );
  return { questions, diary: { meals, skippedRows, adjustedRows } };
}
