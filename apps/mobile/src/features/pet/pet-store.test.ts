import { ACCESSORIES } from '@meal-logging/domain/pet';
import { createTestMeal } from '@meal-logging/domain/test';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openSqlJsDriver } from '../../../test/fakes/sql-js-driver';
import { Database } from '../../database/database';
import { RecordRepository } from '../../database/record-repository';
import { LoggedDayRepository } from './logged-day-repository';
import { PetStore } from './pet-store';
import { RewardRepository } from './reward-repository';

beforeEach(() => vi.stubEnv('TZ', 'UTC'));
afterEach(() => vi.unstubAllEnvs());

async function createStore(meals, instant = '2026-06-10T18:00:00Z') {
  const driver = await openSqlJsDriver();
  const database = await Database.open(driver);
  const records = new RecordRepository(database, 'user-a');
  const loggedDays = new LoggedDayRepository(database, 'user-a');
  const rewards = new RewardRepository(database, 'user-a');
  const backup = { isDiaryComplete: async () => true };
  await records.putAll('meal', meals);
  return {
    backup,
    driver,
    database,
    records,
    loggedDays,
    store: new PetStore({ records, backup, loggedDays, rewards }, () => new Date(instant)),
  };
}

function createMeals(daysOfJune, changes = {}) {
  return daysOfJune.map((day) =>
    createTestMeal({ localDate: `2026-06-${String(day).padStart(2, '0')}`, ...changes }),
  );
}

function listEarnedStamps(store) {
  return store.firstWeek.stamps.filter((stamp) => stamp.isEarned).map((stamp) => stamp.dayIndex);
}

it('grants the rewards and the first week of meals that were saved just before a crash', async () => {
  const { store } = await createStore(createMeals([10, 10, 10]), '2026-06-14T09:00:00Z');
  await store.refreshProgress();
  expect(store.xp).toBe(20);
  expect(store.firstWeek.currentDayIndex).toBe(5);
});

it('takes no reward back after a deletion, and grants none again after re-adding', async () => {
  const meals = createMeals([8, 9, 10, 10, 10]);
  const { store, records } = await createStore(meals);
  await Promise.all([store.refreshProgress(), store.refreshProgress()]);
  expect([store.xp, listEarnedStamps(store)]).toEqual([70, [1, 2, 3]]);

  for (const meal of meals.slice(1)) await records.remove('meal', meal.id);
  await store.refreshProgress();
  expect([store.xp, listEarnedStamps(store)]).toEqual([70, [1]]);

  await records.putAll('meal', createMeals([7, 9, 10, 10, 10]));
  await store.refreshProgress();
  expect([store.xp, listEarnedStamps(store)]).toEqual([70, [1, 2, 3]]);
  expect(await records.list('reward')).toHaveLength(2);
});

it('counts rewards from before the 120-day window, and overlapping ones once', async () => {
  const { store, records } = await createStore([]);
  const periods = [
    ['daily', '2026-02-09', '2026-02-09'],
    ['daily', '2026-02-10', '2026-02-10'],
    ['streak', '2020-01-01', '2020-01-03'],
    ['streak', '2020-01-03', '2020-01-05'],
    ['streak', '2026-02-07', '2026-02-09'],
    ['streak', '2026-02-08', '2026-02-10'],
  ];
  const completedAt = '2026-02-10T12:00:00.000Z';
  await records.putAll(
    'reward',
    periods.map(([missionKind, startDate, endDate]) => ({ missionKind, startDate, endDate, completedAt })),
  );
  await store.refreshProgress();
  expect(store.xp).toBe(140);
});

it('starts the first week from the meal that was saved first, however old it is', async () => {
  const oldMeal = createTestMeal({ localDate: '2025-01-01', updatedAt: '2026-06-09T08:00:00.000Z' });
  const { store } = await createStore([...createMeals([10]), oldMeal]);
  await store.refreshProgress();
  expect(store.progress.firstLogDate).toBe('2026-06-09');
});

it("ignores imported meals and another account's meals", async () => {
  const { store, database, loggedDays } = await createStore(
    createMeals([8, 9, 10, 10, 10], { isImported: true }),
  );
  await new RecordRepository(database, 'user-b').putAll('meal', createMeals([10, 10, 10]));
  await store.refreshProgress();
  expect(store.progress).toMatchObject({ loggedDays: [], rewards: [], firstLogDate: null });
  expect(await loggedDays.countDays()).toBe(0);
  expect(await loggedDays.listWithImported({ startDate: '2026-06-10', endDate: '2026-06-10' })).toEqual([
    { localDate: '2026-06-10', mealCount: 3, slots: ['lunch'] },
  ]);
});

it('stores nothing and shows no first week while the diary is being restored', async () => {
  const { store, records, backup } = await createStore(createMeals([8, 9, 10]));
  backup.isDiaryComplete = async () => false;
  await store.refreshProgress();
  expect([await records.list('firstLog'), await records.list('reward'), store.firstWeek]).toEqual([
    [],
    [],
    null,
  ]);
});

it('shows the pet after a failed write, and grants the reward at the next refresh', async () => {
  const { store, driver } = await createStore(createMeals([10, 10, 10]));
  await driver.execute('PRAGMA query_only = ON');
  await expect(store.refreshProgress()).rejects.toMatchObject({ code: 'storage_failed' });
  expect([store.isLoaded, store.xp]).toEqual([true, 0]);
  await driver.execute('PRAGMA query_only = OFF');
  await store.refreshProgress();
  expect(store.xp).toBe(20);
});

it('wears the scarf at level 2, and stores a pet record only once the user chooses', async () => {
  const { store, records } = await createStore(createMeals([5, 6, 7, 8, 9, 10]));
  await store.refreshProgress();
  expect([store.level, store.accessories, await records.list('pet')]).toEqual([2, ['scarf'], []]);
  await store.toggleAccessory(ACCESSORIES[0]);
  expect([store.accessories, await records.list('pet')]).toEqual([[], [{ accessories: [] }]]);
});
