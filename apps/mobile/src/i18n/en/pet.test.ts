import { expect, it } from 'vitest';
import { en } from '.';

const { pet, reminders } = en;

it('gives the pet at least 40 distinct lines, none about calories, weight or a missed day', () => {
  const lines = [...Object.values(pet.lines).flat(), ...Object.values(pet.reportComments)];
  expect(new Set(lines).size).toBeGreaterThanOrEqual(40);
  expect(
    lines.filter((line) =>
      /\d|calor|kcal|gram|weigh|diet\b|too much|\bmiss(ed)?\b|forgot|broke|should/i.test(line),
    ),
  ).toEqual([]);
});

it('has no number in a notification', () => {
  expect(JSON.stringify(reminders.notifications)).not.toMatch(/\d|\{\{/);
});
