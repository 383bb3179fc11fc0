import { MACRO_KEYS, type MacroKey } from '@meal-logging/domain';
import { calculateEnergyShares } from '@meal-logging/domain/recommendations';
import { CUISINE_NAMES } from './food-history.ts';
import { LOW_CARB_SHARE } from './macro-needs.ts';
import type { MealCriteria } from './rank-meals.ts';
import type { SizedMeal } from './size-meal.ts';

/** Returns the opening clause of a reason, or null if it would not be true of the meal. */
type Highlight = (meal: SizedMeal, criteria: MealCriteria) => string | null;

const MACRO_NAMES: Record<MacroKey, string> = { carbsG: 'carbs', proteinG: 'protein', fatG: 'fat' };
/** A meal counts as a source of a macro from this share of its energy. */
const MIN_SOURCE_SHARES: Record<MacroKey, number> = { carbsG: 0.5, proteinG: 0.2, fatG: 0.35 };
const LOW_FAT_SHARE = 0.25;

function formatAmount(value: number): string {
  return Math.round(value).toLocaleString('en-US');
}

function isMacroSource({ nutrients }: SizedMeal, key: MacroKey): boolean {
  return calculateEnergyShares(nutrients)[key] >= MIN_SOURCE_SHARES[key];
}

function describeProtein(
  { nutrients: { proteinG } }: SizedMeal,
  { remainingNutrients }: MealCriteria,
): string {
  return Math.round(remainingNutrients.proteinG) > Math.round(proteinG)
    ? `Covers ${formatAmount(proteinG)} of your remaining ${formatAmount(remainingNutrients.proteinG)} g of protein`
    : `Brings ${formatAmount(proteinG)} g of protein`;
}

/** The most personal first. */
const HIGHLIGHTS: Highlight[] = [
  (meal, { lackingMacro }) =>
    lackingMacro && isMacroSource(meal, lackingMacro)
      ? `Tops up this week’s ${MACRO_NAMES[lackingMacro]} by ${formatAmount(meal.nutrients[lackingMacro])} g`
      : null,
  ({ nutrients }, { dietTags }) =>
    dietTags.includes('low_carb') && calculateEnergyShares(nutrients).carbsG <= LOW_CARB_SHARE
      ? `Keeps carbs to ${formatAmount(nutrients.carbsG)} g`
      : null,
  ({ template: { category } }, { history }) =>
    history.getCuisineAffinity(category) > 0
      ? `Follows your taste for ${CUISINE_NAMES[category]} food`
      : null,
  (meal, criteria) => (isMacroSource(meal, 'proteinG') ? describeProtein(meal, criteria) : null),
  ({ nutrients }) =>
    calculateEnergyShares(nutrients).fatG <= LOW_FAT_SHARE
      ? `Keeps fat to ${formatAmount(nutrients.fatG)} g`
      : null,
  ({ nutrients }, { remainingNutrients }) =>
    MACRO_KEYS.every((key) => nutrients[key] <= remainingNutrients[key])
      ? 'Stays within your carb, protein and fat targets'
      : null,
  describeProtein,
];

/** For a meal that is larger than what remains. Each meal of a set has its own wording. */
function describeLightMeal(kcalText: string, remainingKcal: number, mealIndex: number): string {
  const status =
    remainingKcal > 0
      ? `You have ${formatAmount(remainingKcal)} kcal left today`
      : 'You’ve met today’s target';
  const endings = [
    `and it’s fine to eat if you’re hungry. This one is light, at ${kcalText} kcal`,
    `so here is something small and tasty, at ${kcalText} kcal`,
    `and there is always room for a light bite of ${kcalText} kcal`,
  ];
  return `${status}, ${endings[mealIndex % endings.length]}.`;
}

/** Returns a function that explains each meal of one set, with a highlight that it has not used yet if one is true. */
export function createReasonWriter(criteria: MealCriteria): (meal: SizedMeal, mealIndex: number) => string {
  const remainingKcal = Math.round(criteria.remainingNutrients.kcal);
  const usedHighlights = new Set<Highlight>();

  return (meal, mealIndex) => {
    const kcal = Math.round(meal.nutrients.kcal);
    if (criteria.budget.isLight && kcal > remainingKcal) {
      return describeLightMeal(formatAmount(kcal), remainingKcal, mealIndex);
    }
    const highlight =
      HIGHLIGHTS.find((candidate) => !usedHighlights.has(candidate) && candidate(meal, criteria)) ??
      describeProtein;
    usedHighlights.add(highlight);
    const fit = kcal < remainingKcal ? `uses ${formatAmount(kcal)} of` : 'comes close to';
    return `${highlight(meal, criteria)} and ${fit} the ${formatAmount(remainingKcal)} kcal left today.`;
  };
}
