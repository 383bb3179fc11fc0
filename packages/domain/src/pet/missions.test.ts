import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { instantArbitrary, timeZoneArbitrary } from '../../test/time-arbitraries.ts';
import { createMealTime } from '../meals/meal-time.ts';
import { getRecordKeys } from '../records/record-types.ts';
import { addLocalDays } from '../time/local-date.ts';
import { calculateLevel, calculateXp, listDueRewards, listMissions } from './missions.ts';

const NOW = new Date('2026-06-10T12:00:00Z');
const TODAY = '2026-06-10';

afterEach(() => vi.unstubAllEnvs());

/** The last count is today's. */
function createDays(...mealCounts) {
  return mealCounts
    .map((mealCount, index) => ({
      localDate: addLocalDays(TODAY, index + 1 - mealCounts.length),
      mealCount,
      slots: [],
    }))
    .filter((day) => day.mealCount > 0);
}

function summarizeDates(mealDates) {
  return [...new Set(mealDates)].map((localDate) => ({
    localDate,
    mealCount: mealDates.filter((date) => date === localDate).length,
    slots: [],
  }));
}

describe('rewards', () => {
  it.each([
    [[2], 0],
    [[3], 20],
    [[6], 20],
    [[1, 0, 1, 1], 0],
    [[1, 1, 1], 50],
    [[1, 1, 1, 1, 1], 50],
    [[1, 1, 1, 1, 1, 1], 100],
    [[3, 3, 3], 110],
  ])('for the meal counts %j, grants %i xp', (mealCounts, expectedXp) => {
    expect(calculateXp(listDueRewards(createDays(...mealCounts), [], NOW))).toBe(expectedXp);
  });

  it('does not reuse rewarded days when a meal is backdated next to them', () => {
    const rewards = listDueRewards(createDays(1, 1, 1), [], NOW);
    expect(listDueRewards(createDays(1, 1, 1, 1, 1), rewards, NOW)).toEqual([]);
    expect(listDueRewards(createDays(1, 1, 1, 1, 1, 1), rewards, NOW)).toMatchObject([
      { startDate: '2026-06-05', endDate: '2026-06-07' },
    ]);
  });

  it('counts overlapping streaks of two devices once, and leaves the spare day available', () => {
    const rewards = [createDays(1, 1, 1, 0, 0, 0), createDays(1, 1, 1, 0, 0)].flatMap((days) =>
      listDueRewards(days, [], NOW),
    );
    expect(calculateXp(rewards)).toBe(50);
    expect(listDueRewards(createDays(1, 1, 1, 1, 1, 1), rewards, NOW)).toMatchObject([
      { startDate: '2026-06-08', endDate: TODAY },
    ]);
  });

  it('needs 100 xp for each level', () => {
    expect([0, 99, 100, 250].map(calculateLevel)).toEqual([1, 1, 2, 3]);
  });
});

describe('listMissions', () => {
  it.each([
    [[], '0 active', '0 active'],
    [[1, 1, 0], '0 active', '2 active'],
    [[1, 1, 0, 0], '0 active', '0 active'],
    [[1, 2], '2 active', '2 active'],
    [[1, 1, 4], '3 completed', '3 completed'],
    [[1, 1, 3, 0], '0 active', '0 active'],
    [[1, 1, 1, 1], '1 active', '1 active'],
  ])('shows the meal counts %j as daily %s and streak %s', (mealCounts, ...expected) => {
    const days = createDays(...mealCounts);
    const missions = listMissions(days, listDueRewards(days, [], NOW), TODAY);
    expect(missions.map(({ progress, state }) => `${progress} ${state}`)).toEqual(expected);
  });

  it('keeps both missions completed after their meals are deleted', () => {
    const rewards = listDueRewards(createDays(1, 1, 3), [], NOW);
    expect(listMissions([], rewards, TODAY).map(({ state }) => state)).toEqual(['completed', 'completed']);
  });
});

it('grants no reward twice while two devices save, delete and sync in any time zones', () => {
  const stepArbitrary = fc.record({
    operation: fc.constantFrom('save', 'save', 'save', 'save', 'delete', 'sync'),
    deviceIndex: fc.nat(1),
    timeZone: timeZoneArbitrary,
    offsetHours: fc.nat(8 * 24),
  });
  const property = fc.property(
    instantArbitrary,
    fc.array(stepArbitrary, { minLength: 15, maxLength: 50 }),
    (startInstant, steps) => {
      const devices = [0, 1].map(() => ({ meals: new Map(), rewards: new Map() }));
      const savedDates = [];

      for (const [mealId, { operation, deviceIndex, timeZone, offsetHours }] of steps.entries()) {
        vi.stubEnv('TZ', timeZone);
        const { meals, rewards } = devices[deviceIndex];
        const instant = new Date(startInstant.getTime() + offsetHours * 3_600_000);
        const previousXp = calculateXp([...rewards.values()]);
        if (operation === 'save') {
          savedDates.push(createMealTime(instant).localDate);
          meals.set(mealId, savedDates.at(-1));
        } else if (operation === 'delete') {
          meals.delete([...meals.keys()][offsetHours % meals.size]);
        } else {
          devices[1 - deviceIndex].meals.forEach((date, id) => meals.set(id, date));
          devices[1 - deviceIndex].rewards.forEach((reward, id) => rewards.set(id, reward));
        }

        const days = summarizeDates([...meals.values()]);
        for (const reward of listDueRewards(days, [...rewards.values()], instant)) {
          const { id } = getRecordKeys('reward', reward);
          expect(rewards.has(id)).toBe(false);
          rewards.set(id, reward);
        }
        const xp = calculateXp([...rewards.values()]);
        expect(listDueRewards(days, [...rewards.values()], instant)).toEqual([]);
        expect(xp).toBeGreaterThanOrEqual(previousXp);
        // The upper bound is one device that had every meal at once and deleted none.
        expect(xp).toBeLessThanOrEqual(calculateXp(listDueRewards(summarizeDates(savedDates), [], instant)));
      }
    },
  );
  fc.assert(property);
});
