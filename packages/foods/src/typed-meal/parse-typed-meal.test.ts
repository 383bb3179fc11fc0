import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRow, SEARCH_ROWS } from '../../test/search-rows.ts';
import { createFoodIndex } from '../search/food-index.ts';
import { convertAmountToGrams } from './convert-amount.ts';
import { parseTypedMeal } from './parse-typed-meal.ts';

const index = createFoodIndex(SEARCH_ROWS);

/** `!` marks a negated part and `?` an unmatched one. Grams appear only when an amount was typed. */
function summarizeMeal(text, foodIndex = index) {
  return parseTypedMeal(text, foodIndex)
    .map(
      ({ row, query, grams, hasAmount, isNegated }) =>
        `${isNegated ? '!' : ''}${row?.food_name ?? `?${query}`}${hasAmount ? ` ${grams}` : ''}`,
    )
    .join('; ');
}

describe.each([
  [
    'quantities',
    {
      '2 eggs, a slice of toast and 200ml milk': 'Egg 100; Toast 30; Whole milk 206',
      'half a banana': 'Banana 60',
      '1/2 banana': 'Banana 60',
      '1½ bananas': 'Banana 180',
      '1 1/2 cups rice': 'White rice 240',
      'one and a half bananas': 'Banana 180',
      'a cup and a half of rice': 'White rice 240',
      'a banana and a half': 'Banana 180',
      'eggs 2 and half a banana': 'Egg 100; Banana 60',
      'a couple of eggs': 'Egg 100',
      'half a dozen eggs': 'Egg 300',
      'twenty-five almonds': 'Almonds 30',
      'two hundred and fifty grams of rice': 'White rice 250',
      '2-3 eggs': 'Egg 125',
      '0,5 kg rice': 'White rice 500',
      '.5 cup rice': 'White rice 80',
      '1,200 g rice': 'White rice 1200',
      'egg x2 2x toast': 'Egg 100; Toast 60',
      '2 x 150g tofu': 'Tofu 300',
      '2x150g tofu': 'Tofu 300',
      'rice 150': 'White rice 150',
      'a bit of pizza': 'Pizza',
      '200g rice, I ate half': 'White rice 100',
      'toast; half': 'Toast 30',
      '3 slices of toast, 2 with cheese': 'Toast 90; Cheese',
      '２ eggs': 'Egg 100',
    },
  ],
  [
    'units',
    {
      'chicken (8 oz)': 'Chicken breast 226.8',
      '1 lb 4 oz chicken': 'Chicken breast 567',
      '10 fl. oz. milk': 'Whole milk 304.6',
      '2 teaspoons olive oil': 'Olive oil 9',
      'glass of milk': 'Whole milk 250',
      '2 servings of kimchi stew': 'Kimchi stew 800',
      'a small apple': 'Apple 150',
      'large fries': 'Fries 135',
      'half a pizza': 'Pizza 400',
      'a cake, half a cake': 'Cake 100; Cake 600',
      'a milk': 'Whole milk 100',
      '2 pizza slices': 'Pizza 200',
      '3 garlic cloves': 'Garlic 9',
      '2 bulbs of garlic': 'Garlic 80',
      'garlic, 2 bulbs': 'Garlic 80',
      '2 lbs rice, 2 pcs pizza': 'White rice 907.2; Pizza 200',
      '2 punnets of almonds': 'Almonds 56',
      '1 tea spoon olive oil': 'Olive oil 4.5',
      '100g/3.5oz rice': 'White rice 100',
      '50% of the rice': 'White rice 50',
      'tofu 20g protein': 'Tofu; ?20g protein',
      'peas and 2 rolls': 'Peas; Spring roll 200',
      '2 eggs (110g)': 'Egg 110',
      '2 cans of 7up (330ml)': 'Lemon-lime soda 660',
      '2 eggs 110g each': 'Egg 220',
      '2 110g eggs': 'Egg 220',
      'hummus 300 kcal': 'Hummus 150',
      '1 T olive oil, 1 t olive oil': 'Olive oil 13.5; Olive oil 4.5',
      '3 egg omelette': 'Omelette 165',
    },
  ],
  [
    'separators and filler',
    {
      '2 eggs 1 banana': 'Egg 100; Banana 120',
      'chicken 150g rice 200g': 'Chicken breast 150; White rice 200',
      'chicken and rice': 'Chicken breast; White rice',
      'coffee 2 eggs': 'Coffee; Egg 100',
      '1) apple 2) banana': 'Apple; Banana',
      'eggs toast coffee': 'Egg; Toast; Coffee',
      'rice+tofu&peas; pear w/ cheese': 'White rice; Tofu; Peas; Pear; Cheese',
      '1. apple\n2) banana\n- 2 eggs\n• toast': 'Apple; Banana; Egg 100; Toast',
      'I had a banana for breakfast at 8:30': 'Banana 120',
      'chicken, grilled, 150g': 'Chicken breast 150',
      'eggs, scrambled': 'Scrambled eggs',
    },
  ],
  [
    'names that contain keywords',
    {
      'mac & cheese and fish and chips': 'Macaroni and cheese; Fish and chips',
      "mac'n'cheese": 'Macaroni and cheese',
      'mac and chese': 'Macaroni and cheese',
      '200g 2% milk, 7up': '2% milk 200; Lemon-lime soda',
      'coffee with half and half': 'Coffee; Half and half',
      'pound cake, 2 spring rolls': 'Pound cake; Spring roll 200',
      '2 eggs and bacon': 'Egg 100; Bacon',
      '2 cups noodles': 'Noodles 320',
      '40g rice with milk': 'White rice 40; Whole milk',
      'rice with milk chocolate': 'White rice; Milk chocolate',
      'four cheese pizza': 'Pizza',
      'rice 75g uncooked': 'Rice, white, uncooked 75',
      'Rice, white, uncooked 80g': 'Rice, white, uncooked 80',
    },
  ],
  [
    'Korean',
    {
      '계란 2개 밥 한 공기': 'Egg 100; White rice 210',
      '밥 반공기': 'White rice 105',
      '밥 한 공기 반': 'White rice 315',
      '아침에 계란두개랑 우유 한잔을 먹었어요': 'Egg 100; Whole milk 250',
      '김치찌개 2인분, 밥 빼고': 'Kimchi stew 800; !White rice',
    },
  ],
  [
    'negation',
    {
      "it's tofu, not chicken; half a bowl": 'Tofu 100; !Chicken breast',
      'no rice or peas': '!White rice; !Peas',
      'pizza without cheese and a banana': 'Pizza; !Cheese; Banana 120',
      'pizza without cheese and peas': 'Pizza; !Cheese; !Peas',
      "I didn't finish the rice": 'White rice',
      'tofu instead of chicken': 'Tofu; !Chicken breast',
      "it's not chicken it's tofu": '!Chicken breast; Tofu',
      'coffee no milk 2 eggs': 'Coffee; !Whole milk; Egg 100',
      'coffee (no milk) toast': 'Coffee; !Whole milk; Toast',
    },
  ],
  [
    'unmatched text',
    {
      '2 eggs and 50g Flurb': 'Egg 100; ?Flurb 50',
      'eggs flurb toast': 'Egg; ?flurb; Toast',
      'hello, chair, table, green': '?hello; ?chair; ?table; ?green',
      '2 bannanas, mlik': 'Banana 240; Whole milk',
      '2 eggs, 1 poached': 'Egg 100; ?poached null',
      'Tesco hummus': 'Hummus',
      'vegan bacon, 80g dry noodles': '?vegan bacon; ?dry noodles 80',
      'chicken pie': '?chicken pie',
      'toast 🍞, 🍰': 'Toast; ?🍰',
      'Dessert: a pear as a snack': 'Pear 100',
      'toast and dessert': 'Toast; ?dessert',
      ' , ': '',
    },
  ],
])('%s', (_, expectedSummaries) => {
  it.each(Object.entries(expectedSummaries))('parses %j', (text, expectedSummary) => {
    expect(summarizeMeal(text)).toBe(expectedSummary);
  });
});

it('keeps the typed text of each part', () => {
  expect(parseTypedMeal('I had 2 Crêpes and Flurb (50 g).', index)).toMatchObject([
    { text: '2 Crêpes', query: 'Crêpes' },
    { text: 'Flurb (50 g)', query: 'Flurb' },
  ]);
});

it('uses the typical serving when no amount is typed', () => {
  expect(parseTypedMeal('toast', index)).toMatchObject([
    { grams: 60, hasAmount: false, isOutOfRange: false },
  ]);
});

it('uses a splash of milk in a hot drink', () => {
  expect(parseTypedMeal('coffee with milk', index)[1]).toMatchObject({ grams: 30, hasAmount: false });
});

it('returns an amount without a food for the caller to apply', () => {
  const [part] = parseTypedMeal('about half a bowl', index);
  expect(part).toMatchObject({ row: null, query: '', grams: null });
  expect(convertAmountToGrams(part.amount, index.findByName('rice'))).toBe(105);
});

it.each([
  ['6 kg rice', 6000],
  ['200 eggs', 10_000],
  ['0 g rice', 0],
  ['1/0 cup rice', null],
  ['1.2.3 g rice', null],
])('reports %j as out of range without clamping it', (text, grams) => {
  expect(parseTypedMeal(text, index)).toMatchObject([{ grams, isOutOfRange: true }]);
});

it('reads an ambiguous separator by the locale', () => {
  expect(parseTypedMeal('1,250 kg rice', index, ',')[0].grams).toBe(1250);
});

it('matches extra rows whose names contain separators and numbers', () => {
  const extendedIndex = index.withRows([createRow('Shake no. 2, with banana', { commonness: 0 })]);
  expect(summarizeMeal('2 shake no. 2, with banana and toast', extendedIndex)).toBe(
    'Shake no. 2, with banana 200; Toast',
  );
});

it('rejects text over 500 characters', () => {
  expect(parseTypedMeal('egg, '.repeat(100), index)).toHaveLength(100);
  expect(() => parseTypedMeal('a'.repeat(501), index)).toThrow('at most 500 characters, received 501');
});

it('returns typed substrings and valid or flagged grams for any token sequence', () => {
  const token = fc.constantFrom(
    ...'2 1/2 0 ½ a half x g cup of and no egg rice flurb ( ) , . - % 밥 한 개 large'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 20 }), fc.constantFrom(' ', ''), (tokens, separator) => {
      const text = tokens.join(separator);
      for (const part of parseTypedMeal(text, index)) {
        expect(part.text).not.toBe('');
        expect(text).toContain(part.text);
        if (part.row) expect(part.isOutOfRange).toBe(!(part.grams >= 1 && part.grams <= 5000));
      }
    }),
    { numRuns: 500 },
  );
});
