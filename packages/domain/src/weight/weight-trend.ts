import type { RecordDataByType } from '../records/record-types.ts';
import { countDaysBetween } from '../time/local-date.ts';

export type WeightEntry = RecordDataByType['weight'];

export interface WeightTrendPoint extends WeightEntry {
  trendKg: number;
}

const HALF_LIFE_DAYS = 7;

/** The history that a trend needs: all older entries together contribute less than 0.1% of its value. */
export const TREND_HISTORY_DAYS = 10 * HALF_LIFE_DAYS;

/**
 * An exponential moving average that decays by elapsed days, not by entry count, so an entry after a long gap
 * replaces a stale trend. `entries` is ordered by `localDate`.
 */
export function calculateWeightTrend(entries: readonly WeightEntry[]): WeightTrendPoint[] {
  const points: WeightTrendPoint[] = [];
  for (const { localDate, weightKg } of entries) {
    const previous = points.at(-1) ?? { localDate, trendKg: weightKg };
    const decay = 0.5 ** (countDaysBetween(previous.localDate, localDate) / HALF_LIFE_DAYS);
    points.push({ localDate, weightKg, trendKg: weightKg + (previous.trendKg - weightKg) * decay });
  }
  return points;
}
