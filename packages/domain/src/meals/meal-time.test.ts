import { afterEach, expect, it, vi } from 'vitest';
import { convertToClockTime, convertToTwelveHourTime } from '../time/clock-time.ts';
import { addLocalDays, getWeekStart, listLocalDates, localDateSchema } from '../time/local-date.ts';
import {
  changeWallTime,
  createMealTime,
  getWallTime,
  inferMealSlot,
  selectInitialMealTime,
} from './meal-time.ts';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['Europe/Berlin', '2026-06-11T22:30:00Z', '00:30'],
  ['America/Los_Angeles', '2026-06-13T06:30:00Z', '23:30'],
  ['Asia/Kathmandu', '2026-06-11T18:15:00Z', '00:00'],
])('in %s, %s is on 12 June at %s', (timeZone, instant, time) => {
  vi.stubEnv('TZ', timeZone);
  const mealTime = createMealTime(new Date(instant));
  expect(mealTime.localDate).toBe('2026-06-12');
  expect(getWallTime(mealTime)).toEqual({ date: '2026-06-12', time });
});

it('keeps the wall time and the offset of a meal after travel', () => {
  vi.stubEnv('TZ', 'Asia/Seoul');
  const mealTime = createMealTime(new Date('2026-05-01T23:00:00Z'));
  vi.stubEnv('TZ', 'America/New_York');
  expect(getWallTime(mealTime)).toEqual({ date: '2026-05-02', time: '08:00' });
  expect(changeWallTime(mealTime, '2026-05-02', '09:00').eatenAt).toBe('2026-05-02T00:00:00.000Z');
});

it('lists each day of a week with a daylight saving change once', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const weekStart = getWeekStart('2026-03-29');
  expect(listLocalDates(weekStart, addLocalDays(weekStart, 6))).toEqual(
    [23, 24, 25, 26, 27, 28, 29].map((day) => `2026-03-${day}`),
  );
});

it.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:29', 'breakfast'],
  ['10:30', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
])('inferMealSlot(%s) is %s', (time, slot) => expect(inferMealSlot(time)).toBe(slot));

it.each([
  ['2026-06-10', undefined, '2026-06-10T13:10'],
  ['2026-06-10', 'breakfast', '2026-06-10T08:00'],
  ['2026-06-10', 'dinner', '2026-06-10T13:10'],
  ['2026-06-08', 'dinner', '2026-06-08T19:00'],
])('selectInitialMealTime on %s for slot %s is %s', (localDate, slot, expected) => {
  vi.stubEnv('TZ', 'UTC');
  expect(selectInitialMealTime(new Date('2026-06-10T13:10:00Z'), localDate, slot).eatenAt).toBe(
    `${expected}:00.000Z`,
  );
});

it.each([
  ['00:00', { hour: 12, minute: 0, period: 'AM' }],
  ['12:30', { hour: 12, minute: 30, period: 'PM' }],
  ['19:05', { hour: 7, minute: 5, period: 'PM' }],
])('converts between %s and %j', (clockTime, twelveHourTime) => {
  expect(convertToTwelveHourTime(clockTime)).toEqual(twelveHourTime);
  expect(convertToClockTime(twelveHourTime)).toBe(clockTime);
});

it.each(['2026-02-30', '2026-6-1', '2026-06-10T00:00', undefined])('localDateSchema rejects %j', (value) => {
  expect(localDateSchema.isValidSync(value)).toBe(false);
});
