import { GRAM_UNIT } from '@meal-logging/domain';
import { createTestFood } from '@meal-logging/domain/test';
import { expect, it } from 'vitest';
import { stepPortion } from './step-portion';

it.each([
  [600, -1, 300],
  [600, 1, 900],
  [160, -1, 150],
  [null, -1, 0.5],
])('steps %s g of a food with a 600 g bowl by %d to %d', (grams, direction, expectedAmount) => {
  const food = createTestFood({ grams, units: [{ name: 'bowl', grams: 600 }] });
  expect(stepPortion(food, GRAM_UNIT, direction)).toBe(expectedAmount);
});
