import { expect, it } from 'vitest';
import { exhaustQuota, getRemainingCount, hasPremium, incrementUsage } from './quota-status';

const FETCHED_AT = '2026-06-10T12:00:00Z';

function createStatus(analyses, premiumExpiresAt: string | null = null) {
  return {
    usage: {
      date: '2026-06-10',
      analyses,
      recommendations: 0,
      dailyLimit: 3,
      resetAt: '2026-06-11T00:00:00Z',
      analysisTimeoutMs: 20_000,
    },
    entitlement: { isPremium: premiumExpiresAt !== null, premiumExpiresAt },
    fetchedAt: FETCHED_AT,
  };
}

it.each([
  ['2026-07-01T00:00:00Z', '2026-06-11T11:59:59Z', true],
  ['2026-07-01T00:00:00Z', '2026-06-11T12:00:00Z', false],
  ['2026-06-10T15:00:00Z', '2026-06-10T14:59:59Z', true],
  ['2026-06-10T15:00:00Z', '2026-06-10T15:00:00Z', false],
])('with premiumExpiresAt %s, hasPremium at %s is %s', (premiumExpiresAt, now, expected) => {
  expect(hasPremium(createStatus(0, premiumExpiresAt), new Date(now))).toBe(expected);
});

it.each([
  ['an unknown counter', null, FETCHED_AT, null],
  ['a subscriber', createStatus(10, '2026-07-01T00:00:00Z'), FETCHED_AT, null],
  ['an expired subscriber', createStatus(10, '2026-06-10T15:00:00Z'), '2026-06-10T16:00:00Z', 0],
  ['a reported success', incrementUsage(createStatus(1), 'analyses'), FETCHED_AT, 1],
  ['a success of the other kind', incrementUsage(createStatus(1), 'recommendations'), FETCHED_AT, 2],
  [
    'a 429 for a cached subscriber',
    exhaustQuota(createStatus(0, '2026-07-01T00:00:00Z'), 'analyses'),
    FETCHED_AT,
    0,
  ],
  ['a counter before resetAt', createStatus(3), '2026-06-10T23:59:59Z', 0],
  ['a counter at resetAt', createStatus(3), '2026-06-11T00:00:00Z', 3],
])('calculates the remaining analyses for %s', (_name, status, now, expectedCount) => {
  expect(getRemainingCount(status, 'analyses', new Date(now))).toBe(expectedCount);
});
