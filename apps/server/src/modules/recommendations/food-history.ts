import { normalizeSearchText, type CatalogFood, type FoodIndex } from '@meal-logging/foods';
import type { MealTemplate } from '@meal-logging/foods/meals';

/** The categories that are cuisines, with the names that users see. */
export const CUISINE_NAMES: Partial<Record<string, string>> = {
  african: 'African',
  american: 'American',
  british: 'British',
  caribbean: 'Caribbean',
  chinese: 'Chinese',
  european: 'European',
  italian: 'Italian',
  japanese: 'Japanese',
  korean: 'Korean',
  'latin-american': 'Latin American',
  'middle-eastern': 'Middle Eastern',
  'south-asian': 'South Asian',
  'southeast-asian': 'Southeast Asian',
};

/** A search costs far more than a lookup, so older foods match by exact name or alias only. */
const MAX_SEARCHED_NAME_COUNT = 40;

/** What the user ate in the last two days. */
export interface FoodHistory {
  hasFood(food: CatalogFood): boolean;
  /** True if the meal is built around something that was eaten, as "Salmon teriyaki with rice" is after salmon. */
  hasMainFood(template: MealTemplate): boolean;
  /** From 0, for a cuisine that was not eaten, toward 1. */
  getCuisineAffinity(category: string): number;
}

/** The surrounding spaces make `includes` match whole words only. */
function formatPhrase(name: string): string {
  return ` ${normalizeSearchText(name)} `;
}

export function createFoodHistory(
  foodNames: readonly string[],
  catalogIndex: FoodIndex<CatalogFood>,
): FoodHistory {
  const foods = foodNames.flatMap(
    (name, index) =>
      catalogIndex.findByName(name) ??
      (index < MAX_SEARCHED_NAME_COUNT ? catalogIndex.findBestMatch(name) : null) ??
      [],
  );
  const phrases = [...new Set([...foodNames, ...foods.map((food) => food.food_name)].map(formatPhrase))];
  const cuisines = foods.map((food) => food.category).filter((category) => category in CUISINE_NAMES);

  return {
    hasFood: (food) => foods.includes(food),
    hasMainFood({ name, parts: [mainPart] }) {
      const [headline = ''] = name.split(' with ');
      const headlinePhrase = formatPhrase(headline);
      return (
        foods.some((food) => food === mainPart?.food) ||
        phrases.some((phrase) => headlinePhrase.includes(phrase) || phrase.includes(headlinePhrase))
      );
    },
    getCuisineAffinity: (category) =>
      cuisines.filter((cuisine) => cuisine === category).length / (cuisines.length + 1),
  };
}
