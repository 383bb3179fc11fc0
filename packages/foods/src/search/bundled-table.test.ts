import { expect, it } from 'vitest';
import { loadFoodRows } from '../node/index.ts';
import { createFoodIndex } from './food-index.ts';

// The other search tests use fixture rows, so they do not detect a catalog edit that changes a ranking.
const index = createFoodIndex(await loadFoodRows());

it.each([
  ['apple', 'Apple'],
  ['eggs', 'Boiled egg'],
  ['milk', 'Milk'],
  ['rice', 'White rice'],
])('ranks the plain food first for %j in foods.db', (query, expectedName) => {
  expect(index.search(query, 1)[0].food_name).toBe(expectedName);
});
