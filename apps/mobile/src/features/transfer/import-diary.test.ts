import { addLocalDays, renameFoodItem, sumMealNutrients, type Meal } from '@meal-logging/domain';
import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { extractCsvText, openCsvTable } from '@meal-logging/domain/transfer';
import { assert, describe, expect, it, vi } from 'vitest';
import { openSqlJsDriver } from '../../../test/fakes/sql-js-driver';
import { Database } from '../../database/database';
import { RecordRepository } from '../../database/record-repository';
import { TransferRepository } from '../../database/transfer-repository';
import { AppError } from '../../services/app-error';
import { exportDiary } from './export-diary';
import { openPickedFile, previewImport, saveImport } from './import-diary';

const FILE = `Day,Time,Group,Food Name,Amount,Energy (kcal)
2026-06-08,08:00,Breakfast,Oats,40 g,150.4
2026-06-08,16:00,Snacks,Pear,1 medium,100
2026-06-09,12:00,Lunch,Soup,300 g,200
`;

const onProgress = () => Promise.resolve();

async function openDiary(userId = 'user-a', sharedDatabase?: Database) {
  const database = sharedDatabase ?? (await Database.open(await openSqlJsDriver()));
  const repository = new TransferRepository(database, userId);
  const records = new RecordRepository(database, userId);

  async function planFile(text: string) {
    const table = openCsvTable(text);
    const options = { now: new Date('2026-06-12T12:00:00Z'), getFallbackName: String, onProgress };
    const { plan } = await previewImport(repository, table, { columns: table.detectedColumns }, options);
    assert(plan);
    return plan;
  }

  async function importFile(text: string) {
    const plan = await planFile(text);
    return {
      ...plan,
      ...(await saveImport(repository, [...plan.additions, ...plan.extensions], onProgress)),
    };
  }

  async function exportText() {
    const file = await exportDiary(repository, '2026-06-12', onProgress);
    return file ? extractCsvText(file.bytes) : '';
  }

  const listMeals = () => records.list('meal') as Promise<[Meal, ...Meal[]]>;
  const getTotalKcal = async () => sumMealNutrients(await listMeals()).kcal;
  return { database, repository, records, planFile, importFile, exportText, listMeals, getTotalKcal };
}

describe('a second import', () => {
  it.each(
    Object.entries({
      'the same file': FILE,
      'a copy with rounded numbers and other letter case': FILE.replace('150.4', '150').toUpperCase(),
      'a copy without the Time column': FILE.replace(/,(Time|\d\d:\d\d)/g, ''),
      'a part of the file': FILE.replace(/.*Oats.*\n/, ''),
    }),
  )('adds nothing from %s', async (_, file) => {
    const diary = await openDiary();
    await diary.importFile(FILE);
    expect(await diary.importFile(file)).toMatchObject({ importedCount: 0, skippedRows: [] });
    expect(await diary.getTotalKcal()).toBe(450.4);
  });

  it('adds only the new foods of a later export, and keeps them when the earlier one is imported again', async () => {
    const diary = await openDiary();
    await diary.importFile(FILE);
    const result = await diary.importFile(
      `${FILE}2026-06-09,12:20,Lunch,Roll,50 g,140\n2026-06-10,,Dinner,Stew,400 g,500`,
    );
    expect(result).toMatchObject({ duplicateCount: 2, additions: { length: 1 }, extensions: { length: 1 } });
    expect(await diary.importFile(FILE)).toMatchObject({ importedCount: 0, duplicateCount: 3 });
    expect(await diary.getTotalKcal()).toBe(1090.4);
  });

  it('keeps a meal that the user edited and moved, and lists its rows', async () => {
    const diary = await openDiary();
    await diary.importFile(FILE);
    const lunch = (await diary.listMeals()).find((meal) => meal.slot === 'lunch');
    assert(lunch);
    const editedLunch = { ...lunch, localDate: '2026-05-01', updatedAt: '2026-06-12T13:00:00.000Z' };
    await diary.records.put('meal', editedLunch);
    expect(await diary.importFile(`${FILE}2026-06-09,,Lunch,Roll,50 g,140`)).toMatchObject({
      importedCount: 0,
      skippedRows: [4, 5].map((lineNumber) => ({ lineNumber, reason: 'differsFromDiary' })),
    });
    expect(await diary.records.find('meal', lunch.id)).toEqual(editedLunch);
  });

  it('keeps a meal that changed between the preview and the import', async () => {
    const diary = await openDiary();
    const { additions } = await diary.planFile(FILE);
    assert(additions[0]);
    const { meal } = additions[0];
    const syncedMeal = { ...meal, foods: meal.foods.map((food) => renameFoodItem(food, 'Porridge')) };
    await diary.records.put('meal', syncedMeal);
    expect(await saveImport(diary.repository, additions, onProgress)).toMatchObject({ importedCount: 2 });
    expect(await diary.records.find('meal', meal.id)).toEqual(syncedMeal);
  });

  it('holds back the meals of a slot that was also logged in the app', async () => {
    const [{ meal }] = (await (await openDiary()).importFile(FILE)).additions;
    const diary = await openDiary();
    await diary.records.put('meal', createTestMeal({ localDate: meal.localDate, slot: meal.slot }));
    const { overlaps } = await diary.importFile(FILE);
    expect(overlaps.map((write) => write.meal.id)).toEqual([meal.id]);
    expect(await diary.records.find('meal', meal.id)).toBeNull();
  });

  it('restores a deleted meal only on request', async () => {
    const diary = await openDiary();
    await diary.importFile(FILE);
    await diary.records.remove('meal', (await diary.listMeals())[0].id);
    const { importedCount, restorations } = await diary.importFile(FILE);
    expect(importedCount).toBe(0);
    await saveImport(diary.repository, restorations, onProgress);
    expect(await diary.getTotalKcal()).toBe(450.4);
  });

  it('completes an import that was stopped', async () => {
    const diary = await openDiary();
    const listener = vi.fn();
    diary.database.subscribe(listener);
    const file = `Date,Food,Calories\n${Array.from({ length: 1200 }, (_, index) => `${addLocalDays('2020-01-01', index)},Tea,1`).join('\n')}`;
    const result = await saveImport(
      diary.repository,
      (await diary.planFile(file)).additions,
      async (progress) => {
        if (progress > 0) throw new AppError('canceled', 'Stopped after the first transaction');
      },
    );
    expect(result).toEqual({ importedCount: 1000, isStopped: true });
    expect(listener).toHaveBeenLastCalledWith(['meal', 'outbox']);
    expect(await diary.importFile(file)).toMatchObject({ importedCount: 200, duplicateCount: 1000 });
  });
});

it('adds a food whose name the day already has with another amount', async () => {
  const diary = await openDiary();
  await diary.records.put(
    'meal',
    createTestMeal({
      localDate: '2026-06-09',
      slot: 'snack',
      foods: [createTestFood({ name: 'Soup', grams: 500, kcal: 400 })],
    }),
  );
  expect(await diary.importFile(FILE)).toMatchObject({ importedCount: 3 });
});

it('exports every day of one account, in a file that another account imports unchanged', async () => {
  const diary = await openDiary();
  const otherDiary = await openDiary('user-b', diary.database);
  await diary.records.putAll(
    'meal',
    Array.from({ length: 251 }, (_, index) =>
      createTestMeal({ localDate: addLocalDays('2026-06-01', -index * 3) }),
    ),
  );
  await diary.records.remove('meal', (await diary.listMeals())[0].id);
  const text = await diary.exportText();
  expect(await otherDiary.exportText()).toBe('');
  expect(await diary.importFile(text)).toMatchObject({ importedCount: 0, duplicateCount: 250 });
  expect(await otherDiary.importFile(text)).toMatchObject({ importedCount: 250 });
  expect(await otherDiary.exportText()).toBe(text);
});

it('refuses a file over the limit without reading it', async () => {
  const file = { name: 'large.csv', byteCount: 2 ** 31, readBytes: vi.fn(), release: vi.fn() };
  await expect(openPickedFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});
