import { expect, it } from 'vitest';
import { SEARCH_ROWS } from '../../test/search-rows.ts';
import { createFoodIndex } from '../search/food-index.ts';
import { splitQueryAndAmount } from './split-query-and-amount.ts';

const index = createFoodIndex(SEARCH_ROWS);

it.each([
  ['chicken 150g', 'chicken', 150, 'g'],
  ['chicken 150', 'chicken', 150, 'g'],
  ['150 g chi', 'chi', 150, 'g'],
  ['2 cups of mac and cheese', 'mac and cheese', 2, 'cup'],
  ['2% milk (200 ml)', '2% milk', 200, 'ml'],
  ['toast 2 sl', 'toast', 2, null],
  ['2 to', 'to', 2, null],
  ['100g a', 'a', 100, 'g'],
])('splits %j into a query and an amount', (text, query, quantity, unit) => {
  expect(splitQueryAndAmount(text, index)).toMatchObject({ query, amount: { quantity, unit } });
});

it.each(['', 'a', '7', '7u', '2% m', 'pound ca', 'half and', 'chicken a', 'spring roll', 'whole m'])(
  'keeps %j as the query',
  (text) => {
    expect(splitQueryAndAmount(text, index)).toEqual({ query: text, amount: null });
  },
);
