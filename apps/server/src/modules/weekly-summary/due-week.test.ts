import { expect, it } from 'vitest';
import { getDueWeek } from './due-week.ts';

it.each([
  ['UTC', '2026-06-15T09:00:00Z', '2026-06-08', '2026-06-01'],
  ['Asia/Seoul', '2026-06-15T00:00:00Z', '2026-06-08', '2026-06-01'],
  ['Asia/Kathmandu', '2026-06-15T03:15:00Z', '2026-06-08', '2026-06-01'],
  ['Pacific/Kiritimati', '2026-06-14T19:00:00Z', '2026-06-08', '2026-06-01'],
  ['Pacific/Pago_Pago', '2026-06-15T20:00:00Z', '2026-06-08', '2026-06-01'],
  ['Europe/Berlin', '2026-03-23T08:00:00Z', '2026-03-16', '2026-03-09'],
  ['Europe/Berlin', '2026-03-30T07:00:00Z', '2026-03-23', '2026-03-16'],
  ['America/Los_Angeles', '2026-11-02T17:00:00Z', '2026-10-26', '2026-10-19'],
])('changes the due week in %s exactly at %s', (timezone, instant, weekStart, previousWeekStart) => {
  const dueAt = new Date(instant);
  const getWeekAfter = (offsetMs) => getDueWeek(new Date(dueAt.getTime() + offsetMs), timezone);
  expect(getWeekAfter(-1).weekStart).toBe(previousWeekStart);
  expect(getWeekAfter(0)).toEqual({ dueAt, weekStart });
  expect(getWeekAfter(166 * 3_600_000)).toEqual({ dueAt, weekStart });
});
