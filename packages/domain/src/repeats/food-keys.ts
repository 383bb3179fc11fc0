import { getFoodAmount } from '../meals/food-item.ts';
import type { FoodItem } from '../meals/food-schemas.ts';

/** Equal for names that differ only in letter case or spacing. */
export function getNameKey({ name }: { name: string }): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Equal for a food and its copies in other meals, until one of them is edited. */
export function getPortionKey(food: FoodItem): string {
  return `${getNameKey(food)}\t${getFoodAmount(food)}\t${food.kcal}`;
}

/** Combines the keys of `foods` in any order. */
export function getFoodListKey(foods: readonly FoodItem[], getKey: (food: FoodItem) => string): string {
  return foods.map(getKey).sort().join('\n');
}

/** Returns the `foods` whose portion is not among `excludedFoods`. */
export function excludePortions(foods: readonly FoodItem[], excludedFoods: readonly FoodItem[]): FoodItem[] {
  const excludedKeys = new Set(excludedFoods.map(getPortionKey));
  return foods.filter((food) => !excludedKeys.has(getPortionKey(food)));
}
