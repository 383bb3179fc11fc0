import {
  calculateTargetNutrients,
  DIET_TAGS,
  listLocalDates,
  MEAL_SLOTS,
  multiplyNutrients,
  sumNutrients,
} from '@meal-logging/domain';
import {
  calculateEnergyShares,
  calculateMealBudget,
  createRecommendationRequest,
} from '@meal-logging/domain/recommendations';
import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { convertRowToEstimate, createFoodIndex } from '@meal-logging/foods';
import { loadMealTemplates } from '@meal-logging/foods/meals';
import { loadCatalog } from '@meal-logging/foods/node';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recommendMeals } from './recommend-meals.ts';

const catalog = await loadCatalog();
const foodsByName = new Map(catalog.map((food) => [food.food_name, food]));
const templates = await loadMealTemplates(catalog);
const dependencies = { templates, catalogIndex: createFoodIndex(catalog), chooseMeals: async () => [] };

const WEEK_DATES = listLocalDates('2026-06-04', '2026-06-10');
const TARGET_NUTRIENTS = calculateTargetNutrients(createTestGoal());
const REQUEST = {
  dailyTotals: [],
  remainingNutrients: multiplyNutrients(TARGET_NUTRIENTS, 0.6),
  remainingMealCount: 2,
  slot: 'lunch',
  dietTags: [],
  recentFoodNames: [],
  recentIdeaNames: [],
};
const FORBIDDEN_COMPONENTS = {
  vegetarian: /meat|pork|fish/,
  vegan: /meat|pork|fish|dairy|egg|honey/,
  pescatarian: /meat|pork/,
  no_pork: /pork/,
  dairy_free: /dairy/,
  gluten_free: /gluten/,
};

const getIdeas = (changes = {}) => recommendMeals(dependencies, { ...REQUEST, ...changes });
const getTemplate = (idea) => templates.find(({ name }) => name === idea.name);

describe('500 generated profiles', async () => {
  const commonFoods = catalog.filter((food) => food.commonness >= 3 && food.appearance);
  const goalArbitrary = fc
    .record({
      kcalTarget: fc.integer({ min: 1200, max: 4000 }),
      carbPct: fc.integer({ min: 10, max: 55 }),
      proteinPct: fc.integer({ min: 10, max: 35 }),
      mealsPerDay: fc.integer({ min: 1, max: 6 }),
      dietTags: fc.subarray([...DIET_TAGS]),
    })
    .map((goal) => createTestGoal({ ...goal, fatPct: 100 - goal.carbPct - goal.proteinPct }));
  const foodArbitrary = fc
    .constantFrom(...commonFoods)
    .map((row) => createTestFood(convertRowToEstimate(row)));
  const mealArbitrary = fc.record({
    localDate: fc.constantFrom(...WEEK_DATES),
    slot: fc.constantFrom(...MEAL_SLOTS),
    foods: fc.array(foodArbitrary, { minLength: 1, maxLength: 4 }),
  });
  const contextArbitrary = fc.record({
    goals: fc.tuple(goalArbitrary),
    meals: fc.array(mealArbitrary.map(createTestMeal), { maxLength: 28, size: 'max' }),
    slot: fc.constantFrom(...MEAL_SLOTS),
  });

  const results = [];
  for (const context of fc.sample(contextArbitrary, { numRuns: 500, seed: 1, unbiased: true })) {
    const request = createRecommendationRequest({
      ...context,
      today: WEEK_DATES.at(-1),
      recentIdeaNames: [],
    });
    results.push(...(await getIdeas(request)).map((idea) => ({ request, idea })));
  }

  it('returns three ideas each, and none breaks a diet tag', () => {
    const violations = results.filter(({ request, idea }) => {
      const components = idea.ingredients.flatMap(({ name }) => foodsByName.get(name).dietComponents).join();
      return request.dietTags.some((dietTag) => FORBIDDEN_COMPONENTS[dietTag]?.test(components));
    });
    expect(results).toHaveLength(1500);
    expect(violations).toEqual([]);
  });

  it('sizes at least 90% of ideas within 15% of the budget', async ({ annotate }) => {
    const fitCount = results.filter(
      ({ request, idea }) => Math.abs(idea.kcal / calculateMealBudget(request).kcal - 1) <= 0.15,
    ).length;
    await annotate(`${fitCount} of ${results.length} ideas are within 15% of the budget`);
    expect(fitCount / results.length).toBeGreaterThanOrEqual(0.9);
  });

  it("reports the sum of the ingredients' catalog nutrients", () => {
    for (const { idea } of results) {
      const expectedNutrients = sumNutrients(
        idea.ingredients.map(({ name, grams }) => convertRowToEstimate(foodsByName.get(name), grams)),
      );
      for (const [key, value] of Object.entries(expectedNutrients)) expect(idea[key]).toBe(Math.round(value));
    }
  });

  it('cites the remaining kcal in each reason, and never a negative amount', () => {
    for (const { request, idea } of results) {
      const remainingKcal = Math.round(request.remainingNutrients.kcal);
      expect(idea.reason).toContain(
        remainingKcal > 0 ? ` ${remainingKcal.toLocaleString('en-US')} kcal left` : 'met today’s target',
      );
      expect(idea.reason).not.toMatch(/-\d|NaN|undefined|null|\bover\b|exceed/);
    }
  });
});

it.each(MEAL_SLOTS)(
  'returns 15 different %s meals in five requests under the narrowest diet',
  async (slot) => {
    const ideas = [];
    for (let index = 0; index < 5; index++) {
      const recentIdeaNames = ideas.map(({ name }) => name);
      const remainingMealCount = slot === 'snack' ? 6 : 2;
      ideas.unshift(
        ...(await getIdeas({
          slot,
          remainingMealCount,
          recentIdeaNames,
          dietTags: ['vegan', 'gluten_free'],
        })),
      );
    }
    expect(new Set(ideas.map(({ name }) => name)).size).toBe(15);
    expect(ideas.filter((idea) => !getTemplate(idea).slots.includes(slot))).toEqual([]);
  },
);

it('still returns three ideas when every allowed meal was suggested', async () => {
  const recentIdeaNames = templates.map(({ name }) => name);
  expect(await getIdeas({ recentIdeaNames, dietTags: ['vegan'] })).toHaveLength(3);
});

it('avoids recently eaten main foods, under any of their names', async () => {
  const dietTags = ['low_carb', 'high_protein'];
  const listNames = (ideas) => ideas.map(({ name }) => name).join();
  expect(listNames(await getIdeas({ dietTags }))).toMatch(/salmon|chicken/i);
  expect(listNames(await getIdeas({ dietTags, recentFoodNames: ['grilled salmon', 'CHICKEN'] }))).not.toMatch(
    /salmon|chicken/i,
  );
});

it('prefers a cuisine that the user eats', async () => {
  const ideas = await getIdeas({ recentFoodNames: ['김치찌개', 'Tteokbokki', 'Japchae'] });
  expect(ideas.map((idea) => getTemplate(idea).category)).toContain('korean');
  expect(ideas.map(({ reason }) => reason).join()).toContain('Korean food');
});

it("makes up for the week's protein shortfall", async () => {
  const consumedNutrients = { kcal: 2000, carbsG: 290, proteinG: 40, fatG: 75 };
  const dailyTotals = WEEK_DATES.map((date) => ({
    date,
    consumedNutrients,
    targetNutrients: TARGET_NUTRIENTS,
  }));
  const ideas = await getIdeas({ dailyTotals });
  expect(sumNutrients(ideas).proteinG).toBeGreaterThan(sumNutrients(await getIdeas()).proteinG);
  expect(ideas[0].reason).toContain('this week’s protein');
});

it.each([[[]], [['vegetarian']]])('follows the macro tags together with %j', async (dietTags) => {
  const getShares = async (macroTag) =>
    calculateEnergyShares(sumNutrients(await getIdeas({ dietTags: [...dietTags, macroTag] })));
  expect((await getShares('low_carb')).carbsG).toBeLessThan(0.25);
  expect((await getShares('high_protein')).proteinG).toBeGreaterThan(0.3);
});

it('offers light meals in kind words when nothing remains', async () => {
  const ideas = await getIdeas({ remainingNutrients: multiplyNutrients(TARGET_NUTRIENTS, -0.2) });
  expect(Math.max(...ideas.map(({ kcal }) => kcal))).toBeLessThan(240);
  expect(ideas[0].reason).toContain('it’s fine to eat if you’re hungry');
});
