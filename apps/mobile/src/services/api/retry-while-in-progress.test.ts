import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { AppError } from '../app-error';
import { retryWhileInProgress } from './retry-while-in-progress';

const IN_PROGRESS_ERROR = new AppError('request_in_progress', 'in progress');

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function getOutcome(sendRequest, signal = new AbortController().signal) {
  const outcome = retryWhileInProgress(sendRequest, 4000, signal).catch((error) => error.code);
  await vi.runAllTimersAsync();
  return outcome;
}

it('returns the result once the earlier request has ended', async () => {
  expect(await getOutcome(vi.fn().mockRejectedValueOnce(IN_PROGRESS_ERROR).mockResolvedValue('result'))).toBe(
    'result',
  );
});

it.each([
  [IN_PROGRESS_ERROR, 4],
  [new AppError('model_timeout', 'timeout'), 1],
])('rejects with %s after %i requests', async (error, expectedCount) => {
  const sendRequest = vi.fn().mockRejectedValue(error);
  expect(await getOutcome(sendRequest)).toBe(error.code);
  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});

it('stops when the signal aborts during the delay', async () => {
  const controller = new AbortController();
  const sendRequest = vi.fn().mockRejectedValue(IN_PROGRESS_ERROR);
  setTimeout(() => controller.abort(), 100);
  expect(await getOutcome(sendRequest, controller.signal)).toBe('canceled');
  expect(sendRequest).toHaveBeenCalledOnce();
});
