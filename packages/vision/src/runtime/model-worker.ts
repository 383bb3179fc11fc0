import { Worker } from 'node:worker_threads';
// The main thread must keep libvips loaded, or the process crashes when the worker that uses it ends.
import 'sharp';
import { ModelError, type RecognitionRequest, type RecognitionResult } from '../types.ts';
import type { WorkerData, WorkerReply, WorkerRequest } from './worker-messages.ts';

export interface ModelWorker {
  /** The worker's estimate of the time that one image takes. */
  imageDurationMs: number;
  /** Resolves with the reason once the thread has ended. */
  exited: Promise<ModelError>;
  /** Takes one request at a time. */
  recognize(request: RecognitionRequest): Promise<RecognitionResult>;
  /** Ends the thread after its current request. `worker.terminate()` during a pass would abort the process. */
  requestExit(): void;
}

/** Resolves once the thread at `entryUrl` has loaded the model. */
export async function startModelWorker(entryUrl: URL, workerData: WorkerData): Promise<ModelWorker> {
  const worker = new Worker(entryUrl, { workerData, execArgv: [] });
  let exitError: ModelError | undefined;
  let handleReply: (reply: WorkerReply) => void;

  function receiveReply<Type extends WorkerReply['type']>(): Promise<Extract<WorkerReply, { type: Type }>> {
    return new Promise((resolve, reject) => {
      if (exitError) reject(exitError);
      handleReply = (reply) =>
        reply.type === 'error' ? reject(reply.error) : resolve(reply as Extract<WorkerReply, { type: Type }>);
    });
  }

  function sendRequest(request: WorkerRequest): void {
    worker.postMessage(request);
  }

  worker.on('message', (reply: WorkerReply) => handleReply(reply));
  worker.on('error', (error) => {
    exitError = new ModelError('model_unavailable', `The model worker failed: ${error.message}`);
  });
  const exited = new Promise<ModelError>((resolve) => {
    worker.on('exit', (exitCode) => {
      exitError ??= new ModelError('model_unavailable', `The model worker ended with exit code ${exitCode}`);
      handleReply({ type: 'error', error: exitError });
      resolve(exitError);
    });
  });

  const { imageDurationMs } = await receiveReply<'ready'>();
  return {
    imageDurationMs,
    exited,
    async recognize(request) {
      sendRequest({ type: 'recognize', request });
      return (await receiveReply<'result'>()).result;
    },
    requestExit: () => sendRequest({ type: 'close' }),
  };
}
