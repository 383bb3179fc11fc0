import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { expect, it } from 'vitest';
import { calculateMealBudget, createRecommendationRequest, recommendationRequestSchema } from './index.ts';

const CONTEXT = {
  today: '2026-06-10',
  clockTime: '12:00',
  meals: [],
  goals: [createTestGoal()],
  recentIdeaNames: [],
};

it.each([
  { clockTime: '08:00', mealsPerDay: 3, loggedSlots: [], expectedSlot: 'breakfast', expectedKcal: 667 },
  {
    clockTime: '08:30',
    mealsPerDay: 3,
    loggedSlots: ['breakfast'],
    expectedSlot: 'lunch',
    expectedKcal: 750,
  },
  {
    clockTime: '16:00',
    mealsPerDay: 3,
    loggedSlots: ['breakfast', 'lunch'],
    expectedSlot: 'dinner',
    expectedKcal: 1000,
  },
  {
    clockTime: '16:00',
    mealsPerDay: 4,
    loggedSlots: ['breakfast', 'lunch'],
    expectedSlot: 'snack',
    expectedKcal: 286,
  },
  {
    clockTime: '18:00',
    mealsPerDay: 4,
    loggedSlots: ['breakfast', 'lunch'],
    expectedSlot: 'dinner',
    expectedKcal: 714,
  },
  { clockTime: '19:00', mealsPerDay: 3, loggedSlots: [], expectedSlot: 'dinner', expectedKcal: 667 },
  { clockTime: '12:00', mealsPerDay: 2, loggedSlots: [], expectedSlot: 'lunch', expectedKcal: 1000 },
  { clockTime: '19:00', mealsPerDay: 1, loggedSlots: [], expectedSlot: 'dinner', expectedKcal: 1400 },
  {
    clockTime: '21:00',
    mealsPerDay: 3,
    loggedSlots: ['breakfast', 'lunch', 'dinner'],
    expectedSlot: 'snack',
    expectedKcal: 500,
  },
  {
    clockTime: '19:00',
    mealsPerDay: 3,
    loggedSlots: Array(5).fill('lunch'),
    expectedSlot: 'dinner',
    expectedKcal: 200,
  },
])(
  'budgets $expectedKcal kcal for $expectedSlot at $clockTime with mealsPerDay $mealsPerDay',
  ({ clockTime, mealsPerDay, loggedSlots, expectedSlot, expectedKcal }) => {
    const request = createRecommendationRequest({
      ...CONTEXT,
      clockTime,
      goals: [createTestGoal({ mealsPerDay })],
      meals: loggedSlots.map((slot) => createTestMeal({ slot, foods: [createTestFood({ kcal: 500 })] })),
    });
    expect(recommendationRequestSchema.validateSync(request, { strict: true }).slot).toBe(expectedSlot);
    expect(Math.round(calculateMealBudget(request).kcal)).toBe(expectedKcal);
  },
);

it('counts a chosen slot that is already logged as a further meal', () => {
  const meals = [createTestMeal({ slot: 'breakfast' }), createTestMeal({ slot: 'lunch' })];
  expect(createRecommendationRequest({ ...CONTEXT, meals, slot: 'lunch' }).remainingMealCount).toBe(2);
});

it("sends each logged day with that day's target, and the foods of the last two days", () => {
  const request = createRecommendationRequest({
    ...CONTEXT,
    goals: [
      createTestGoal({ kcalTarget: 2200 }),
      createTestGoal({ effectiveDate: '2026-06-10', kcalTarget: 1800, dietTags: ['vegan'] }),
    ],
    meals: [
      ['2026-06-07', 'Pho'],
      ['2026-06-08', 'Dal'],
      ['2026-06-10', 'Tofu'],
      ['2026-06-10', 'Tofu'],
    ].map(([localDate, name]) => createTestMeal({ localDate, foods: [createTestFood({ name })] })),
  });
  expect(request).toMatchObject({
    dailyTotals: [
      { date: '2026-06-07', consumedNutrients: { kcal: 130 }, targetNutrients: { kcal: 2200 } },
      { date: '2026-06-08' },
      { date: '2026-06-10', consumedNutrients: { kcal: 260 }, targetNutrients: { kcal: 1800 } },
    ],
    remainingNutrients: { kcal: 1540, proteinG: 84 },
    dietTags: ['vegan'],
    recentFoodNames: ['Tofu', 'Dal'],
  });
});
