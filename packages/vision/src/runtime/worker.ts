import { parentPort, workerData } from 'node:worker_threads';
import { createVisionNetwork, INPUT_SIZE } from '../network/vision-network.ts';
import { createRecognizer, MAX_PASSES_PER_IMAGE } from '../recognition/recognizer.ts';
import { ModelError } from '../types.ts';
import { loadVocabulary } from '../vocabulary/vocabulary.ts';
import type { WorkerReply, WorkerRequest } from './worker-messages.ts';

const port = parentPort!;

function sendReply(reply: WorkerReply): void {
  port.postMessage(reply);
}

const network = await createVisionNetwork(workerData);
const recognizeMeal = createRecognizer(network, await loadVocabulary());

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
await network.encodePatches(new Float32Array(3 * INPUT_SIZE ** 2));
sendReply({ type: 'ready', imageDurationMs: (performance.now() - startTime) * MAX_PASSES_PER_IMAGE });
