import { expect, it } from 'vitest';
import { addLocalDays } from '../time/local-date.ts';
import { findCelebration, selectPetSituation } from './situation.ts';

const NOW = new Date('2026-06-10T12:00');
const CONTEXT = {
  now: NOW,
  firstLogDate: '2026-06-01',
  loggedDays: [],
  celebration: null,
  wornAccessoryIds: ['scarf'],
};

function createDay(localDate, slots) {
  return { localDate, slots, mealCount: slots.length };
}

/** The first reward has just been granted; the others are old. */
function createDailyRewards(rewardCount) {
  return Array.from({ length: rewardCount }, (_, index) => {
    const date = addLocalDays('2026-06-10', -index);
    return {
      missionKind: 'daily',
      startDate: date,
      endDate: date,
      completedAt: new Date(index === 0 ? NOW : 0).toISOString(),
    };
  });
}

it.each([
  ['03:59', [], 'night'],
  ['04:00', [], 'emptyMorning'],
  ['11:00', [], 'emptyMidday'],
  ['17:00', [], 'emptyEvening'],
  ['09:00', ['breakfast'], 'beforeLunch'],
  ['13:00', ['lunch'], 'beforeDinner'],
  ['16:00', ['breakfast'], 'beforeDinner'],
  ['20:00', ['dinner'], 'afterDinner'],
  ['22:00', ['dinner'], 'night'],
])('at %s with the slots %j selects %s', (time, slots, expected) => {
  const loggedDays = [createDay('2026-06-09', ['lunch']), createDay('2026-06-10', slots)].filter(
    (day) => day.mealCount > 0,
  );
  expect(selectPetSituation({ ...CONTEXT, now: new Date(`2026-06-10T${time}`), loggedDays })).toBe(expected);
});

it.each([
  ['introduction', { firstLogDate: null }],
  ['firstMeal', { firstLogDate: '2026-06-10', loggedDays: [createDay('2026-06-10', ['lunch'])] }],
  ['welcomeBack', { loggedDays: [createDay('2026-06-07', ['lunch'])] }],
  ['emptyMidday', { firstLogDate: '2026-06-10', loggedDays: [createDay('2026-06-04', ['lunch'])] }],
])('selects %s from the history', (expected, changes) => {
  expect(selectPetSituation({ ...CONTEXT, ...changes })).toBe(expected);
});

it.each([
  [1, 'dailyReward'],
  [5, 'accessoryWorn'],
  [6, 'dailyReward'],
  [10, 'accessoryUnlocked'],
  [25, 'levelUp'],
])('after daily reward number %i, selects %s', (rewardCount, expected) => {
  const celebration = findCelebration(createDailyRewards(rewardCount), NOW);
  expect(celebration.gainedXp).toBe(20);
  expect(selectPetSituation({ ...CONTEXT, celebration })).toBe(expected);
});

it('ends a celebration after 15 minutes', () => {
  expect(findCelebration(createDailyRewards(1), new Date('2026-06-10T12:15'))).toBeNull();
});
