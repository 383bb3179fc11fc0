import type { RecordDataByType } from '@meal-logging/domain';
import { getNameKey } from '@meal-logging/domain/repeats';
import type { FoodRow } from '@meal-logging/foods';
import type { RecordRepository } from '../../database/record-repository';

export type CustomFood = RecordDataByType['customFood'];

/** A row of the nutrition table, or one of the user's own foods. */
export interface SearchRow extends FoodRow {
  customFood?: CustomFood;
}

/** The index needs a weight for every row. Portions of a food without one never use this value. */
const NOMINAL_SERVING_GRAMS = 100;

export function convertCustomFoodToRow(customFood: CustomFood): SearchRow {
  return {
    customFood,
    food_name: customFood.name,
    serving_weight_grams: customFood.grams ?? NOMINAL_SERVING_GRAMS,
    nf_calories: customFood.kcal,
    nf_total_carbohydrate: customFood.carbsG,
    nf_protein: customFood.proteinG,
    nf_total_fat: customFood.fatG,
    source: 'catalog',
    aliases: [],
    units: customFood.units,
    commonness: 5,
  };
}

/** Two barcodes are two products, whatever their names. A quick-add never replaces a food that has a weight. */
function isSameFood(first: CustomFood, second: CustomFood): boolean {
  return first.barcode && second.barcode
    ? first.barcode === second.barcode
    : getNameKey(first) === getNameKey(second) && (first.grams === null) === (second.grams === null);
}

/** Updates the earlier entries of `food`, of which two offline devices can each have made one, or inserts it. */
export async function saveCustomFood(records: RecordRepository, food: CustomFood): Promise<void> {
  const updatedFoods = (await records.list('customFood'))
    .filter((storedFood) => isSameFood(storedFood, food))
    .map(({ id, barcode }) => ({ ...food, id, barcode: barcode ?? food.barcode }));
  await records.putAll('customFood', updatedFoods.length > 0 ? updatedFoods : [food]);
}
