import type { EmbeddedModel, EmbeddedModelOptions } from '../types.ts';
import { loadVisionWeights } from '../weights/safetensors.ts';
import { startModelWorker } from './model-worker.ts';
import { superviseModel } from './supervise-model.ts';

const WORKER_ENTRY_URL = new URL('./worker-entry.mjs', import.meta.url);
const RETRY_DELAY_MS = 2000;

/** Returns at once. The weights are downloaded and loaded in the background. */
export function createEmbeddedModel(options: EmbeddedModelOptions): EmbeddedModel {
  return superviseModel({
    logger: options.logger,
    retryDelayMs: RETRY_DELAY_MS,
    startWorker: async (signal) =>
      startModelWorker(WORKER_ENTRY_URL, {
        weights: await loadVisionWeights(options, signal),
        encoderCacheDirectory: options.encoderCacheDirectory,
      }),
  });
}
