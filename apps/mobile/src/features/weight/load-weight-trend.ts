import { addLocalDays, type LocalDate } from '@meal-logging/domain';
import { calculateWeightTrend, TREND_HISTORY_DAYS, type WeightTrendPoint } from '@meal-logging/domain/weight';
import type { RecordRepository } from '../../database/record-repository';

/** Ordered by `localDate`. */
export type WeightTrend = readonly WeightTrendPoint[];

/** Returns the points of the `dayCount` days up to `endDate`. It reads a bounded range, however long the log is. */
export async function loadWeightTrend(
  records: RecordRepository,
  endDate: LocalDate,
  dayCount: number,
): Promise<WeightTrend> {
  const startDate = addLocalDays(endDate, 1 - dayCount);
  const entries = await records.list('weight', {
    startDate: addLocalDays(startDate, -TREND_HISTORY_DAYS),
    endDate,
  });
  return calculateWeightTrend(entries).filter((point) => point.localDate >= startDate);
}
