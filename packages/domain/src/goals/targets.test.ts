import { describe, expect, it } from 'vitest';
import {
  convertCmToFeetAndInches,
  convertFeetAndInchesToCm,
  convertKgToPounds,
  convertPoundsToKg,
} from './body-units.ts';
import { DEFAULT_MACRO_SPLIT, findGoalForDate } from './goal.ts';
import { calculateKcalTarget, calculateTargetNutrients, findWeightLossRestriction } from './targets.ts';

const profile = {
  sex: 'male',
  birthYear: 1996,
  heightCm: 180,
  weightKg: 80,
  activity: 'moderate',
  goal: 'lose',
};

describe('calculateKcalTarget', () => {
  it.each([
    [{}, 2359],
    [{ sex: 'female', activity: 'low', goal: 'maintain' }, 1937],
    [{ sex: 'other', activity: 'high', goal: 'gain' }, 3227],
    [{ sex: 'female', heightCm: 150, weightKg: 45, activity: 'low' }, 1200],
    [{ weightKg: 300 }, 4000],
  ])('with %j returns %d', (changes, expected) => {
    expect(calculateKcalTarget({ ...profile, ...changes }, 2026)).toBe(expected);
  });
});

it('converts the macro split to grams at 4, 4 and 9 kcal per gram', () => {
  expect(calculateTargetNutrients({ kcalTarget: 1800, ...DEFAULT_MACRO_SPLIT })).toEqual({
    kcal: 1800,
    carbsG: 225,
    proteinG: 90,
    fatG: 60,
  });
});

it.each([
  [{ birthYear: 2008 }, null],
  [{ birthYear: 2009 }, 'age'],
  [{ weightKg: 60 }, null],
  [{ weightKg: 59.9 }, 'bmi'],
])('findWeightLossRestriction with %j returns %j', (changes, expected) => {
  expect(findWeightLossRestriction({ ...profile, ...changes }, 2026)).toBe(expected);
});

it('findGoalForDate keeps the target that each day had', () => {
  const goals = [
    { effectiveDate: '2026-06-08', kcalTarget: 2200 },
    { effectiveDate: '2026-06-09', kcalTarget: 1800 },
  ];
  const dates = ['2026-06-01', '2026-06-08', '2026-06-09', '2026-07-01'];
  expect(dates.map((date) => findGoalForDate(goals, date).kcalTarget)).toEqual([2200, 2200, 1800, 1800]);
});

it('imperial values read back unchanged', () => {
  for (let pounds = 100; pounds <= 400; pounds++)
    expect(convertKgToPounds(convertPoundsToKg(pounds))).toBeCloseTo(pounds, 9);
  for (let inches = 0; inches < 12; inches++) {
    expect(convertCmToFeetAndInches(convertFeetAndInchesToCm(5, inches))).toEqual({ feet: 5, inches });
  }
});
