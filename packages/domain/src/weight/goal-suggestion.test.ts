import { createTestGoal } from '@meal-logging/domain/test';
import { expect, it } from 'vitest';
import { goalSchema } from '../goals/goal.ts';
import { suggestGoal } from './goal-suggestion.ts';

const today = '2026-06-10';
const loseGoal = createTestGoal({ goal: 'lose', kcalTarget: 2359, dietTags: ['vegan'] });

function suggestGoalAt(trendKg, { weightKg = trendKg, localDate = today, ...changes } = {}) {
  const latestPoint = { localDate, weightKg, trendKg };
  return suggestGoal({ currentGoal: loseGoal, latestPoint, declinedGoal: null, today, ...changes });
}

it('recomputes the target at the trend weight and keeps every other setting', () => {
  const { suggestedGoal, restriction } = suggestGoalAt(76, { weightKg: 75.2 });
  expect(suggestedGoal).toEqual({ ...loseGoal, effectiveDate: today, weightKg: 76, kcalTarget: 2297 });
  expect(goalSchema.isValidSync(suggestedGoal, { strict: true })).toBe(true);
  expect(restriction).toBeNull();
});

it.each([
  ['the trend is within 1 kg of the goal weight', 79.2, { weightKg: 77 }],
  ['only the lagging trend differs', 83, { weightKg: 80 }],
  ['the entry is older than 30 days', 76, { localDate: '2026-05-10' }],
  [
    'the goal is newer than the entry',
    76,
    { localDate: '2026-06-09', currentGoal: { ...loseGoal, effectiveDate: today } },
  ],
  ['the target would change by under 10 kcal', 76, { currentGoal: { ...loseGoal, kcalTarget: 2300 } }],
])('returns null when %s', (_condition, trendKg, changes) => {
  expect(suggestGoalAt(trendKg, changes)).toBeNull();
});

it('returns null once the suggestion is accepted', () => {
  expect(suggestGoalAt(76, { currentGoal: suggestGoalAt(76).suggestedGoal })).toBeNull();
});

it('repeats a declined suggestion only after a further 1 kg', () => {
  const declinedGoal = suggestGoalAt(76).suggestedGoal;
  expect(suggestGoalAt(75.5, { declinedGoal })).toBeNull();
  expect(suggestGoalAt(75, { declinedGoal }).suggestedGoal.kcalTarget).toBe(2282);
});

it('suggests maintain as soon as an entry is below BMI 18.5, also after a declined suggestion', () => {
  const currentGoal = { ...loseGoal, weightKg: 60.5, kcalTarget: 2057 };
  const declinedGoal = { ...currentGoal, effectiveDate: today };
  expect(suggestGoalAt(60, { weightKg: 59.8, currentGoal, declinedGoal })).toMatchObject({
    restriction: 'bmi',
    suggestedGoal: { goal: 'maintain', kcalTarget: 2449 },
  });
});

it('keeps a gain goal below BMI 18.5', () => {
  expect(suggestGoalAt(55, { currentGoal: createTestGoal({ goal: 'gain', weightKg: 52 }) })).toMatchObject({
    restriction: null,
    suggestedGoal: { goal: 'gain' },
  });
});
