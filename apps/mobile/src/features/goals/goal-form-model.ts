import {
  calculateKcalTarget,
  createBirthYearSchema,
  findWeightLossRestriction,
  goalSchema,
  parseLocalDate,
  type Goal,
} from '@meal-logging/domain';
import { object, type AnyObject } from 'yup';

export function createGoalFormSchema(currentYear: number): typeof goalSchema {
  return goalSchema.shape({ birthYear: createBirthYearSchema(currentYear) });
}

function hasValidFields<Key extends keyof Goal>(
  values: Partial<Goal>,
  keys: Key[],
  currentYear: number,
): values is Pick<Goal, Key> {
  const fields: AnyObject = createGoalFormSchema(currentYear).fields;
  return object(Object.fromEntries(keys.map((key) => [key, fields[key]]))).isValidSync(values);
}

/** Null until every field that the formula needs is valid. */
export function suggestKcalTarget(values: Partial<Goal>, currentYear: number): number | null {
  return hasValidFields(values, ['sex', 'birthYear', 'heightCm', 'weightKg', 'activity', 'goal'], currentYear)
    ? calculateKcalTarget(values, currentYear)
    : null;
}

export function findRestriction(
  values: Partial<Goal>,
  currentYear: number,
): ReturnType<typeof findWeightLossRestriction> {
  return hasValidFields(values, ['birthYear', 'heightCm', 'weightKg'], currentYear)
    ? findWeightLossRestriction(values, currentYear)
    : null;
}

/**
 * Returns the values that the form shows and saves. They are derived, not written back, so a half-typed weight
 * does not erase the `lose` choice.
 */
export function resolveGoalValues(values: Goal, isTargetCustom: boolean, currentYear: number): Goal {
  const goal = values.goal === 'lose' && findRestriction(values, currentYear) ? 'maintain' : values.goal;
  const kcalTarget = isTargetCustom
    ? values.kcalTarget
    : (suggestKcalTarget({ ...values, goal }, currentYear) ?? NaN);
  return { ...values, goal, kcalTarget };
}

export function hasCustomTarget(goal: Goal): boolean {
  return goal.kcalTarget !== calculateKcalTarget(goal, parseLocalDate(goal.effectiveDate).getFullYear());
}
