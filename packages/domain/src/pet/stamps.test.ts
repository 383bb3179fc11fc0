import { afterEach, expect, it, vi } from 'vitest';
import { calculateFirstLogDate, calculateFirstWeek } from './stamps.ts';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2026-06-12', '2026-06-12'],
  ['2026-06-11', '2026-06-11'],
  ['2026-06-10', '2026-06-12'],
])('maps a first meal of %s, saved late on 12 June in Los Angeles, to %s', (localDate, expected) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(calculateFirstLogDate({ localDate, updatedAt: '2026-06-13T06:30:00.000Z' })).toBe(expected);
});

it.each(['Europe/Berlin', 'Asia/Seoul', 'America/New_York'])(
  'stamps the same days of a daylight saving week in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const days = ['2026-03-26', '2026-03-27', '2026-03-29', '2026-04-03'].map((localDate) => ({ localDate }));
    const { stamps } = calculateFirstWeek('2026-03-27', days, '2026-03-30');
    expect(stamps.map(({ date }) => date.slice(8))).toEqual(['27', '28', '29', '30', '31', '01', '02']);
    expect(stamps.filter(({ isEarned }) => isEarned).map(({ dayIndex }) => dayIndex)).toEqual([1, 3]);
  },
);

it.each([
  [null, '2026-06-10', 1],
  ['2026-06-10', '2026-06-09', 1],
  ['2026-06-10', '2026-06-16', 7],
  ['2026-06-10', '2026-06-17', undefined],
])('with firstLogDate %s, shows %s as day %s', (firstLogDate, today, expected) => {
  expect(calculateFirstWeek(firstLogDate, [], today)?.currentDayIndex).toBe(expected);
});
