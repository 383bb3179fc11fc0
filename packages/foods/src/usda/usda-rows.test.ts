import { expect, it } from 'vitest';
import { formatUsdaExtract, parseUsdaExtract } from './usda-extract.ts';
import { createUsdaRows } from './usda-rows.ts';

function createFood(description, gramsByPortion = {}) {
  const portions = Object.entries(gramsByPortion).map(([description, grams]) => ({ description, grams }));
  return { description, kcal: 400, carbsG: 50, proteinG: 5, fatG: 20, portions };
}

function listNames(descriptions, catalogNames = []) {
  const foods = descriptions.map((description) => createFood(description));
  return createUsdaRows(foods, catalogNames).map((row) => row.food_name);
}

it('reads back the extract that it writes', () => {
  const foods = [createFood('Pie, 9" crust', { '1 slice, thin': 80, '.5 pie': 400 }), createFood('Tea')];
  expect(parseUsdaExtract(formatUsdaExtract(foods))).toEqual(foods);
});

it.each([
  ['Almonds, NFS', 'Almonds'],
  ['Bacon, NS as to type of meat, cooked', 'Bacon, cooked'],
  ["Cereals ready-to-eat, KELLOGG'S CORN POPS", "Cereal, Kellogg's Corn Pops"],
  ['Mollusks, clam, mixed species, cooked, moist heat', 'Clam, cooked'],
  [
    'Potatoes, mashed, instant granules with milk and flavouring, family size, dry form',
    'Potatoes, mashed, family size, dry form',
  ],
])('names "%s" as "%s"', (description, expectedName) => {
  expect(listNames([description])).toEqual([expectedName]);
});

it('keeps the qualifier that distinguishes two shortened names', () => {
  const description =
    'Beef, round, knuckle, tip center steak, separable lean and fat, GRADE, cooked, grilled';
  const names = listNames(['choice', 'select'].map((grade) => description.replace('GRADE', grade)));
  expect(names).toEqual([
    'Beef, round, knuckle, tip center steak, select, grilled',
    'Beef, round, knuckle, tip center steak, with fat, grilled',
  ]);
});

it('leaves out a row that repeats another row or a catalog name', () => {
  expect(listNames(['Bananas, raw', 'Banana, raw', 'Cheese, cheddar'], ['Cheddar cheese'])).toEqual([
    'Banana, raw',
  ]);
});

it.each([
  [{}, 100, {}],
  [{ '3 cookies (1 serving)': 36, '1 oz': 28.35 }, 36, { cookie: 12 }],
  [{ '1 lb': 453.6, '1 roast': 900 }, 100, { roast: 900 }],
  [{ '1 cup, melted': 218, '2 tablespoons': 27 }, 27, { cup: 218, tbsp: 13.5, ml: 0.92 }],
])('derives a serving and units from %j', (gramsByPortion, expectedGrams, expectedUnits) => {
  const [row] = createUsdaRows([createFood('Food', gramsByPortion)], []);
  expect(row).toMatchObject({ serving_weight_grams: expectedGrams, nf_calories: expectedGrams * 4 });
  expect(Object.fromEntries(row.units.map(({ name, grams }) => [name, grams]))).toEqual(expectedUnits);
});
