import {
  addLocalDays,
  calculateKcalTarget,
  countDaysBetween,
  DEFAULT_MACRO_SPLIT,
  listLocalDates,
  parseLocalDate,
  type Goal,
  type LocalDate,
  type Meal,
  type Profile,
  type RecordDataByType,
} from '@meal-logging/domain';
import { listDueRewards, type Reward } from '@meal-logging/domain/pet';
import { generateMeals, type DiaryOptions } from './generate-meals.ts';
import { deriveNumber } from './keyed-random.ts';

/** The records of one account by type. Meals, goals and weights are ordered by date. */
export type Diary = {
  [Type in 'meal' | 'goal' | 'weight' | 'reward' | 'firstLog']: RecordDataByType[Type][];
};

const INITIAL_AGE = 32;
const GOAL_CHANGE_AGE_DAYS = 45;
const WEIGHT_ENTRY_PROBABILITY = 0.6;

/** Falls by about 4 kg over the last three months, and stays between 68 and 73 kg before them. */
function calculateWeightKg(localDate: LocalDate, endDate: LocalDate): number {
  const baselineKg = 68 + 4.5 * Math.abs(Math.sin(countDaysBetween(localDate, endDate) / 90));
  return Number((baselineKg + deriveNumber(`${localDate}/weightKg`, -0.5, 0.5)).toFixed(1));
}

function createGoal(effectiveDate: LocalDate, birthYear: number, weightKg: number): Goal {
  const profile: Profile = {
    sex: 'female',
    birthYear,
    heightCm: 168,
    weightKg,
    activity: 'moderate',
    goal: 'lose',
  };
  return {
    ...profile,
    ...DEFAULT_MACRO_SPLIT,
    effectiveDate,
    unitSystem: 'metric',
    kcalTarget: calculateKcalTarget(profile, parseLocalDate(effectiveDate).getFullYear()),
    mealsPerDay: 3,
    dietTags: [],
  };
}

/** Returns the rewards that `meals` have earned and `storedRewards` lacks, each completed at its day's last meal. */
export function generateRewards(
  meals: readonly Meal[],
  storedRewards: readonly Reward[],
  now: Date,
): Reward[] {
  const mealsByDate = new Map<LocalDate, Meal[]>();
  for (const meal of meals)
    mealsByDate.set(meal.localDate, [...(mealsByDate.get(meal.localDate) ?? []), meal]);
  const loggedDays = [...mealsByDate].map(([localDate, dayMeals]) => ({
    localDate,
    mealCount: dayMeals.length,
    slots: dayMeals.map((meal) => meal.slot),
  }));
  return listDueRewards(loggedDays, storedRewards, now).map((reward) => ({
    ...reward,
    completedAt: mealsByDate.get(reward.endDate)?.at(-1)?.eatenAt ?? reward.completedAt,
  }));
}

/** Equal options give an equal diary. A higher `mealCount` extends it into the past. */
export function generateDiary(options: DiaryOptions): Diary {
  const meals = generateMeals(options);
  const startDate = meals[0]?.localDate;
  const endDate = meals.at(-1)?.localDate;
  if (!startDate || !endDate)
    throw new RangeError(`mealCount must be at least 1, received ${options.mealCount}`);

  const birthYear = parseLocalDate(startDate).getFullYear() - INITIAL_AGE;
  const goalChangeDate = addLocalDays(endDate, -GOAL_CHANGE_AGE_DAYS);
  const goalDates = goalChangeDate > startDate ? [startDate, goalChangeDate] : [startDate];
  return {
    meal: meals,
    goal: goalDates.map((date) => createGoal(date, birthYear, calculateWeightKg(date, endDate))),
    weight: listLocalDates(startDate, endDate)
      .filter((localDate) => deriveNumber(`${localDate}/weight`) < WEIGHT_ENTRY_PROBABILITY)
      .map((localDate) => ({ localDate, weightKg: calculateWeightKg(localDate, endDate) })),
    reward: generateRewards(meals, [], options.now),
    firstLog: [{ firstLogDate: startDate }],
  };
}
