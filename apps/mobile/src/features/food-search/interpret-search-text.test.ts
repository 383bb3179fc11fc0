import { createFoodIndex } from '@meal-logging/foods';
import { loadFoodRows } from '@meal-logging/foods/node';
import { expect, it } from 'vitest';
import { createSearchIndex, interpretSearchText } from './interpret-search-text';

const CUSTOM_FOOD = { kcal: 400, carbsG: 0, proteinG: 0, fatG: 0, units: [], barcode: null };
const index = createSearchIndex(createFoodIndex(await loadFoodRows()), [
  { ...CUSTOM_FOOD, name: "Mum's stew", grams: null },
  { ...CUSTOM_FOOD, name: 'Lasagna', grams: null },
  { ...CUSTOM_FOOD, name: 'Flapjack', grams: 80 },
  { ...CUSTOM_FOOD, name: 'Croissant', grams: 99 },
]);

function summarizeMatch({ food, problem }) {
  return `${food.name} ${problem ?? food.grams ?? `x${food.servings}`}`;
}

function summarizeParts(text, decimalSeparator = '.') {
  return interpretSearchText(text, index, decimalSeparator)
    .parts.map((part) => (part.match ? summarizeMatch(part.match) : `?${part.text}`))
    .join('; ');
}

it.each([
  ['mac and ch', /^Macaroni and cheese /],
  ['mac and cheese', /^Macaroni and cheese /],
  ['chicken br 150g', /^Chicken breast 150$/],
  ['I had a banana', /^Banana /],
  ['2 pizza slices', /pizza 2\d\d$/],
  ['2 flapjacks', /^Flapjack 160$/],
  ['2 bowls of mums stew', /^Mum's stew x2$/],
  ['mums stew 200 kcal', /^Mum's stew x0.5$/],
])('reads "%s" as a search for one food', (text, expectedResult) => {
  const { parts, results } = interpretSearchText(text, index, '.');
  expect(parts).toEqual([]);
  expect(summarizeMatch(results[0])).toMatch(expectedResult);
});

it.each([
  ['2 eggs, a slice of toast and 200ml milk', /^Boiled egg 100; Toast \d\d; Milk 20\d/],
  ['300g lasagna and a cola', /^Lasagna 300; Cola /],
  ['half a flapjack and 2 zorbix', /^Flapjack 40; \?2 zorbix$/],
  ['9 kg rice', /^White rice gramsOutOfRange$/],
  ['200g mums stew', /^Mum's stew unknownWeight$/],
  ['baked beens, toast', /^Baked beans \d+; Toast/],
  ['burger and chips', /; French fries/],
  ['chicken sandwich and chips', /; Potato chips/],
])('reads "%s" as a meal', (text, expectedParts) => {
  expect(summarizeParts(text)).toMatch(expectedParts);
});

it("reads an ambiguous number with the locale's separator", () => {
  expect(summarizeParts('1,500 g rice, egg', ',')).toMatch(/^White rice 1.5;/);
  expect(summarizeParts('1,500 g rice, egg', '.')).toMatch(/^White rice 1500;/);
});

it('flags a part whose words were not all matched', () => {
  const { parts } = interpretSearchText('zorbix hummus, 2 eggs', index, '.');
  expect(parts.map((part) => part.isExactName)).toEqual([false, true]);
});

it("lists the table's food after the user's food of the same name", () => {
  const [first, second] = interpretSearchText('croissant', index, '.').results;
  expect([first.food, second.food]).toMatchObject([
    { name: 'Croissant', source: 'manual', grams: 99 },
    { name: 'Croissant', source: 'lookup' },
  ]);
});
