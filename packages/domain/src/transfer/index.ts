export { processInBatches, scaleProgress, type ProgressListener } from './batches.ts';
export type { ColumnField, ColumnMapping } from './columns.ts';
export { openCsvTable, type CsvTable } from './csv-table.ts';
export { encodeExport, formatExportRows } from './export-csv.ts';
export { extractCsvText } from './extract-csv-text.ts';
export { assertImportSize, ImportError, MAX_IMPORT_MEGABYTES, type ImportErrorCode } from './import-error.ts';
export { planImport, type ImportPlan, type MealWrite, type StoredMeals } from './plan-import.ts';
export { readDiary, type ImportAnswers, type ImportQuestions } from './read-diary.ts';
export type { RowIssue } from './row-issue.ts';
