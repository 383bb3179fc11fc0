import { multiplyNutrients, type Nutrients, type PortionUnit } from '@meal-logging/domain';
import type { FoodRow } from '../food-row.ts';

const MILLILITERS_BY_UNIT: Record<string, number> = { cup: 236.6, 'fl oz': 29.57, tbsp: 14.79, tsp: 4.93 };
/** Within this distance of 1 g/ml, the default density is as accurate as a household measure. */
const DENSITY_TOLERANCE = 0.06;

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function addDensityUnit(units: PortionUnit[]): PortionUnit[] {
  if (units.some(({ name }) => name === 'ml')) return units;
  const [density = 1] = units.flatMap(({ name, grams }) => {
    const milliliters = MILLILITERS_BY_UNIT[name];
    return milliliters ? [grams / milliliters] : [];
  });
  return Math.abs(density - 1) > DENSITY_TOLERANCE ? [...units, { name: 'ml', grams: density }] : units;
}

/** Returns the columns that describe a serving. An `ml` unit is derived from the first measure of volume. */
export function createServingColumns(
  nutrientsPer100Grams: Nutrients,
  servingGrams: number,
  units: PortionUnit[],
): Omit<FoodRow, 'food_name' | 'source' | 'aliases' | 'commonness'> {
  const { kcal, carbsG, proteinG, fatG } = multiplyNutrients(nutrientsPer100Grams, servingGrams / 100);
  return {
    serving_weight_grams: servingGrams,
    nf_calories: roundToHundredths(kcal),
    nf_total_carbohydrate: roundToHundredths(carbsG),
    nf_protein: roundToHundredths(proteinG),
    nf_total_fat: roundToHundredths(fatG),
    units: addDensityUnit(units).map(({ name, grams }) => ({ name, grams: roundToHundredths(grams) })),
  };
}
