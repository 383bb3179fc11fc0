import { expect, it } from 'vitest';
import { ACCESSORIES, listWornAccessories, toggleAccessory } from './accessories.ts';

it.each([
  [null, 1, []],
  [null, 3, ['glasses']],
  [[], 3, []],
  [['scarf', 'chefHat', 'unknown'], 3, ['scarf']],
])('with the selection %j at level %i, wears %j', (selectedIds, level, expected) => {
  expect(listWornAccessories(selectedIds, level)).toEqual(expected);
});

it.each([
  ['glasses', ['scarf', 'sunHat', 'glasses']],
  ['scarf', ['sunHat']],
  ['chefHat', ['scarf', 'chefHat']],
])('toggles %s while the scarf and sun hat are worn', (accessoryId, expected) => {
  const accessory = ACCESSORIES.find(({ id }) => id === accessoryId);
  expect(toggleAccessory(['scarf', 'sunHat'], accessory)).toEqual(expected);
});
