import { KCAL_PER_GRAM, type MacroKey } from '../nutrition/nutrients.ts';

/** Each macro's fraction of the energy. */
export type EnergyShares = Record<MacroKey, number>;

export function mapMacros(calculateValue: (key: MacroKey) => number): EnergyShares {
  return {
    carbsG: calculateValue('carbsG'),
    proteinG: calculateValue('proteinG'),
    fatG: calculateValue('fatG'),
  };
}

export function normalizeShares(getWeight: (key: MacroKey) => number): EnergyShares {
  const weights = mapMacros((key) => Math.max(getWeight(key), Number.EPSILON));
  return mapMacros((key) => weights[key] / (weights.carbsG + weights.proteinG + weights.fatG));
}

export function calculateEnergyShares(grams: Record<MacroKey, number>): EnergyShares {
  return normalizeShares((key) => grams[key] * KCAL_PER_GRAM[key]);
}
