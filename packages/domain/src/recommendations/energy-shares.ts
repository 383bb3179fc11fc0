import { KCAL_PER_GRAM, mapMacros, type MacroKey, type MacroValues } from '../nutrition/nutrients.ts';

/** Each macro's fraction of the energy. */
export type EnergyShares = MacroValues;

export function normalizeShares(getWeight: (key: MacroKey) => number): EnergyShares {
  const weights = mapMacros((key) => Math.max(getWeight(key), Number.EPSILON));
  return mapMacros((key) => weights[key] / (weights.carbsG + weights.proteinG + weights.fatG));
}

export function calculateEnergyShares(grams: MacroValues): EnergyShares {
  return normalizeShares((key) => grams[key] * KCAL_PER_GRAM[key]);
}
