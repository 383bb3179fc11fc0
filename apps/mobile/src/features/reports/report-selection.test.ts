import { expect, it } from 'vitest';
import { parseReportSelection, stepReportSelection } from './report-selection';

const WEDNESDAY = '2026-06-10';
const MONDAY = '2026-06-15';

it.each([
  [{}, WEDNESDAY, 'week', WEDNESDAY],
  [{ tab: 'month', date: '2026-02-03' }, WEDNESDAY, 'month', '2026-02-03'],
  [{ tab: 'day', date: '2026-06-11' }, WEDNESDAY, 'day', '2026-06-11'],
  [{ tab: 'year', date: '2026-02-30' }, WEDNESDAY, 'week', WEDNESDAY],
  [{ tab: ['day', 'month'], date: ['2026-02-03'] }, WEDNESDAY, 'week', WEDNESDAY],
  [{ tab: 'day', date: '9999-12-31' }, WEDNESDAY, 'day', WEDNESDAY],
  [{ tab: 'day', date: '0000-01-01' }, WEDNESDAY, 'day', WEDNESDAY],
  [{ tab: 'week' }, WEDNESDAY, 'week', WEDNESDAY],
  [{ tab: 'week' }, MONDAY, 'week', '2026-06-14'],
  [{ tab: 'week', date: MONDAY }, MONDAY, 'week', MONDAY],
  [{}, MONDAY, 'week', MONDAY],
])('parses %j on %s', (parameters, today, period, localDate) => {
  expect(parseReportSelection(parameters, today)).toEqual({ period, localDate });
});

it('does not step past today', () => {
  expect(stepReportSelection({ period: 'month', localDate: '2026-05-28' }, 1, WEDNESDAY).localDate).toBe(
    WEDNESDAY,
  );
});
