import { randomUUID } from 'node:crypto';
import { createTestMeal } from '@meal-logging/domain/test';
import { describe, expect, it } from 'vitest';
import { FakePhotoFiles } from '../../test/fakes/fake-photo-files';
import { openSqlJsDriver } from '../../test/fakes/sql-js-driver';
import { Database } from './database';
import { applyMigrations } from './migrate';
import { createRepositories } from './repositories';

async function openRepositories() {
  const driver = await openSqlJsDriver();
  const database = await Database.open(driver);
  const photoFiles = new FakePhotoFiles();
  return { driver, database, photoFiles, ...createRepositories(database, photoFiles, 'user-a') };
}

describe('applyMigrations', () => {
  const initialMigration = 'CREATE TABLE items (value); INSERT INTO items VALUES (1)';

  it('rolls an interrupted migration back, and keeps every row when it is retried', async () => {
    const driver = await openSqlJsDriver();
    const upgrade = 'UPDATE items SET value = value + 1';
    await expect(
      applyMigrations(driver, [initialMigration, `${upgrade}; SELECT missing()`]),
    ).rejects.toThrow();
    expect(await driver.query('SELECT value FROM items', [])).toEqual([[1]]);
    await applyMigrations(driver, [initialMigration, upgrade]);
    expect(await driver.query('SELECT value FROM items', [])).toEqual([[2]]);
  });

  it('refuses a database of a newer version', async () => {
    const driver = await openSqlJsDriver();
    await applyMigrations(driver, [initialMigration]);
    await expect(applyMigrations(driver, [])).rejects.toThrow('user_version 1 is newer');
  });
});

describe('repositories', () => {
  it('keeps one outbox entry per record, with a new sequence for each write', async () => {
    const { driver, meals } = await openRepositories();
    const meal = createTestMeal();
    await Promise.all([meals.save(meal), meals.save(meal), meals.remove(meal.id)]);
    expect(await driver.query('SELECT sequence, id FROM outbox', [])).toEqual([[3, meal.id]]);
  });

  it('resolves a save after the queries that its subscribers started', async () => {
    const { database, meals, records } = await openRepositories();
    const meal = createTestMeal();
    let listedMeals;
    database.subscribe(async () => {
      void database.read(() => new Promise((resolve) => setImmediate(resolve)));
      listedMeals = await records.list('meal');
    });
    await meals.save(meal);
    expect(listedMeals).toEqual([meal]);
  });

  it('lists only the live records of its own user within the date range', async () => {
    const { database, photoFiles, records } = await openRepositories();
    const storedMeals = ['09', '10', '10', '11'].map((day) =>
      createTestMeal({ localDate: `2026-06-${day}` }),
    );
    await records.putAll('meal', storedMeals);
    await records.remove('meal', storedMeals[2].id);
    await createRepositories(database, photoFiles, 'user-b').records.put('meal', createTestMeal());
    expect(await records.list('meal', { startDate: '2026-06-10', endDate: '2026-06-10' })).toEqual([
      storedMeals[1],
    ]);
  });

  it('keeps the draft and writes no record when the disk is full', async () => {
    const { driver, meals, drafts, records } = await openRepositories();
    const meal = createTestMeal();
    await drafts.put({ meal });
    await driver.execute('PRAGMA max_page_count = 1');
    const largeMeal = { ...meal, foods: Array(200).fill(meal.foods[0]) };
    await expect(meals.save(largeMeal)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(await drafts.list()).toEqual([{ meal }]);
    expect(await records.list('meal')).toEqual([]);
  });

  it("discarding an edit removes its new photo file and keeps the saved meal's", async () => {
    const { meals, photoFiles } = await openRepositories();
    const [savedPhotoId, addedPhotoId] = [randomUUID(), randomUUID()];
    const meal = createTestMeal({ photos: [{ id: savedPhotoId, width: 1, height: 1 }] });
    await meals.save(meal);
    for (const photoId of [savedPhotoId, addedPhotoId]) {
      await photoFiles.write({ userId: 'user-a', mealId: meal.id, photoId }, new Uint8Array(1));
    }
    await meals.discardDraft(meal.id);
    expect(photoFiles.files.map((file) => file.photoId)).toEqual([savedPhotoId]);
  });
});
