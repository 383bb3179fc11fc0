import type { FoodPortion } from './food-item.ts';
import type { PortionUnit } from './food-schemas.ts';

export const GRAM_UNIT: PortionUnit = { name: 'g', grams: 1 };
export const OUNCE_UNIT: PortionUnit = { name: 'oz', grams: 28.349523125 };
/** The density of water, used for a food that has no `ml` unit of its own. */
const DEFAULT_MILLILITER_UNIT: PortionUnit = { name: 'ml', grams: 1 };

const MAX_HOUSEHOLD_COUNT = 12;

const STANDARD_UNITS = [GRAM_UNIT, OUNCE_UNIT, DEFAULT_MILLILITER_UNIT];

export function isStandardUnit(unit: PortionUnit): boolean {
  return STANDARD_UNITS.some(({ name }) => name === unit.name);
}

/** Returns grams, ounces and millilitres, followed by the household units. */
export function listPortionUnits(units: readonly PortionUnit[]): PortionUnit[] {
  return [
    ...STANDARD_UNITS.map(
      (standardUnit) => units.find(({ name }) => name === standardUnit.name) ?? standardUnit,
    ),
    ...units.filter((unit) => !isStandardUnit(unit)),
  ];
}

/** Expresses the weight in the coarsest steps of a household unit that come within 10% of it, or returns null. */
export function findHouseholdMeasure({
  grams,
  units = [],
}: Pick<FoodPortion, 'grams' | 'units'>): { count: number; unit: PortionUnit } | null {
  if (grams === null) return null;
  for (const step of [1, 0.5, 0.25]) {
    for (const unit of units) {
      const count = Math.round(grams / unit.grams / step) * step;
      const isClose = Math.abs(count * unit.grams - grams) <= grams * 0.1;
      if (isClose && count <= MAX_HOUSEHOLD_COUNT && !isStandardUnit(unit)) return { count, unit };
    }
  }
  return null;
}
