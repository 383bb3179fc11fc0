import { describe, expect, it } from 'vitest';
import { createRow, SEARCH_ROWS } from '../../test/search-rows.ts';
import { createFoodIndex } from './food-index.ts';

const index = createFoodIndex(SEARCH_ROWS);

function searchNames(query, foodIndex = index) {
  return foodIndex.search(query, 5).map((row) => row.food_name);
}

describe('search', () => {
  describe.each([
    ['folding', { crepe: 'Crêpe', борщ: 'Борщ', 찌개: 'Kimchi stew', burger: 'Cheeseburger' }],
    ['the plain food', { apple: 'Apple', eggs: 'Egg', milk: 'Whole milk', rice: 'White rice' }],
    ['USDA rows as eaten', { quince: 'Quinces, raw', elk: 'Elk, roasted', haddock: 'Fish, haddock, cooked' }],
    ['prefixes', { a: 'Apple', 'apple p': 'Apple pie', 'chi br': 'Chicken breast', 김치찍: 'Kimchi stew' }],
    [
      'word order',
      { 'rice fried': 'Fried rice', 'choc milk': 'Chocolate milk', 'milk choc': 'Milk chocolate' },
    ],
    [
      'typos',
      {
        bnaana: 'Banana',
        banaa: 'Banana',
        bannana: 'Banana',
        vanana: 'Banana',
        brocolli: 'Broccoli',
        pinaple: 'Pineapple',
        omelatta: 'Omelette',
        scarm: 'Scrambled eggs',
      },
    ],
    ['spacing', { icecream: 'Ice cream', 'cheese burger': 'Cheeseburger', '김치 찌개': 'Kimchi stew' }],
    ['extra words', { 'fresh organic banana': 'Banana', 'tesco hummus': 'Hummus' }],
    ['metacharacters', { '2% milk': '2% milk', '"apple"': 'Apple', pear_: 'Pear' }],
  ])('%s', (_, expectedNames) => {
    it.each(Object.entries(expectedNames))('ranks the expected row first for %j', (query, expectedName) => {
      expect(searchNames(query)[0]).toBe(expectedName);
    });
  });

  it.each(['', ' ', '_', '"', '%', '.*', '\\', '(', 'constructor', 'qqqq', 'z'.repeat(100_000)])(
    'returns no rows for unmatched text %#',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );

  it('ranks catalog rows before USDA rows and stops at limit', () => {
    expect(searchNames('apple')).toEqual(['Apple', 'Apple pie', 'Pineapple', 'Apples, dried']);
    expect(index.search('apple', 2)).toHaveLength(2);
  });

  it('adds no typo matches to a correctly spelled query', () => {
    expect(searchNames('pear')).toEqual(['Pear']);
  });
});

describe('findByName', () => {
  it.each([
    ['CREPES', 'Crêpe'],
    ['kimchi jjigae', 'Kimchi stew'],
    ["Mac 'n' cheese", 'Macaroni and cheese'],
    ['fry', 'Fries'],
    ['appl', undefined],
    ['pie', undefined],
    ['', undefined],
  ])('resolves %j to %j', (name, expectedName) => {
    expect(index.findByName(name)?.food_name).toBe(expectedName);
  });

  it('prefers a name to the alias of a more common food', () => {
    const rows = [createRow('Fries', { aliases: ['chips'], commonness: 5 }), createRow('Chips')];
    expect(createFoodIndex(rows).findByName('chips')).toBe(rows[1]);
  });
});

describe('withRows', () => {
  const ownHummus = createRow('hummus', { commonness: 0 });
  const extendedIndex = index.withRows([createRow("Mum's apple crumble", { commonness: 0 }), ownHummus]);

  it('ranks an extra row after an exact name and before other matches', () => {
    expect(searchNames('apple', extendedIndex).slice(0, 3)).toEqual([
      'Apple',
      "Mum's apple crumble",
      'Apple pie',
    ]);
  });

  it('replaces a row of the same name', () => {
    expect(extendedIndex.search('hummus', 5)).toEqual([ownHummus]);
    expect(extendedIndex.findByName('Hummus')).toBe(ownHummus);
    expect(extendedIndex.findBestMatch('homemade hummus')).toBe(ownHummus);
  });

  it('leaves the original index unchanged', () => {
    expect(searchNames('crumble')).toEqual([]);
  });
});
