import {
  assertImportSize,
  extractCsvText,
  openCsvTable,
  planImport,
  processInBatches,
  readDiary,
  scaleProgress,
  type CsvTable,
  type ImportAnswers,
  type ImportPlan,
  type ImportQuestions,
  type MealWrite,
  type ProgressListener,
} from '@meal-logging/domain/transfer';
import type { TransferRepository } from '../../database/transfer-repository';
import { getErrorCode } from '../../services/app-error';
import type { PickedFile } from '../../services/files/file-picker';

export interface ImportPreview {
  questions: ImportQuestions;
  /** Null while a question has no answer. */
  plan: ImportPlan | null;
}

export interface ImportResult {
  importedCount: number;
  isStopped: boolean;
}

const MEALS_PER_TRANSACTION = 1000;

export async function openPickedFile(file: PickedFile): Promise<CsvTable> {
  try {
    assertImportSize(file.byteCount);
    return openCsvTable(extractCsvText(await file.readBytes()));
  } finally {
    file.release();
  }
}

/** Writes nothing. */
export async function previewImport(
  repository: TransferRepository,
  table: CsvTable,
  answers: ImportAnswers,
  { onProgress, ...options }: Parameters<typeof readDiary>[2],
): Promise<ImportPreview> {
  const { questions, diary } = await readDiary(table, answers, {
    ...options,
    onProgress: scaleProgress(onProgress, 0, 0.6),
  });
  const plan =
    diary &&
    (await planImport(
      diary,
      (dates, mealIds) => repository.findMeals(dates, mealIds),
      scaleProgress(onProgress, 0.6, 1),
    ));
  return { questions, plan };
}

/** An interrupted import keeps its committed meals, and importing the file again adds the rest. */
export async function saveImport(
  repository: TransferRepository,
  writes: readonly MealWrite[],
  onProgress: ProgressListener,
): Promise<ImportResult> {
  let importedCount = 0;
  try {
    await processInBatches(writes, MEALS_PER_TRANSACTION, onProgress, async (batch) => {
      importedCount += await repository.writeMeals(batch);
    });
    return { importedCount, isStopped: false };
  } catch (error) {
    if (getErrorCode(error) !== 'canceled') throw error;
    return { importedCount, isStopped: true };
  } finally {
    await repository.notifySubscribers();
  }
}
