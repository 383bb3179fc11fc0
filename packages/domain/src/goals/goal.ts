import { array, number, object, string, type InferType, type NumberSchema } from 'yup';
import { localDateSchema, type LocalDate } from '../time/local-date.ts';

export const SEXES = ['female', 'male', 'other'] as const;
export const ACTIVITY_LEVELS = ['low', 'moderate', 'high'] as const;
export const WEIGHT_GOALS = ['lose', 'maintain', 'gain'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const DIET_TAGS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'no_pork',
  'dairy_free',
  'gluten_free',
  'low_carb',
  'high_protein',
] as const;
export type DietTag = (typeof DIET_TAGS)[number];

export const MIN_AGE = 13;
export const MAX_AGE = 120;
export const MIN_KCAL_TARGET = 1200;
export const MAX_KCAL_TARGET = 4000;
export const DEFAULT_MACRO_SPLIT = { carbPct: 50, proteinPct: 20, fatPct: 30 };
export type MacroSplit = typeof DEFAULT_MACRO_SPLIT;
export const MACRO_SPLIT_KEYS = { carbsG: 'carbPct', proteinG: 'proteinPct', fatG: 'fatPct' } as const;

export const dietTagsSchema = array(string().oneOf(DIET_TAGS).required()).max(DIET_TAGS.length);
const heightCmSchema = number().required().min(100).max(250);
export const weightKgSchema = number().required().min(25).max(400);
const kcalTargetSchema = number().required().integer().min(MIN_KCAL_TARGET).max(MAX_KCAL_TARGET);
const percentageSchema = number().required().integer().min(0).max(100);

/** A stored goal is not checked against this range, which moves every year. */
export function createBirthYearSchema(currentYear: number): NumberSchema<number> {
  return number()
    .required()
    .integer()
    .min(currentYear - MAX_AGE)
    .max(currentYear - MIN_AGE);
}

export function sumMacroSplit({ carbPct, proteinPct, fatPct }: MacroSplit): number {
  return carbPct + proteinPct + fatPct;
}

/** The profile and targets that apply from `effectiveDate` until the next goal. */
export const goalSchema = object({
  effectiveDate: localDateSchema,
  sex: string().oneOf(SEXES).required(),
  birthYear: number().required().integer().min(1900).max(9999),
  heightCm: heightCmSchema,
  weightKg: weightKgSchema,
  unitSystem: string().oneOf(UNIT_SYSTEMS).required(),
  activity: string().oneOf(ACTIVITY_LEVELS).required(),
  goal: string().oneOf(WEIGHT_GOALS).required(),
  kcalTarget: kcalTargetSchema,
  carbPct: percentageSchema,
  proteinPct: percentageSchema,
  fatPct: percentageSchema,
  mealsPerDay: number().required().integer().min(1).max(6),
  dietTags: dietTagsSchema.required(),
}).test('macroSplit', 'carbPct, proteinPct and fatPct must total 100', (goal) => sumMacroSplit(goal) === 100);
export type Goal = InferType<typeof goalSchema>;

/** `goals` is ordered by `effectiveDate`. Days before the first goal use the first goal. */
export function findGoalForDate(goals: readonly Goal[], localDate: LocalDate): Goal | undefined {
  return goals.findLast((goal) => goal.effectiveDate <= localDate) ?? goals[0];
}

/** Like `findGoalForDate`, for a caller that has at least one goal. */
export function getGoalForDate(goals: readonly Goal[], localDate: LocalDate): Goal {
  const goal = findGoalForDate(goals, localDate);
  if (!goal) throw new RangeError('goals must not be empty');
  return goal;
}
