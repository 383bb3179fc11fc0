import {
  calculateTargetNutrients,
  DEFAULT_MACRO_SPLIT,
  MACRO_KEYS,
  mapMacros,
  sumNutrients,
  type MacroKey,
} from '@meal-logging/domain';
import {
  calculateEnergyShares,
  normalizeShares,
  type EnergyShares,
  type RecommendationRequest,
} from '@meal-logging/domain/recommendations';

export interface MacroNeeds {
  desiredShares: EnergyShares;
  /** The macro that the week clearly lacks, if any. */
  lackingMacro: MacroKey | undefined;
}

export const LOW_CARB_SHARE = 0.2;
export const HIGH_PROTEIN_SHARE = 0.35;
/** This much of the default split is added to what remains, so that the last few grams do not set the shares. */
const SMOOTHING_NUTRIENTS = calculateTargetNutrients({ ...DEFAULT_MACRO_SPLIT, kcalTarget: 100 });
const MIN_SHORTFALL_DAY_COUNT = 3;
const MIN_REPORTED_SHORTFALL = 0.04;

/** Compares shares, not grams, because a partly logged day falls short in everything. */
function calculateWeeklyShortfalls({ dailyTotals }: RecommendationRequest): EnergyShares {
  const consumed = sumNutrients(dailyTotals.map((day) => day.consumedNutrients));
  const hasMacros = MACRO_KEYS.some((key) => consumed[key] > 0);
  if (!hasMacros || dailyTotals.length < MIN_SHORTFALL_DAY_COUNT) return mapMacros(() => 0);
  const consumedShares = calculateEnergyShares(consumed);
  const targetShares = calculateEnergyShares(sumNutrients(dailyTotals.map((day) => day.targetNutrients)));
  return mapMacros((key) => targetShares[key] - consumedShares[key]);
}

function applyMacroTags(shares: EnergyShares, { dietTags }: RecommendationRequest): EnergyShares {
  const proteinG = Math.max(shares.proteinG, dietTags.includes('high_protein') ? HIGH_PROTEIN_SHARE : 0);
  const carbsG = Math.min(
    ((1 - proteinG) * shares.carbsG) / (shares.carbsG + shares.fatG),
    dietTags.includes('low_carb') ? LOW_CARB_SHARE : 1,
  );
  return { carbsG, proteinG, fatG: 1 - carbsG - proteinG };
}

export function calculateMacroNeeds(request: RecommendationRequest): MacroNeeds {
  const remainingShares = calculateEnergyShares(
    mapMacros((key) => Math.max(request.remainingNutrients[key], 0) + SMOOTHING_NUTRIENTS[key]),
  );
  const shortfalls = calculateWeeklyShortfalls(request);
  const largestShortfall = Math.max(...Object.values(shortfalls), MIN_REPORTED_SHORTFALL);
  return {
    desiredShares: applyMacroTags(
      normalizeShares((key) => remainingShares[key] + shortfalls[key]),
      request,
    ),
    lackingMacro: MACRO_KEYS.find((key) => shortfalls[key] === largestShortfall),
  };
}
