import {
  pickNutrients,
  renameFoodItem,
  replaceFoodItem,
  setFoodAmount,
  type FoodItem,
} from '@meal-logging/domain';

/** Replaces `food` with a search result and keeps its marker. An amount typed with the search wins. */
export function replaceWithSearchResult(food: FoodItem, result: FoodItem, eatenFraction: number): FoodItem {
  const { name, grams, units, servings, baseline } = result;
  if (grams === null) {
    const portion = { ...pickNutrients(result), grams, units, servings, baseline, kcalOverride: null };
    return { ...renameFoodItem(food, name), ...portion };
  }
  const replacedFood = replaceFoodItem(food, { ...result, grams }, eatenFraction);
  return result.editedFields.includes('grams') ? setFoodAmount(replacedFood, grams) : replacedFood;
}
