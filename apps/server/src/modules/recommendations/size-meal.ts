import { sumNutrients, type FoodEstimate, type Nutrients } from '@meal-logging/domain';
import { convertRowToEstimate } from '@meal-logging/foods';
import type { MealPart, MealTemplate } from '@meal-logging/foods/meals';

export interface SizedMeal {
  template: MealTemplate;
  foods: FoodEstimate[];
  nutrients: Nutrients;
  /** 0 when the usual portion fits the budget. */
  sizeCost: number;
}

/** Multiples of the usual portion that still look like one person's plate. */
const PORTION_SCALES = [0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9, 0.95, 1, 1.05, 1.1, 1.2, 1.3, 1.4, 1.5, 1.6];
/** No single food grows past a large bowl of soup. */
const MAX_FOOD_GRAMS = 700;
/** Just under the budget, so that rounding seldom takes the day's last meal over the target. */
const BUDGET_FRACTION = 0.97;
/** Each of these deviations costs 1, and twice the deviation costs 4. */
const KCAL_TOLERANCE = 0.07;
const LOG_SCALE_TOLERANCE = Math.log(1.4);
const SIDE_COST = 0.15;

function scalePart({ grams, pieceGrams }: MealPart, scale: number): number {
  const stepGrams = pieceGrams ?? (grams >= 100 ? 10 : grams >= 20 ? 5 : 1);
  return Math.max(Math.round(Math.min(grams * scale, MAX_FOOD_GRAMS) / stepGrams), 1) * stepGrams;
}

function sumKcal(parts: readonly MealPart[], getGrams: (part: MealPart) => number): number {
  return parts.reduce(
    (total, part) => total + (getGrams(part) * part.food.nf_calories) / part.food.serving_weight_grams,
    0,
  );
}

/** Scales the portion within PORTION_SCALES and adds sides, so a large budget gets more dishes, not a heap of one. */
export function sizeMeal(template: MealTemplate, budgetKcal: number): SizedMeal {
  const { parts, sides } = template;
  let best = { scale: 1, sideCount: 0, sizeCost: Infinity };
  for (let sideCount = 0; sideCount <= sides.length; sideCount++) {
    const sidesKcal = sumKcal(sides.slice(0, sideCount), (side) => side.grams);
    for (const scale of PORTION_SCALES) {
      const kcal = sidesKcal + sumKcal(parts, (part) => scalePart(part, scale));
      const sizeCost =
        ((kcal / budgetKcal - BUDGET_FRACTION) / KCAL_TOLERANCE) ** 2 +
        (Math.log(scale) / LOG_SCALE_TOLERANCE) ** 2 +
        sideCount * SIDE_COST;
      if (sizeCost < best.sizeCost) best = { scale, sideCount, sizeCost };
    }
  }

  const foods = [
    ...parts.map((part) => ({
      ...convertRowToEstimate(part.food, scalePart(part, best.scale)),
      // A scaled amount is clearer in grams than as "7 tbsp".
      units: part.pieceGrams ? part.food.units : [],
    })),
    ...sides.slice(0, best.sideCount).map((side) => convertRowToEstimate(side.food, side.grams)),
  ];
  return { template, foods, nutrients: sumNutrients(foods), sizeCost: best.sizeCost };
}
