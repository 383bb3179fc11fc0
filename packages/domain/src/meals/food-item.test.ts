import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestMeal } from '../../test/test-records.ts';
import { mergeAnalyzedFoods } from './analyzed-foods.ts';
import {
  createFoodItem,
  overrideFoodKcal,
  renameFoodItem,
  replaceFoodItem,
  setFoodAmount,
  setFoodMacro,
} from './food-item.ts';
import { foodItemSchema } from './food-schemas.ts';
import { mealSchema, removeMealPhoto, setEatenFraction, sumMealNutrients } from './meal.ts';
import { findHouseholdMeasure } from './portion-units.ts';

const oil = { name: 'Oil', grams: 100, kcal: 884, carbsG: 0, proteinG: 0, fatG: 100, units: [] };
const marker = { photoId: randomUUID(), markerX: 0.25, markerY: 0.75 };
const food = { ...createFoodItem(randomUUID(), oil, 'ai'), ...marker };

describe('setFoodAmount', () => {
  it('accumulates no rounding error across saves', () => {
    const savedFood = JSON.parse(JSON.stringify(setFoodAmount(food, 1)));
    expect(setFoodAmount(savedFood, 100).kcal).toBe(884);
  });

  it('keeps kcalOverride until it is reset, and scales an edited macro', () => {
    const editedFood = setFoodAmount(
      setFoodMacro(overrideFoodKcal(setFoodAmount(food, 50), 0), 'carbsG', 5),
      200,
    );
    expect(editedFood).toMatchObject({ kcal: 0, carbsG: 20, fatG: 200 });
    expect(overrideFoodKcal(editedFood, null).kcal).toBe(1768);
  });

  it('scales a food of unknown weight by servings', () => {
    const quickFood = createFoodItem(randomUUID(), { ...oil, grams: null }, 'manual');
    expect(setFoodAmount(quickFood, 0.5)).toMatchObject({ grams: null, servings: 0.5, kcal: 442 });
  });
});

describe('replaceFoodItem', () => {
  const soup = { name: 'Soup', grams: 400, kcal: 200, carbsG: 20, proteinG: 8, fatG: 4, units: [] };

  it.each([
    ['estimated grams outside half to double the serving', food, 400],
    ['estimated grams within half to double the serving', { ...food, grams: 200 }, 200],
    ['grams that the user set', setFoodAmount(food, 40), 40],
  ])('with %s', (_description, currentFood, expectedGrams) => {
    expect(replaceFoodItem(currentFood, soup, 1)).toMatchObject({
      ...marker,
      name: 'Soup',
      grams: expectedGrams,
      kcal: expectedGrams / 2,
    });
  });

  it('scales the typical serving by eatenFraction', () => {
    expect(replaceFoodItem(food, soup, 1 / 4).grams).toBe(100);
    expect(replaceFoodItem({ ...food, grams: 25 }, soup, 1 / 2).grams).toBe(200);
  });

  it('swaps the previous food into the alternatives', () => {
    expect(replaceFoodItem({ ...food, alternatives: [soup] }, soup, 1).alternatives).toEqual([oil]);
  });
});

it('renameFoodItem keeps the marker and the numbers', () => {
  expect(renameFoodItem(food, 'Ghee')).toMatchObject({ ...marker, ...oil, name: 'Ghee' });
});

it('setEatenFraction scales kcalOverride, is reversible, and marks no field as edited', () => {
  const meal = setEatenFraction(createTestMeal({ foods: [overrideFoodKcal(food, 600)] }), 1 / 3);
  expect(sumMealNutrients([meal]).kcal).toBeCloseTo(200);
  expect(meal.foods[0].editedFields).toEqual([]);
  expect(setEatenFraction(meal, 1).foods[0].grams).toBeCloseTo(100, 9);
});

it('mergeAnalyzedFoods adds only the new foods of new photos, and applies eatenFraction', () => {
  const meal = setEatenFraction(createTestMeal({ foods: [renameFoodItem(food, 'Ghee')] }), 1 / 2);
  const newPhotoFoods = ['Ghee', 'Oil', 'Soup'].map((name) => ({ ...food, name, photoId: randomUUID() }));
  const { foods } = mergeAnalyzedFoods(meal, [{ ...food, name: 'Lard' }, ...newPhotoFoods], {
    analyzedPhotoIds: [marker.photoId],
    analyzedFoodNames: ['Oil'],
  });
  expect(foods.map(({ name, grams }) => `${name} ${grams}`)).toEqual(['Ghee 50', 'Soup 50']);
});

it('removeMealPhoto keeps the foods without their markers', () => {
  expect(removeMealPhoto(createTestMeal({ foods: [food] }), marker.photoId).foods).toEqual([
    { ...food, photoId: null, markerX: null, markerY: null },
  ]);
});

it('mealSchema accepts a food whose nutrients are all 0, and rejects a meal without foods', () => {
  const water = createFoodItem(randomUUID(), { ...oil, kcal: 0, fatG: 0 }, 'manual');
  expect(
    [createTestMeal({ foods: [water] }), createTestMeal({ foods: [] })].map((meal) =>
      mealSchema.isValidSync(meal),
    ),
  ).toEqual([true, false]);
});

it.each([
  { name: ' ' },
  { name: 'x'.repeat(61) },
  { grams: 0 },
  { grams: 5001 },
  { kcal: 20_001 },
  { fatG: -1 },
  { kcal: NaN },
])('foodItemSchema rejects %j', (changes) =>
  expect(foodItemSchema.isValidSync({ ...food, ...changes })).toBe(false),
);

it.each([
  [105, 1],
  [160, 1.5],
  [840, 8],
  [40, undefined],
])('findHouseholdMeasure reads %d g as %s slices', (grams, expectedCount) => {
  expect(
    findHouseholdMeasure({
      grams,
      units: [
        { name: 'ml', grams: 1 },
        { name: 'slice', grams: 105 },
      ],
    })?.count,
  ).toBe(expectedCount);
});
