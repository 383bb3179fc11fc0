import type { Goal } from '../goals/goal.ts';
import { calculateKcalTarget, findWeightLossRestriction } from '../goals/targets.ts';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../time/local-date.ts';
import type { WeightTrendPoint } from './weight-trend.ts';

export const MAX_SUGGESTION_AGE_DAYS = 30;
const MIN_WEIGHT_CHANGE_KG = 1;
const MIN_KCAL_CHANGE = 10;

export interface GoalSuggestion {
  /** The record to store if the user accepts. It applies from today. */
  suggestedGoal: Goal;
  /** The reason that `suggestedGoal` maintains weight where the current goal loses it. */
  restriction: ReturnType<typeof findWeightLossRestriction>;
}

interface GoalSuggestionInput {
  currentGoal: Goal;
  latestPoint: WeightTrendPoint;
  /** The `suggestedGoal` that the user last declined. */
  declinedGoal: Goal | null;
  today: LocalDate;
}

/** The entry must agree with the trend, which lags and would otherwise contradict a weight just typed into Goals. */
function hasWeightChanged({ trendKg, weightKg }: WeightTrendPoint, referenceKg: number): boolean {
  return (
    Math.min(trendKg, weightKg) >= referenceKg + MIN_WEIGHT_CHANGE_KG ||
    Math.max(trendKg, weightKg) <= referenceKg - MIN_WEIGHT_CHANGE_KG
  );
}

/** Recomputes the goal at the trend weight. Null when the difference is too small to ask the user about. */
export function suggestGoal(input: GoalSuggestionInput): GoalSuggestion | null {
  const { currentGoal, latestPoint, declinedGoal, today } = input;
  const { localDate, weightKg, trendKg } = latestPoint;
  if (localDate < currentGoal.effectiveDate) return null;
  if (countDaysBetween(localDate, today) > MAX_SUGGESTION_AGE_DAYS) return null;

  const currentYear = parseLocalDate(today).getFullYear();
  // The lower weight decides, so the trend's lag never prolongs a deficit below the BMI limit.
  const restriction =
    currentGoal.goal === 'lose'
      ? findWeightLossRestriction({ ...currentGoal, weightKg: Math.min(weightKg, trendKg) }, currentYear)
      : null;
  const profile: Goal = {
    ...currentGoal,
    weightKg: trendKg,
    goal: restriction ? 'maintain' : currentGoal.goal,
  };
  const kcalTarget = calculateKcalTarget(profile, currentYear);

  const isSignificant =
    hasWeightChanged(latestPoint, currentGoal.weightKg) &&
    Math.abs(kcalTarget - currentGoal.kcalTarget) >= MIN_KCAL_CHANGE;
  const isDeclined =
    declinedGoal?.goal === profile.goal &&
    declinedGoal.effectiveDate >= currentGoal.effectiveDate &&
    !hasWeightChanged(latestPoint, declinedGoal.weightKg);
  if (isDeclined || !(restriction || isSignificant)) return null;
  return { suggestedGoal: { ...profile, kcalTarget, effectiveDate: today }, restriction };
}
