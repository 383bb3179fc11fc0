import { countDaysBetween, getWallTime, inferMealSlot } from '@meal-logging/domain';
import { calculateXp } from '@meal-logging/domain/pet';
import { loadCatalog } from '@meal-logging/foods/node';
import { afterAll, expect, it } from 'vitest';
import { records } from '../../src/database/schema/sync.ts';
import { listRecords } from '../../src/modules/sync/read-records.ts';
import { createTestApp } from '../../test/test-app.ts';
import { generateDiary } from './generate-diary.ts';
import { DEMO_CREDENTIALS, seedDemoAccount } from './seed-demo-account.ts';

const testApp = await createTestApp();
const { app, clock, database, dependencies } = testApp;
const options = { timezone: 'Europe/Berlin', catalog: await loadCatalog() };
afterAll(() => testApp.close());

it('generates exactly mealCount past meals, and the same ones for any length', () => {
  const now = new Date('2026-06-10T12:00:00Z');
  const { meal: meals } = generateDiary({ ...options, now, mealCount: 1000 });
  expect(new Set(meals.map((meal) => meal.id)).size).toBe(1000);
  expect(generateDiary({ ...options, now, mealCount: 50 }).meal).toEqual(meals.slice(-50));
  for (const meal of meals) {
    const { date, time } = getWallTime(meal);
    const expectedWallTime = new Date(meal.eatenAt).toLocaleString('sv', { timeZone: options.timezone });
    expect([`${date} ${time}:00`, date, inferMealSlot(time)]).toEqual([
      expectedWallTime,
      meal.localDate,
      meal.slot,
    ]);
    expect(Date.parse(meal.eatenAt)).toBeLessThanOrEqual(now.getTime());
  }
});

it('seeds three months, adds nothing on a second run, and later adds only the new days', async () => {
  await seedDemoAccount(dependencies, options);
  expect(
    (await app.inject({ method: 'POST', url: '/auth/sign-in', payload: DEMO_CREDENTIALS })).statusCode,
  ).toBe(200);
  const selectRecords = () => database.select().from(records).orderBy(records.version);
  const initialRecords = await selectRecords();
  const [{ userId }] = initialRecords;
  const [firstMeal] = await listRecords(database, userId, 'meal');
  expect(countDaysBetween(firstMeal.localDate, '2026-06-10')).toBeGreaterThan(84);

  expect(await seedDemoAccount(dependencies, options)).toBe(0);
  expect(await selectRecords()).toEqual(initialRecords);

  clock.advanceTime({ days: 4 });
  expect(await seedDemoAccount(dependencies, options)).toBeGreaterThan(0);
  const meals = await listRecords(database, userId, 'meal');
  const rewards = await listRecords(database, userId, 'reward');
  const expectedDiary = generateDiary({ ...options, now: clock.now(), mealCount: meals.length });
  expect(meals.map((meal) => meal.id).sort()).toEqual(expectedDiary.meal.map((meal) => meal.id).sort());
  expect([rewards.length, calculateXp(rewards)]).toEqual([
    expectedDiary.reward.length,
    calculateXp(expectedDiary.reward),
  ]);
  expect(await listRecords(database, userId, 'goal')).toHaveLength(2);
});
