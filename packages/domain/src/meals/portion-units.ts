import type { FoodPortion } from './food-item.ts';
import type { PortionUnit } from './food-schemas.ts';

export const GRAM_UNIT: PortionUnit = { name: 'g', grams: 1 };
export const OUNCE_UNIT: PortionUnit = { name: 'oz', grams: 28.349523125 };
/** The density of water, used for a food that has no `ml` unit of its own. */
const DEFAULT_MILLILITER_UNIT: PortionUnit = { name: 'ml', grams: 1 };

const MAX_USUAL_UNIT_COUNT = 30;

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

interface HouseholdMeasure {
  count: number;
  unit: PortionUnit;
}

/** Returns the roundest count within 13% of `exactCount`: quarters below 2, halves below 4, otherwise whole. */
function roundCount(exactCount: number): number | undefined {
  return [1, 0.5, 0.25]
    .filter((step) => step === 1 || exactCount < step * 8)
    .map((step) => Math.round(exactCount / step) * step)
    .find((count) => Math.abs(count - exactCount) <= exactCount * 0.13);
}

/** Expresses the weight in the food's usual unit, unless one or two of another unit fit better. */
export function findHouseholdMeasure({
  grams,
  units = [],
}: Pick<FoodPortion, 'grams' | 'units'>): HouseholdMeasure | null {
  if (grams === null) return null;
  const measures = units
    .filter((unit) => !isStandardUnit(unit))
    .flatMap((unit, index) => {
      const count = roundCount(grams / unit.grams);
      return count !== undefined && count <= (index === 0 ? MAX_USUAL_UNIT_COUNT : 2)
        ? [{ count, unit }]
        : [];
    });
  return (
    measures.find(({ count, unit }) => count * unit.grams === grams && Number.isInteger(count)) ??
    measures[0] ??
    null
  );
}
