import { mapNutrients } from '@meal-logging/domain';
import {
  calculateMealBudget,
  RECOMMENDATION_COUNT,
  type Recommendation,
  type RecommendationRequest,
} from '@meal-logging/domain/recommendations';
import type { CatalogFood, FoodIndex } from '@meal-logging/foods';
import type { MealTemplate } from '@meal-logging/foods/meals';
import { createFoodHistory } from './food-history.ts';
import { calculateMacroNeeds } from './macro-needs.ts';
import { rankMeals, type MealCriteria } from './rank-meals.ts';
import { createReasonWriter } from './reasons.ts';
import type { SizedMeal } from './size-meal.ts';

/** Returns the candidates to put first. The ranking supplies the rest. */
export type MealChooser = (candidates: SizedMeal[], criteria: MealCriteria) => Promise<SizedMeal[]>;

interface RecommendationDependencies {
  templates: readonly MealTemplate[];
  catalogIndex: FoodIndex<CatalogFood>;
  chooseMeals: MealChooser;
}

const CANDIDATE_COUNT = 10;

export async function recommendMeals(
  { templates, catalogIndex, chooseMeals }: RecommendationDependencies,
  request: RecommendationRequest,
): Promise<Recommendation[]> {
  const criteria: MealCriteria = {
    ...request,
    ...calculateMacroNeeds(request),
    budget: calculateMealBudget(request),
    history: createFoodHistory(request.recentFoodNames, catalogIndex),
  };
  const candidates = rankMeals(templates, criteria, CANDIDATE_COUNT);
  const meals = [...new Set([...(await chooseMeals(candidates, criteria)), ...candidates])];

  const writeReason = createReasonWriter(criteria);
  return meals.slice(0, RECOMMENDATION_COUNT).map((meal, index) => ({
    name: meal.template.name,
    kind: meal.template.kind,
    ...mapNutrients((key) => Math.round(meal.nutrients[key])),
    reason: writeReason(meal, index),
    ingredients: meal.foods.map(({ name, grams, units }) => ({ name, grams, units })),
  }));
}
