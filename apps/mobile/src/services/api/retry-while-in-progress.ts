import { AppError, getErrorCode } from '../app-error';

const RETRY_DELAY_MS = 1500;

function waitForRetry(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, RETRY_DELAY_MS);
    function cancelWait(): void {
      clearTimeout(timer);
      reject(new AppError('canceled', 'signal aborted before the retry'));
    }
    if (signal.aborted) cancelWait();
    else signal.addEventListener('abort', cancelWait);
  });
}

/**
 * Repeats `sendRequest` while an earlier request with its Idempotency-Key is running on the server, which ends that
 * request within `serverTimeoutMs`.
 */
export async function retryWhileInProgress<Result>(
  sendRequest: () => Promise<Result>,
  serverTimeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  for (let elapsedMs = 0; ; elapsedMs += RETRY_DELAY_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'request_in_progress' || elapsedMs > serverTimeoutMs) throw error;
    }
    await waitForRetry(signal);
  }
}
