import { once } from 'node:events';
import { ApiError } from '../api-error.ts';

/**
 * Rejects with `model_timeout` after `timeoutMs`, or with the reason of `callerSignal` when it aborts. Both abort
 * the signal given to `runModel`, and a result that arrives afterwards is discarded.
 */
export async function runWithModelTimeout<Result>(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  runModel: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  callerSignal?.throwIfAborted();
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort(new ApiError('model_timeout', `the model did not answer within ${timeoutMs} ms`));
  }, timeoutMs);
  const signal = AbortSignal.any([timeoutController.signal, ...(callerSignal ? [callerSignal] : [])]);
  try {
    return await Promise.race([
      once(signal, 'abort').then(() => Promise.reject(signal.reason)),
      runModel(signal),
    ]);
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(timer);
    // Removes the abort listener, which would otherwise keep the combined signal from being collected.
    timeoutController.abort();
  }
}
