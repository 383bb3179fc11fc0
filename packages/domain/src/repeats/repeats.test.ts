import { randomUUID } from 'node:crypto';
import { addLocalDays, mealSchema, setEatenFraction } from '@meal-logging/domain';
import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { describe, expect, it } from 'vitest';
import { excludePortions, rankUsuals, repeatMeal } from './index.ts';

const TODAY = '2026-06-10';

function createMeal(ageDays, names, changes = {}) {
  const foods = names.map((name) => createTestFood({ name, grams: 100 + ageDays }));
  return createTestMeal({ localDate: addLocalDays(TODAY, -ageDays), foods, ...changes });
}

function rankFoodNames(meals, slot = 'lunch') {
  return rankUsuals(meals, slot, TODAY).foods.map((food) => food.name);
}

describe('rankUsuals', () => {
  it('ranks two recent occurrences above one newer occurrence, and that above four old ones', () => {
    const meals = [
      ...[50, 51, 52, 53].map((ageDays) => createMeal(ageDays, ['Soup'])),
      createMeal(1, ['Pizza']),
      ...[3, 5].map((ageDays) => createMeal(ageDays, ['Salad'])),
    ];
    expect(rankFoodNames(meals)).toEqual(['Salad', 'Pizza', 'Soup']);
  });

  it('merges spellings of a name and offers the latest portion', () => {
    const { foods } = rankUsuals([createMeal(9, ['latte ']), createMeal(2, ['Latte'])], 'lunch', TODAY);
    expect(foods).toMatchObject([{ name: 'Latte', grams: 102 }]);
  });

  it('uses other slots only when the slot has no history', () => {
    const meals = [createMeal(1, ['Oatmeal'], { slot: 'breakfast' }), createMeal(2, ['Salad'])];
    expect(rankFoodNames(meals, 'breakfast')).toEqual(['Oatmeal']);
    expect(rankUsuals(meals, 'dinner', TODAY)).toMatchObject({ isForSlot: false, foods: { length: 2 } });
  });

  it('offers the most usual meal in any food order, then the latest one', () => {
    const usualMeal = createMeal(2, ['Rice', 'Egg']);
    const latestMeal = createMeal(1, ['Curry', 'Naan']);
    const otherMeals = [3, 4].flatMap((ageDays) => [
      createMeal(ageDays, ['Egg', 'Rice']),
      createMeal(ageDays, ['Soup', 'Bread']),
    ]);
    expect(rankUsuals([...otherMeals, usualMeal, latestMeal], 'lunch', TODAY).meals).toEqual([
      usualMeal,
      latestMeal,
    ]);
  });

  it('omits quick-adds and imported totals, but not a product that is counted in servings', () => {
    const food = createTestFood({ name: 'Cola', grams: null });
    const meals = [
      createTestMeal({ foods: [{ ...food, name: 'Quick add', source: 'manual' }] }),
      createTestMeal({ foods: [{ ...food, name: 'Lunch' }], isImported: true }),
      createTestMeal({ foods: [food] }),
    ];
    expect(rankFoodNames(meals)).toEqual(['Cola']);
  });
});

describe('repeatMeal', () => {
  const now = new Date(`${TODAY}T19:30`);
  const photo = { id: randomUUID(), width: 4, height: 3 };
  const markedFood = { ...createTestFood(), photoId: photo.id, markerX: 0.5, markerY: 0.5 };
  const meal = setEatenFraction(
    createTestMeal({ photos: [photo], foods: [markedFood], isImported: true }),
    0.5,
  );

  it('copies the portions as eaten, with new ids and without photos', () => {
    const copy = mealSchema.validateSync(repeatMeal(meal, TODAY, now, randomUUID));
    expect(copy).toMatchObject({ slot: 'dinner', eatenAt: now.toISOString(), photos: [], isImported: false });
    expect(copy.foods).toMatchObject([{ grams: 50, kcal: 65, photoId: null }]);
    expect(new Set([copy.id, meal.id, copy.foods[0].id, markedFood.id]).size).toBe(4);
    expect(excludePortions([...copy.foods, markedFood], meal.foods)).toEqual([markedFood]);
  });

  it('keeps the slot on an earlier day', () => {
    expect(repeatMeal(meal, '2026-06-08', now, randomUUID)).toMatchObject({
      slot: 'lunch',
      localDate: '2026-06-08',
    });
  });
});
