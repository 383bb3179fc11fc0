import { parentPort, workerData } from 'node:worker_threads';
import { loadCatalog } from '@meal-logging/foods/node';
import { addEncoderCache } from '../network/encoder-cache.ts';
import { createBlankInput, createVisionNetwork } from '../network/vision-network.ts';
import { createRecognizer } from '../recognition/recognizer.ts';
import { loadSurfaceClassifier } from '../segmentation/surface-classifier.ts';
import { segmentPhoto } from '../segmentation/segment-photo.ts';
import { ModelError } from '../types.ts';
import { loadVocabulary } from '../vocabulary/vocabulary.ts';
import type { WorkerData, WorkerReply, WorkerRequest } from './worker-messages.ts';

/** The time that one image takes, in bare SigLIP passes. */
const PASSES_PER_IMAGE = 4.5;

const port = parentPort!;

function sendReply(reply: WorkerReply): void {
  port.postMessage(reply);
}

const { weights, encoderCacheDirectory }: WorkerData = workerData;
const network = await createVisionNetwork(weights);
const encoders = encoderCacheDirectory ? addEncoderCache(network, encoderCacheDirectory) : network;
const classifier = await loadSurfaceClassifier();
const recognizeMeal = createRecognizer({
  vocabulary: await loadVocabulary(await loadCatalog()),
  segmentPhoto: (image) => segmentPhoto(encoders, classifier, image),
  multiplyRows: network.multiplyRows,
});

port.on('message', async (message: WorkerRequest) => {
  if (message.type === 'close') return port.close();
  try {
    sendReply({ type: 'result', result: await recognizeMeal(message.request) });
  } catch (error) {
    // An uncaught error ends the thread, and the parent verifies the weights before it starts another.
    if (error instanceof ModelError) throw error;
    sendReply({ type: 'error', error });
  }
});

// One pass allocates the network's buffers, and tells the queue how quick this machine is.
const startTime = performance.now();
await network.encodePatches(createBlankInput());
sendReply({ type: 'ready', imageDurationMs: (performance.now() - startTime) * PASSES_PER_IMAGE });
