import { randomUUID } from 'node:crypto';
import {
  createFoodItem,
  overrideFoodKcal,
  renameFoodItem,
  setEatenFraction,
  setFoodAmount,
  setFoodMacro,
} from '@meal-logging/domain';
import { createTestMeal } from '@meal-logging/domain/test';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { injectAnalysis } from '../../../test/analysis-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { foodEmbeddings } from '../../database/schema/corrections.ts';
import { createEmbeddedEngine } from '../analysis/embedded-engine.ts';
import { storeEmbeddings } from './food-embeddings.ts';

const PASSWORD = 'plum-tractor-violin';
const ESTIMATE = { name: 'Tofu', grams: 100, kcal: 80, carbsG: 2, proteinG: 9, fatG: 4, units: [] };
const RECOGNIZED_FOOD = {
  ...ESTIMATE,
  photoIndex: 0,
  x: 0.5,
  y: 0.5,
  confidence: 0.5,
  alternatives: [],
  isLearned: false,
  // A view into a larger buffer, as the model's outputs are.
  embedding: Float32Array.of(9, 0.6, -0.8, 9).subarray(1, 3),
};
const SUGGESTION = { ...RECOGNIZED_FOOD, name: 'Kimchi', embedding: Float32Array.of(0, 1) };

const modelRequests = [];
const analysisEngine = createEmbeddedEngine({
  async recognize(request) {
    modelRequests.push(request);
    return { foods: [RECOGNIZED_FOOD], suggestions: [SUGGESTION, { ...SUGGESTION, embedding: null }] };
  },
  close: async () => undefined,
});
const testApp = await createTestApp({ analysisEngine, environment: { FREE_DAILY_LIMIT: '100' } });
const { app, clock, database } = testApp;
const deviceId = randomUUID();
let sequence = 0;
let user;

beforeEach(async () => {
  user = await createTestUser(testApp);
});
afterAll(() => testApp.close());

/** Returns the foods and then the suggestions, as the app holds them. */
async function analyzePhoto(account = user) {
  const { foods, suggestions } = (await injectAnalysis(testApp, account)).json();
  return [...foods, ...suggestions].map(({ embeddingId, ...food }) => ({
    ...createFoodItem(randomUUID(), { ...food, units: [] }, 'ai'),
    embeddingId,
  }));
}

async function getExamples(account = user) {
  await analyzePhoto(account);
  return modelRequests.at(-1).examples;
}

const getExampleNames = async () => (await getExamples()).map(({ food }) => food.name);

/** `entries` are pairs of a meal id and the meal, or null to delete it. */
async function syncMeals(entries, { headers } = user) {
  clock.advanceTime({ seconds: 1 });
  const mutations = entries.map(([id, data]) => ({ sequence: ++sequence, type: 'meal', id, data }));
  const response = await app.inject({ method: 'POST', url: '/sync', headers, body: { deviceId, mutations } });
  expect(response.statusCode).toBe(200);
}

async function saveMeal(meal, account = user) {
  await syncMeals([[meal.id, meal]], account);
  return meal;
}

async function saveRenamedFood(name) {
  const [food] = await analyzePhoto();
  return saveMeal(createTestMeal({ foods: [renameFoodItem(food, name)] }));
}

async function listStoredIds() {
  const rows = await database.select().from(foodEmbeddings).where(eq(foodEmbeddings.userId, user.id));
  return rows.map(({ id }) => id);
}

it.each([
  ['name', (food) => renameFoodItem(food, 'Paneer 치즈'), { name: 'Paneer 치즈' }],
  ['grams', (food) => setFoodAmount(food, 50), { grams: 50, kcal: 40, carbsG: 1, proteinG: 4.5, fatG: 2 }],
  ['kcal', (food) => overrideFoodKcal(food, 0), { kcal: 0 }],
  ['macros', (food) => setFoodMacro(food, 'fatG', 12), { fatG: 12 }],
])(
  'makes a food with edited %s an example, with its embedding',
  async (_field, editFood, expectedChanges) => {
    const [food, unchangedFood] = await analyzePhoto();
    await saveMeal(createTestMeal({ foods: [editFood(food), unchangedFood] }));
    expect(await getExamples()).toMatchObject([
      { embedding: Float32Array.of(0.6, -0.8), food: { ...ESTIMATE, ...expectedChanges } },
    ]);
  },
);

it('learns from a corrected suggestion, unless it has no embedding', async () => {
  const [, ...suggestions] = await analyzePhoto();
  await saveMeal(createTestMeal({ foods: suggestions.map((food) => setFoodAmount(food, 30)) }));
  expect(await getExamples()).toMatchObject([{ embedding: SUGGESTION.embedding, food: { grams: 30 } }]);
});

it('undoes eatenFraction, which alone is no correction', async () => {
  const [food, unchangedFood] = await analyzePhoto();
  const foods = [overrideFoodKcal(setFoodAmount(food, 200), 500), unchangedFood];
  await saveMeal(setEatenFraction(createTestMeal({ foods }), 1 / 3));
  expect(await getExamples()).toMatchObject([{ food: { grams: 200, kcal: 500, proteinG: 18 } }]);
});

it('learns nothing from a looked-up food, or from a whole serving beyond the limits', async () => {
  const [food, otherFood] = await analyzePhoto();
  const foods = [setFoodAmount(food, 2000), { ...setFoodAmount(otherFood, 50), source: 'lookup' }];
  await saveMeal(createTestMeal({ foods, eatenFraction: 0.25 }));
  expect(await getExamples()).toEqual([]);
});

it('follows edits and deletion, newest correction first', async () => {
  const firstMeal = await saveRenamedFood('Paneer');
  const secondMeal = await saveRenamedFood('Halloumi');
  await saveMeal(setEatenFraction({ ...firstMeal, slot: 'dinner' }, 1 / 3));
  expect(await getExampleNames()).toEqual(['Halloumi', 'Paneer']);

  await saveMeal({ ...firstMeal, foods: [renameFoodItem(firstMeal.foods[0], 'Feta')] });
  expect(await getExampleNames()).toEqual(['Feta', 'Halloumi']);

  await saveMeal(createTestMeal({ id: secondMeal.id }));
  expect(await getExampleNames()).toEqual(['Feta']);

  await syncMeals([[firstMeal.id, null]]);
  expect(await getExampleNames()).toEqual([]);
});

it("ignores an unknown embeddingId and another user's", async () => {
  const otherUser = await createTestUser(testApp);
  const { foods: savedFoods } = await saveRenamedFood('Paneer');
  const [unsavedFood] = await analyzePhoto();
  const foods = [...savedFoods, unsavedFood, { ...unsavedFood, id: randomUUID(), embeddingId: randomUUID() }];
  await saveMeal(createTestMeal({ foods: foods.map((food) => renameFoodItem(food, 'Soap')) }), otherUser);

  expect(await getExamples(otherUser)).toEqual([]);
  expect(await getExampleNames()).toEqual(['Paneer']);
});

it('passes the newest 200 examples, in the order that one sync saved them', async () => {
  const [food] = await analyzePhoto();
  await saveRenamedFood('Oldest');
  const embeddingIds = new Map(Array.from({ length: 200 }, () => [{ ...RECOGNIZED_FOOD }, randomUUID()]));
  await storeEmbeddings(database, user.id, embeddingIds, clock.now());
  const meals = [...embeddingIds.values()].map((embeddingId, index) =>
    createTestMeal({ foods: [{ ...renameFoodItem(food, `Food ${index}`), embeddingId }] }),
  );
  await syncMeals(meals.map((meal) => [meal.id, meal]));
  expect(await getExampleNames()).toEqual(meals.map(({ foods }) => foods[0].name).reverse());
});

it('deletes an embedding after 30 days without a meal', async () => {
  const keptMeal = await saveMeal(createTestMeal({ foods: (await analyzePhoto()).slice(0, 1) }));
  const deletedMeal = await saveRenamedFood('Paneer');
  await syncMeals([[deletedMeal.id, null]]);

  clock.advanceTime({ days: 29 });
  await testApp.runJob('delete-expired-embeddings');
  expect(await listStoredIds()).toHaveLength(6);
  clock.advanceTime({ days: 1 });
  await testApp.runJob('delete-expired-embeddings');
  expect(await listStoredIds()).toEqual([keptMeal.foods[0].embeddingId]);
});

it('deletes every embedding with the account', async () => {
  user = await createTestUser(testApp, { password: PASSWORD });
  await saveRenamedFood('Paneer');
  await app.inject({
    method: 'DELETE',
    url: '/account',
    headers: user.headers,
    body: { password: PASSWORD },
  });
  expect(await listStoredIds()).toEqual([]);
});
