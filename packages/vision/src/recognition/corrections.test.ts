import { expect, it } from 'vitest';
import {
  createEmbedding,
  createPhoto,
  createRegion,
  listPatches,
  recognizePhotos,
} from '../../test/synthetic-meal.ts';
import { normalizeVector, sumVectors } from '../math/vectors.ts';

const region = createRegion({ 'Chicken curry': 0.14, Tofu: 0.12 });
const food = {
  name: "Grandma's jackfruit curry",
  grams: 320,
  kcal: 260,
  carbsG: 40,
  proteinG: 6,
  fatG: 8,
  units: [],
};
const example = { embedding: region.embedding, food };

async function recognizeFoods(request, regions = [region]) {
  return (await recognizePhotos([createPhoto(regions)], request)).foods;
}

it("returns the corrected name, portion and nutrients, with the model's answer as the first alternative", async () => {
  const [{ embedding }] = await recognizeFoods({});
  const foods = await recognizeFoods({ examples: [{ embedding, food }] }, [
    createRegion({ 'Chicken curry': 0.11, Tofu: 0.08 }),
  ]);
  expect(foods).toMatchObject([{ ...food, isLearned: true }]);
  expect(foods[0].alternatives[0].name).toBe('Chicken curry');
});

it('ignores an example of another food, and an embedding of another length', async () => {
  const examples = [createEmbedding({ Pizza: 0.14 }), region.embedding.subarray(0, -1)].map((embedding) => ({
    embedding,
    food,
  }));
  expect(await recognizeFoods({ examples })).toMatchObject([{ name: 'Chicken curry', isLearned: false }]);
});

it.each([
  ['Chicken curry', true],
  ['Broccoli', false],
])('with a cosine near 0.88 and an example that looks like %s, isLearned is %j', async (name, expected) => {
  const embedding = normalizeVector(
    sumVectors(
      [createEmbedding({ [name]: 0.14, Tofu: 0.1 }, 'Chicken curry'), createEmbedding({}, 'Pizza')],
      [0.89, 0.46],
    ),
  );
  expect(await recognizeFoods({ examples: [{ embedding, food }] })).toMatchObject([{ isLearned: expected }]);
});

it('ignores an example of another food in the same setting, although their cosine is near 1', async () => {
  const embedding = createEmbedding({ Broccoli: 0.14 }, 'Chicken curry');
  expect(await recognizeFoods({ examples: [{ embedding, food }] })).toMatchObject([{ isLearned: false }]);
});

it("applies a corrected portion of the model's own name, although the name scores differ", async () => {
  const embedding = createEmbedding({ 'Chicken curry': 0.14, Broccoli: 0.12 });
  const examples = [{ embedding, food: { ...food, name: 'Chicken curry' } }];
  expect(await recognizeFoods({ examples })).toMatchObject([{ grams: food.grams, isLearned: true }]);
});

it('offers a near match as the first alternative without applying it', async () => {
  const embedding = createEmbedding({ 'Chicken curry': 0.14, Tofu: 0.12, Broccoli: 0.11 });
  const [result] = await recognizeFoods({ examples: [{ embedding, food }] });
  expect(result).toMatchObject({ name: 'Chicken curry', isLearned: false });
  expect(result.alternatives.slice(0, 2)).toMatchObject([food, { name: 'Tofu' }]);
});

it('prefers the newest of two matching corrections', async () => {
  const newest = {
    embedding: createEmbedding({ 'Chicken curry': 0.1, Tofu: 0.08 }),
    food: { ...food, grams: 200 },
  };
  expect(await recognizeFoods({ examples: [newest, example] })).toMatchObject([{ grams: 200 }]);
});

it('applies a correction only to the region that looks like it', async () => {
  const foods = await recognizeFoods({ examples: [example] }, [
    region,
    createRegion({ 'White rice': 0.14 }, listPatches(14, 16)),
  ]);
  expect(foods.map(({ isLearned }) => isLearned)).toEqual([true, false]);
});

it("lets the note override a correction's name and amount", async () => {
  expect(await recognizeFoods({ examples: [example], note: 'tofu' })).toMatchObject([
    { name: 'Tofu', isLearned: false },
  ]);
  expect(await recognizeFoods({ examples: [example], note: '160 g' })).toMatchObject([
    { name: food.name, grams: 160, kcal: 130 },
  ]);
});
