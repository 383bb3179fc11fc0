import type { TFunction } from 'i18next';

const LISTED_NAME_COUNT = 2;

/** Formats `Scrambled eggs, Sausage +2`. */
export function summarizeFoodNames(foods: readonly { name: string }[], t: TFunction): string {
  const names = foods
    .slice(0, LISTED_NAME_COUNT)
    .map((food) => food.name)
    .join(', ');
  const remainingCount = foods.length - LISTED_NAME_COUNT;
  return remainingCount > 0 ? t('meals.moreFoods', { names, remainingCount }) : names;
}
