import { expect, it } from 'vitest';
import { addLocalDays } from '../time/local-date.ts';
import { calculateWeightTrend } from './weight-trend.ts';

function listTrendValues(weightsKg, intervalDays) {
  const entries = weightsKg.map((weightKg, index) => ({
    localDate: addLocalDays('2026-01-01', index * intervalDays),
    weightKg,
  }));
  return calculateWeightTrend(entries).map((point) => point.trendKg);
}

it('starts at the first entry and moves halfway in a week', () => {
  expect(listTrendValues([80, 78, 78], 7)).toEqual([80, 79, 78.5]);
});

it('moves equally far in a week of daily entries', () => {
  expect(listTrendValues([80, ...Array(7).fill(78)], 1).at(-1)).toBeCloseTo(79);
});

it('reduces a one-day fluctuation of 2 kg to under 0.2 kg', () => {
  expect(Math.max(...listTrendValues([80, 82, 80, 80], 1))).toBeLessThan(80.2);
});

it('follows an entry after a long gap', () => {
  expect(listTrendValues([90, 75], 120).at(-1)).toBeCloseTo(75);
});
