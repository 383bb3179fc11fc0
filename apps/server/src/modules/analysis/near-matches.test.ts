import { createFoodIndex } from '@meal-logging/foods';
import { loadCatalog } from '@meal-logging/foods/node';
import { expect, it } from 'vitest';
import { findNearMatches } from './near-matches.ts';

const catalogIndex = createFoodIndex(await loadCatalog());
const listNames = (name) => findNearMatches(name, catalogIndex).map((food) => food.food_name);

it.each([
  ['Fried egg', /^(Boiled|Scrambled|Poached) eggs?$/],
  ['Pepperoni pizza', / pizza$/],
  ['Kimchi stew', / stew$/],
  ['Chicken fried rice', /fried rice$/i],
  ['Tomato soup with basil', / soup$/],
])('offers other sorts of the same food for %s', (name, expectedPattern) => {
  expect(listNames(name).slice(0, 3)).toEqual(Array(3).fill(expect.stringMatching(expectedPattern)));
  expect(listNames(name)).not.toContain(name);
});

it('offers the catalog food inside a longer name first', () => {
  expect(listNames('Herb-crusted chicken breast')[0]).toBe('Chicken breast');
});

it.each([
  ['Apple', /./],
  ['Qzx', /./],
  ['🍜', /./],
  ['Green beans', /jelly/i],
  ['Pancakes with syrup', /syrup/i],
  ['Fish cakes', /chocolate|carrot/i],
  ['Spring rolls', /cinnamon|bread/i],
  ['Vanilla ice cream', /sour|whipped/i],
])('offers nothing unrelated for %s', (name, unrelatedPattern) => {
  expect(listNames(name).join()).not.toMatch(unrelatedPattern);
});
