import type { LocalDate } from '@meal-logging/domain';
import {
  encodeExport,
  formatExportRows,
  processInBatches,
  type ProgressListener,
} from '@meal-logging/domain/transfer';
import type { TransferRepository } from '../../database/transfer-repository';
import type { SharedFile } from '../../services/files/file-sharing';

const DAYS_PER_BATCH = 100;

/** Returns null when the diary has no meals. */
export async function exportDiary(
  repository: TransferRepository,
  today: LocalDate,
  onProgress: ProgressListener,
): Promise<SharedFile | null> {
  const mealDates = await repository.listMealDates();
  if (mealDates.length === 0) return null;
  const rowChunks: string[] = [];
  await processInBatches(mealDates, DAYS_PER_BATCH, onProgress, async (dates) => {
    const meals = await repository.findMeals(dates);
    rowChunks.push(formatExportRows([...meals.values()].filter((meal) => meal !== null)));
  });
  return { name: `food-diary-${today}.csv`, mimeType: 'text/csv', bytes: encodeExport(rowChunks) };
}
