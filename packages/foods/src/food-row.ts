import type { FoodEstimate, PortionUnit } from '@meal-logging/domain';

export const DIET_COMPONENTS = ['meat', 'pork', 'fish', 'dairy', 'egg', 'honey', 'gluten'] as const;
export type DietComponent = (typeof DIET_COMPONENTS)[number];

/** A row of the nutrition table. The `nf_` values are for `serving_weight_grams`. */
export interface FoodRow {
  food_name: string;
  serving_weight_grams: number;
  nf_calories: number;
  nf_total_carbohydrate: number;
  nf_protein: number;
  nf_total_fat: number;
  source: 'catalog' | 'usda';
  aliases: string[];
  units: PortionUnit[];
  /** 1 (rare) to 5 (a staple) for catalog rows; 0 for USDA rows. */
  commonness: number;
}

/** A catalog row with the properties that the embedded model and the meal ideas need. */
export interface CatalogFood extends FoodRow {
  kind: 'item' | 'dish' | 'drink';
  /** The name of the catalog file: a cuisine or a food group. */
  category: string;
  /** A short description of how the food looks in a photo. Null for an ingredient that is never served alone. */
  appearance: string | null;
  dietComponents: DietComponent[];
  /** The recipe for one serving, as catalog names. Empty when the entry points to a USDA row. */
  ingredients: { name: string; grams: number }[];
  /** Catalog names of foods that usually accompany this one. */
  servedWith: string[];
}

export function convertRowToEstimate(row: FoodRow, grams: number = row.serving_weight_grams): FoodEstimate {
  const servings = grams / row.serving_weight_grams;
  return {
    name: row.food_name,
    grams,
    kcal: row.nf_calories * servings,
    carbsG: row.nf_total_carbohydrate * servings,
    proteinG: row.nf_protein * servings,
    fatG: row.nf_total_fat * servings,
    units: row.units,
  };
}
