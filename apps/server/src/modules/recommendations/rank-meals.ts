import { MACRO_KEYS, type MealSlot } from '@meal-logging/domain';
import {
  calculateEnergyShares,
  RECOMMENDATION_COUNT,
  type MealBudget,
  type RecommendationRequest,
} from '@meal-logging/domain/recommendations';
import { restrictToDiet, type MealTemplate } from '@meal-logging/foods/meals';
import { CUISINE_NAMES, type FoodHistory } from './food-history.ts';
import { HIGH_PROTEIN_SHARE, LOW_CARB_SHARE, type MacroNeeds } from './macro-needs.ts';
import { sizeMeal, type SizedMeal } from './size-meal.ts';

export interface MealCriteria extends RecommendationRequest, MacroNeeds {
  budget: MealBudget;
  history: FoodHistory;
}

/** On the scale of `sizeCost`, where a kcal error of 7% costs 1, and one of 14% costs 4. */
const COSTS = {
  /** For the whole energy in the wrong macros. */
  macroMismatch: 6,
  /** The same, added for carbs over LOW_CARB_SHARE or protein under HIGH_PROTEIN_SHARE with those tags. */
  macroTagMismatch: 15,
  lunchDinnerSwap: 1.5,
  otherSlot: 6,
  repeatedMainFood: 50,
  repeatedAccompaniment: 0.4,
  latestIdea: 100,
  olderIdea: 3,
  familiarCuisine: -2,
  /** For each level of the main food's commonness, so that well-known dishes break ties. */
  commonness: -0.15,
  sameKind: 1.2,
  sameCuisine: 0.7,
  sharedFood: 0.8,
};
/** Older ideas may return once a narrow diet has nothing new that fits. */
const LATEST_IDEA_COUNT = 4 * RECOMMENDATION_COUNT;

function calculateMacroCost({ nutrients }: SizedMeal, { desiredShares, dietTags }: MealCriteria): number {
  const shares = calculateEnergyShares(nutrients);
  const mismatch = MACRO_KEYS.reduce(
    (total, key) => total + Math.max(shares[key] - desiredShares[key], 0),
    0,
  );
  const tagMismatch =
    (dietTags.includes('low_carb') ? Math.max(shares.carbsG - LOW_CARB_SHARE, 0) : 0) +
    (dietTags.includes('high_protein') ? Math.max(HIGH_PROTEIN_SHARE - shares.proteinG, 0) : 0);
  return mismatch * COSTS.macroMismatch + tagMismatch * COSTS.macroTagMismatch;
}

function calculateSlotCost({ slots }: MealTemplate, requestedSlot: MealSlot): number {
  if (slots.includes(requestedSlot)) return 0;
  const isLunchOrDinner = (slot: MealSlot): boolean => slot === 'lunch' || slot === 'dinner';
  return isLunchOrDinner(requestedSlot) && slots.some(isLunchOrDinner)
    ? COSTS.lunchDinnerSwap
    : COSTS.otherSlot;
}

function calculateRepetitionCost(template: MealTemplate, { history, recentIdeaNames }: MealCriteria): number {
  const ideaIndex = recentIdeaNames.indexOf(template.name);
  const ideaCost = ideaIndex < LATEST_IDEA_COUNT ? COSTS.latestIdea : COSTS.olderIdea;
  const foodCost = history.hasMainFood(template)
    ? COSTS.repeatedMainFood
    : template.parts.filter(({ food }) => history.hasFood(food)).length * COSTS.repeatedAccompaniment;
  return foodCost + (ideaIndex === -1 ? 0 : ideaCost);
}

function calculateCost(meal: SizedMeal, criteria: MealCriteria): number {
  const { template } = meal;
  return (
    meal.sizeCost +
    calculateMacroCost(meal, criteria) +
    calculateSlotCost(template, criteria.slot) +
    calculateRepetitionCost(template, criteria) +
    criteria.history.getCuisineAffinity(template.category) * COSTS.familiarCuisine +
    (template.parts[0]?.food.commonness ?? 0) * COSTS.commonness
  );
}

function calculateSimilarityCost(left: MealTemplate, right: MealTemplate): number {
  const sharedParts = left.parts.filter((part) => right.parts.some(({ food }) => food === part.food));
  return (
    (left.kind === right.kind ? COSTS.sameKind : 0) +
    (left.category === right.category && left.category in CUISINE_NAMES ? COSTS.sameCuisine : 0) +
    sharedParts.length * COSTS.sharedFood
  );
}

/** Returns the best `limit` meals. Each pays for resembling those before it, so every prefix is varied. */
export function rankMeals(
  templates: readonly MealTemplate[],
  criteria: MealCriteria,
  limit: number,
): SizedMeal[] {
  const candidates = restrictToDiet(templates, criteria.dietTags).map((template) => {
    const sides = template.sides.filter(({ food }) => !criteria.history.hasFood(food));
    const meal = sizeMeal({ ...template, sides }, criteria.budget.kcal);
    return { meal, cost: calculateCost(meal, criteria) };
  });

  const rankedMeals: SizedMeal[] = [];
  while (rankedMeals.length < limit) {
    const best = candidates.sort((left, right) => left.cost - right.cost).shift();
    if (!best) break;
    rankedMeals.push(best.meal);
    for (const candidate of candidates) {
      candidate.cost += calculateSimilarityCost(candidate.meal.template, best.meal.template);
    }
  }
  return rankedMeals;
}
