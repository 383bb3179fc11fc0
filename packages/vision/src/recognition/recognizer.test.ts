import { describe, expect, it } from 'vitest';
import {
  createPhoto,
  createRegion,
  getNames,
  listPatches,
  recognizePhotos,
} from '../../test/synthetic-meal.ts';

const curry = createRegion({ 'Chicken curry': 0.14, 'Butter chicken': 0.1 }, listPatches(2, 9));
const rice = createRegion({ 'White rice': 0.14 }, listPatches(9, 14));

async function recognizeFood(regions, options) {
  return (await recognizePhotos([createPhoto(regions, options)])).foods[0];
}

describe('foods', () => {
  it('returns rice beside a curry as two foods, each with a marker in its own region', async () => {
    const { foods } = await recognizePhotos([createPhoto([curry, rice])]);
    expect(getNames(foods)).toEqual(['Chicken curry', 'White rice']);
    expect(foods.map(({ x }) => x * 16)).toEqual([5.5, 11.5]);
    expect(foods[0].alternatives[0].name).toBe('Butter chicken');
  });

  it('counts neighbouring regions that look alike once, although their best names differ', async () => {
    const lookAlike = createRegion(
      { 'Butter chicken': 0.14, 'Chicken curry': 0.12 },
      listPatches(9, 14),
      'Chicken curry',
    );
    expect(getNames((await recognizePhotos([createPhoto([curry, lookAlike])])).foods)).toEqual([
      'Chicken curry',
    ]);
  });

  it('suggests a tiny region and a usual accompaniment without counting them', async () => {
    const { foods, suggestions } = await recognizePhotos([
      createPhoto([curry, createRegion({ Broccoli: 0.14 }, [0])]),
    ]);
    expect(getNames(foods)).toEqual(['Chicken curry']);
    expect(getNames(suggestions)).toEqual(['Broccoli', 'White rice']);
  });

  it('gives a tie to the more common food', async () => {
    const food = await recognizeFood([createRegion({ 'Butter chicken': 0.142, 'Chicken curry': 0.14 })]);
    expect(food.name).toBe('Chicken curry');
  });

  it('is confident about a clear winner and not about a weak tie', async () => {
    const tie = createRegion({ Tofu: 0.07, 'Chicken breast': 0.07, Dumplings: 0.07, 'White rice': 0.07 });
    expect((await recognizeFood([rice])).confidence).toBeGreaterThan(0.8);
    expect((await recognizeFood([tie])).confidence).toBeLessThan(0.5);
  });

  it('skips a photo that looks more like an object, whatever the note says', async () => {
    const objectPhoto = createPhoto([createRegion({ nonFood: 0.13, Tofu: 0.08 })]);
    expect(await recognizePhotos([objectPhoto], { note: '200 g tofu' })).toEqual({
      foods: [],
      suggestions: [],
    });
    expect((await recognizePhotos([objectPhoto, createPhoto([rice])])).foods).toMatchObject([
      { photoIndex: 1 },
    ]);
  });
});

describe('portions', () => {
  it('grow with the share of the plate', async () => {
    const heap = createRegion({ 'White rice': 0.14 }, listPatches(2, 12));
    expect((await recognizeFood([heap])).grams).toBeGreaterThan(1.8 * (await recognizeFood([rice])).grams);
  });

  it('do not depend on the share of the frame', async () => {
    expect((await recognizeFood([rice], { frameShare: 0.25 })).grams).toBe(
      (await recognizeFood([rice])).grams,
    );
  });

  it('are several servings for a full pan', async () => {
    const fullPan = createRegion({ 'Chicken curry': 0.14 }, listPatches(0, 16));
    expect((await recognizeFood([fullPan], { container: 'pan' })).grams).toBeGreaterThan(500);
  });

  it('are the whole pizza only when the photo shows a whole one', async () => {
    expect((await recognizeFood([createRegion({ Pizza: 0.14, whole: 0.02 })])).grams).toBe(856);
    expect((await recognizeFood([createRegion({ Pizza: 0.14, slice: 0.02 })])).grams).toBe(214);
  });

  it.each([
    ['inside a larger food', [...listPatches(0, 6), ...listPatches(9, 15)], false],
    ['apart from a larger food', listPatches(0, 5), true],
  ])('of a pizza %s follow from whether it is a food of its own', async (_, otherPatches, isWhole) => {
    const { foods } = await recognizePhotos([
      createPhoto([
        createRegion({ Broccoli: 0.14 }, otherPatches),
        createRegion({ Pizza: 0.14, whole: 0.03 }, listPatches(6, 9)),
      ]),
    ]);
    expect(foods.find(({ name }) => name === 'Pizza').grams === 856).toBe(isWhole);
  });

  it('are at least one piece of a whole fruit, however little of the plate it covers', async () => {
    expect((await recognizeFood([createRegion({ Apple: 0.14, whole: 0.02 }, listPatches(7, 9))])).grams).toBe(
      182,
    );
    expect(
      (await recognizeFood([createRegion({ Apple: 0.14, slice: 0.02 }, listPatches(7, 9))])).grams,
    ).toBeLessThan(60);
  });

  it('are a whole count of a counted food, and one serving of a drink', async () => {
    expect((await recognizeFood([createRegion({ Dumplings: 0.14 })])).grams % 37).toBe(0);
    expect((await recognizeFood([createRegion({ Cola: 0.14 }, [0, 1])])).grams).toBe(330);
  });
});

describe('several photos', () => {
  it('count a food that both show once, and a food that only the second shows', async () => {
    const { foods } = await recognizePhotos([
      createPhoto([curry]),
      createPhoto([
        curry,
        createRegion({ Cola: 0.14, Pizza: 0.05, Butter: 0.05, Broccoli: 0.05 }, listPatches(12, 16)),
      ]),
    ]);
    expect(foods).toMatchObject([
      { name: 'Chicken curry', photoIndex: 0 },
      { name: 'Cola', photoIndex: 1 },
    ]);
  });

  it('only suggest another name for the same food', async () => {
    const closeUp = createRegion({ 'Butter chicken': 0.15 }, undefined, 'Chicken curry');
    const { foods, suggestions } = await recognizePhotos([createPhoto([curry]), createPhoto([closeUp])]);
    expect(getNames(foods)).toEqual(['Chicken curry']);
    expect(suggestions[0]).toMatchObject({ name: 'Butter chicken', photoIndex: 1 });
  });
});
