import { vi } from 'vitest';
import type { TestApp } from './test-app.ts';

/** Skips ANALYSIS_TIMEOUT_MS while the model holds the request, waits for its abort, and then replies late. */
export async function triggerModelTimeout<Response>(
  { config, modelServer }: TestApp,
  sendRequest: () => Promise<Response>,
) {
  const { receivedRequest, sendResponse } = modelServer.deferResponse();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const response = sendRequest();
  const { closed } = await receivedRequest;
  vi.advanceTimersByTime(config.ANALYSIS_TIMEOUT_MS).useRealTimers();
  await closed;
  sendResponse();
  return response;
}
