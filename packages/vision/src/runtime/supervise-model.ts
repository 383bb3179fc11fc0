import type { ModelStatus } from '@meal-logging/domain';
import pRetry from 'p-retry';
import { ModelError, type EmbeddedModel, type EmbeddedModelOptions } from '../types.ts';
import type { ModelWorker } from './model-worker.ts';
import { createRecognitionQueue } from './recognition-queue.ts';

const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface SupervisorOptions extends Pick<EmbeddedModelOptions, 'logger'> {
  /** Verifies or downloads the weights, and loads them. */
  startWorker(signal: AbortSignal): Promise<ModelWorker>;
  /** The delay after the first failed start. It doubles after each further one. */
  retryDelayMs: number;
}

/** Keeps one worker running until `close`: retries a failed start, and replaces a worker that ends. */
export function superviseModel({ startWorker, retryDelayMs, logger }: SupervisorOptions): EmbeddedModel {
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  let status: ModelStatus = 'loading';
  let worker: ModelWorker | undefined;
  let enqueueRequest: EmbeddedModel['recognize'];

  async function runWorker(): Promise<void> {
    status = 'loading';
    try {
      worker = await startWorker(closeSignal);
    } catch (cause) {
      status = 'unavailable';
      if (closeSignal.aborted) return;
      logger.warn(`The embedded model did not start and will be retried: ${cause}`);
      // p-retry gives up on a TypeError, which is what fetch rejects with.
      throw new Error('startWorker failed', { cause });
    }
    enqueueRequest = createRecognitionQueue(worker);
    status = 'ready';
    if (closeSignal.aborted) worker.requestExit();
    else logger.info('The embedded model is ready');
    const exitError = await worker.exited;
    if (!closeSignal.aborted) logger.warn(`${exitError.message}. It is restarted.`);
  }

  async function runUntilClosed(): Promise<void> {
    const retryOptions = { retries: Infinity, minTimeout: retryDelayMs, maxTimeout: MAX_RETRY_DELAY_MS };
    while (!closeSignal.aborted) await pRetry(runWorker, { ...retryOptions, signal: closeSignal });
  }

  // The loop rejects only with the reason of `closeSignal`.
  const stopped = Promise.allSettled([runUntilClosed()]);
  const getStatus = (): ModelStatus => (closeSignal.aborted ? 'unavailable' : status);

  return {
    getStatus,
    async recognize(request, signal) {
      const currentStatus = getStatus();
      if (currentStatus === 'ready') return enqueueRequest(request, signal);
      throw new ModelError(`model_${currentStatus}`, `The embedded model is ${currentStatus}`);
    },
    async close() {
      closeController.abort();
      worker?.requestExit();
      await stopped;
    },
  };
}
