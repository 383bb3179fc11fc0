import { once } from 'node:events';
import PQueue from 'p-queue';
import { ModelError, type EmbeddedModel, type RecognitionRequest, type RecognitionResult } from '../types.ts';
import type { ModelWorker } from './model-worker.ts';

/** Half of the analysis timeout, so an accepted request still finishes when the machine slows to half its speed. */
const MAX_EXPECTED_DURATION_MS = 10_000;
const DURATION_SMOOTHING = 0.3;

/** Runs one request at a time, and refuses one that is not expected to finish in time at the measured speed. */
export function createRecognitionQueue(
  worker: Pick<ModelWorker, 'recognize' | 'imageDurationMs'>,
): EmbeddedModel['recognize'] {
  const queue = new PQueue({ concurrency: 1 });
  let { imageDurationMs } = worker;
  let pendingImageCount = 0;

  async function runRequest(request: RecognitionRequest, signal: AbortSignal): Promise<RecognitionResult> {
    signal.throwIfAborted();
    const startTime = performance.now();
    const result = await worker.recognize(request);
    const measuredDurationMs = (performance.now() - startTime) / Math.max(1, request.images.length);
    imageDurationMs += DURATION_SMOOTHING * (measuredDurationMs - imageDurationMs);
    return result;
  }

  return async (request, signal) => {
    signal.throwIfAborted();
    const imageCount = request.images.length;
    if (
      pendingImageCount > 0 &&
      (pendingImageCount + imageCount) * imageDurationMs > MAX_EXPECTED_DURATION_MS
    ) {
      throw new ModelError('model_busy', `The model's queue is full with ${pendingImageCount} images`);
    }
    pendingImageCount += imageCount;
    try {
      const images = await Promise.all(
        request.images.map((image) => (typeof image === 'function' ? image() : image)),
      );
      signal.throwIfAborted();
      const result = queue.add(() => runRequest({ ...request, images }, signal));
      // A pass cannot be interrupted: the caller is released at once, and the late result is discarded.
      return await Promise.race([result, once(signal, 'abort').then(() => Promise.reject(signal.reason))]);
    } finally {
      pendingImageCount -= imageCount;
    }
  };
}
