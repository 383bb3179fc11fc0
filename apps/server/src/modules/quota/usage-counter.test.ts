import { expect, it } from 'vitest';
import { getCurrentCounter } from './usage-counter.ts';

it.each([
  ['Europe/Berlin', '2026-06-11T22:30:00Z', '2026-06-12', '2026-06-12T22:00:00Z'],
  ['America/Los_Angeles', '2026-06-13T06:30:00Z', '2026-06-12', '2026-06-13T07:00:00Z'],
  ['Asia/Kathmandu', '2026-06-12T18:15:00Z', '2026-06-13', '2026-06-13T18:15:00Z'],
  // A day of 23 hours, and a day whose following midnight is skipped by daylight saving.
  ['Europe/Berlin', '2026-03-28T23:00:00Z', '2026-03-29', '2026-03-29T22:00:00Z'],
  ['America/Santiago', '2026-09-05T16:00:00Z', '2026-09-05', '2026-09-06T04:00:00Z'],
])('in %s at %s, has date %s and resetAt %s', (timezone, instant, date, resetAt) => {
  const counter = getCurrentCounter(undefined, { id: 'user', timezone }, new Date(instant));
  expect(counter).toMatchObject({ date, resetAt: new Date(resetAt) });
});

it('gives a date no second counter after a move to the west', () => {
  const seoulCounter = getCurrentCounter(
    undefined,
    { timezone: 'Asia/Seoul' },
    new Date('2026-06-10T03:00:00Z'),
  );
  expect(getCurrentCounter(seoulCounter, { timezone: 'Asia/Shanghai' }, seoulCounter.resetAt)).toMatchObject({
    date: '2026-06-11',
    resetAt: new Date('2026-06-11T16:00:00Z'),
  });
});
