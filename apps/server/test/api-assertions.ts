import { API_ERROR_STATUSES, type ApiErrorCode } from '@meal-logging/domain';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';

export function expectApiError(response: LightMyRequestResponse, code: ApiErrorCode, messagePattern = /./) {
  expect(response.json()).toEqual({ error: { code, message: expect.stringMatching(messagePattern) } });
  expect(response.statusCode).toBe(API_ERROR_STATUSES[code]);
}

/** Returns the number of responses for each status code. */
export function countStatusCodes(responses: { statusCode: number }[]) {
  const counts: Record<number, number> = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
