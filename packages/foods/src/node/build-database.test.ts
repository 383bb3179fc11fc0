import { readFile } from 'node:fs/promises';
import { foodEstimateSchema } from '@meal-logging/domain';
import { expect, it } from 'vitest';
import { convertRowToEstimate } from '../food-row.ts';
import { normalizeSearchText } from '../normalize-search-text.ts';
import { buildDatabase } from './build-database.ts';
import { loadCatalog, loadFoodRows } from './index.ts';
import { DATABASE_PATH } from './paths.ts';

const [committedBytes, rows, catalog] = await Promise.all([
  readFile(DATABASE_PATH),
  loadFoodRows(),
  loadCatalog(),
]);

it('builds the committed foods.db byte for byte', async () => {
  const { bytes, catalogCount, usdaCount } = await buildDatabase();
  expect(committedBytes.equals(bytes), 'foods.db is stale: run `npm run foods:build`').toBe(true);
  expect([catalog.length, rows.length]).toEqual([catalogCount, catalogCount + usdaCount]);
});

it('uses a rollback journal, because expo-sqlite cannot open a WAL asset on the web', () => {
  const fileFormatVersions = [...committedBytes.subarray(18, 20)];
  expect(fileFormatVersions).toEqual([1, 1]);
});

it('has only rows that a meal accepts, under distinct names without survey notation', () => {
  expect(rows.filter((row) => !foodEstimateSchema.isValidSync(convertRowToEstimate(row)))).toEqual([]);
  expect(rows.filter((row) => /\bNFS\b|NS as to|infant formula/i.test(row.food_name))).toEqual([]);
  expect(new Set(rows.map((row) => normalizeSearchText(row.food_name))).size).toBe(rows.length);
});

it('has at least 1,300 catalog foods, with at least 100 Korean ones that have a Hangul alias', () => {
  const koreanFoods = catalog.filter(({ category }) => category === 'korean');
  expect(catalog.length).toBeGreaterThanOrEqual(1300);
  expect(koreanFoods.length).toBeGreaterThanOrEqual(100);
  expect(koreanFoods.filter(({ aliases }) => !/\p{Script=Hangul}/u.test(aliases.join()))).toEqual([]);
});

it.each([
  ['White rice', []],
  ['Kimchi', ['fish']],
  ['Kimchi stew', ['meat', 'pork', 'fish']],
  ['Stir-fried vegetables', ['gluten']],
  ['Panna cotta', ['meat', 'pork', 'dairy']],
  ['Caesar salad', ['fish', 'dairy', 'egg', 'gluten']],
])('lists the diet components of %s', (name, expectedComponents) => {
  expect(catalog.find((food) => food.food_name === name).dietComponents).toEqual(expectedComponents);
});
