import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { instantArbitrary, timeZoneArbitrary } from '../../test/time-arbitraries.ts';
import { createMealTime, getWallTime, MEAL_SLOTS } from '../meals/meal-time.ts';
import { DEFAULT_SETTINGS } from '../records/record-types.ts';
import { createClockTime } from '../time/clock-time.ts';
import { addLocalDays, formatLocalDate, listLocalDates } from '../time/local-date.ts';
import { planNotifications, REMINDER_SLOTS } from './plan-notifications.ts';

const SETTINGS = { ...DEFAULT_SETTINGS, lunchEnabled: true, dinnerEnabled: true };
const NOW = new Date('2026-06-10T12:00:00Z');
const LUNCH_DAY = { localDate: '2026-06-10', mealCount: 1, slots: ['lunch'] };

beforeEach(() => vi.stubEnv('TZ', 'UTC'));
afterEach(() => vi.unstubAllEnvs());

function listInstants(plan, kind) {
  return plan
    .filter((notification) => notification.kind === kind)
    .map(({ triggerAt }) => triggerAt.toISOString().slice(0, 16));
}

it('plans nothing for a new account', () => {
  expect(planNotifications(DEFAULT_SETTINGS, [], NOW)).toEqual([]);
});

it("skips today's lunch once it is saved, and keeps dinner's and tomorrow's", () => {
  expect(listInstants(planNotifications(SETTINGS, [], NOW), 'lunch')[0]).toBe('2026-06-10T12:30');
  const plan = planNotifications(SETTINGS, [LUNCH_DAY], NOW);
  expect(listInstants(plan, 'lunch')[0]).toBe('2026-06-11T12:30');
  expect(listInstants(plan, 'dinner')[0]).toBe('2026-06-10T19:00');
});

it.each([
  ['2026-06-10T12:00:00Z', true, 1],
  ['2026-06-15T08:59:00Z', true, 1],
  ['2026-06-15T09:00:00Z', true, 0],
  ['2026-06-10T12:00:00Z', false, 0],
])(
  'at %s with weeklyReport %s, plans %i notifications for the logged week',
  (instant, weeklyReport, expectedCount) => {
    const expected = {
      kind: 'weeklyReport',
      triggerAt: new Date('2026-06-15T09:00:00Z'),
      url: '/reports?tab=week&date=2026-06-08',
    };
    expect(planNotifications({ ...DEFAULT_SETTINGS, weeklyReport }, [LUNCH_DAY], new Date(instant))).toEqual(
      Array(expectedCount).fill(expected),
    );
  },
);

it.each([
  ['12:30', '2026-03-28T00:00Z', ['2026-03-28T11:30', '2026-03-29T10:30', '2026-03-30T10:30']],
  // 02:30 does not exist on 29 March and occurs twice on 25 October.
  ['02:30', '2026-03-28T00:00Z', ['2026-03-28T01:30', '2026-03-29T01:30', '2026-03-30T00:30']],
  ['02:30', '2026-10-24T00:00Z', ['2026-10-24T00:30', '2026-10-25T00:30', '2026-10-26T01:30']],
])('plans %s once a day in Berlin from %s', (lunchTime, instant, expected) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(
    listInstants(planNotifications({ ...SETTINGS, lunchTime }, [], new Date(instant)), 'lunch').slice(0, 3),
  ).toEqual(expected);
});

it('plans at most 64 future notifications, at the chosen wall times, in any time zone', () => {
  // Every transition of these zones lies between 00:00 and 03:00, where a wall time may not exist.
  const timeArbitrary = fc
    .tuple(fc.integer({ min: 3, max: 23 }), fc.nat(59))
    .map((time) => createClockTime(...time));
  const diaryArbitrary = fc.array(fc.subarray([...MEAL_SLOTS]), { maxLength: 35, size: 'max' });
  const property = fc.property(
    timeZoneArbitrary,
    instantArbitrary,
    timeArbitrary,
    timeArbitrary,
    diaryArbitrary,
    (timeZone, now, lunchTime, dinnerTime, diary) => {
      vi.stubEnv('TZ', timeZone);
      const today = formatLocalDate(now);
      const settings = { ...SETTINGS, lunchTime, dinnerTime };
      const days = diary
        .map((slots, index) => ({
          localDate: addLocalDays(today, index - 7),
          slots,
          mealCount: slots.length,
        }))
        .filter((day) => day.mealCount > 0);
      const plan = planNotifications(settings, days, now);

      expect(plan.length).toBeLessThanOrEqual(64);
      expect(plan.every(({ triggerAt }) => triggerAt > now)).toBe(true);
      for (const slot of REMINDER_SLOTS) {
        const expected = listLocalDates(addLocalDays(today, 1), addLocalDays(today, 27))
          .filter((date) => !days.some((day) => day.localDate === date && day.slots.includes(slot)))
          .map((date) => ({ date, time: settings[`${slot}Time`] }));
        const wallTimes = plan
          .filter(({ kind }) => kind === slot)
          .map(({ triggerAt }) => getWallTime(createMealTime(triggerAt)));
        expect(wallTimes.filter(({ date }) => date !== today)).toEqual(expected);
      }
      for (const { triggerAt } of plan.filter(({ kind }) => kind === 'weeklyReport')) {
        const date = formatLocalDate(triggerAt);
        expect([triggerAt.getDay(), triggerAt.getHours(), triggerAt.getMinutes()]).toEqual([1, 9, 0]);
        expect(days.some(({ localDate }) => localDate < date && localDate >= addLocalDays(date, -7))).toBe(
          true,
        );
      }
    },
  );
  fc.assert(property, { numRuns: 300 });
});
