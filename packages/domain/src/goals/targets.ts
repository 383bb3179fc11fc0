import { clampValue } from '../math/clamp-value.ts';
import { KCAL_PER_GRAM, type Nutrients } from '../nutrition/nutrients.ts';
import { MAX_KCAL_TARGET, MIN_KCAL_TARGET, type Goal, type MacroSplit } from './goal.ts';

export type BodyMeasurements = Pick<Goal, 'birthYear' | 'heightCm' | 'weightKg'>;
export type Profile = BodyMeasurements & Pick<Goal, 'sex' | 'activity' | 'goal'>;

const MIFFLIN_ST_JEOR_CONSTANTS = { male: 5, female: -161, other: -78 };
const ACTIVITY_FACTORS = { low: 1.2, moderate: 1.55, high: 1.725 };
const GOAL_KCAL_OFFSETS = { lose: -400, maintain: 0, gain: 300 };

export function calculateKcalTarget(profile: Profile, currentYear: number): number {
  const age = currentYear - profile.birthYear;
  const basalKcal =
    10 * profile.weightKg + 6.25 * profile.heightCm - 5 * age + MIFFLIN_ST_JEOR_CONSTANTS[profile.sex];
  const kcal = basalKcal * ACTIVITY_FACTORS[profile.activity] + GOAL_KCAL_OFFSETS[profile.goal];
  return Math.round(clampValue(kcal, MIN_KCAL_TARGET, MAX_KCAL_TARGET));
}

export function calculateTargetNutrients(goal: MacroSplit & Pick<Goal, 'kcalTarget'>): Nutrients {
  const kcalPerPercent = goal.kcalTarget / 100;
  return {
    kcal: goal.kcalTarget,
    carbsG: (kcalPerPercent * goal.carbPct) / KCAL_PER_GRAM.carbsG,
    proteinG: (kcalPerPercent * goal.proteinPct) / KCAL_PER_GRAM.proteinG,
    fatG: (kcalPerPercent * goal.fatPct) / KCAL_PER_GRAM.fatG,
  };
}

/** Compares `kcal` as it is displayed, so that "2,000 of 2,000" is never labelled as over. */
export function isOverTarget(kcal: number, kcalTarget: number): boolean {
  return Math.round(kcal) > kcalTarget;
}

/** Returns the reason that the `lose` goal is not offered, or null when it is. */
export function findWeightLossRestriction(
  { birthYear, heightCm, weightKg }: BodyMeasurements,
  currentYear: number,
): 'age' | 'bmi' | null {
  if (currentYear - birthYear < 18) return 'age';
  return weightKg / (heightCm / 100) ** 2 < 18.5 ? 'bmi' : null;
}
