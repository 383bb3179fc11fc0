// Implements the messages of src/runtime/worker.ts without a network. The request's note selects the outcome.
import { parentPort, workerData } from 'node:worker_threads';

if (workerData.startError) throw new Error(workerData.startError);

parentPort.on('message', ({ type, request }) => {
  if (type === 'close') parentPort.close();
  else if (request.note === 'crash') throw new Error('The vision network returned NaN');
  else if (request.note === 'error')
    parentPort.postMessage({ type: 'error', error: new RangeError('invalid width') });
  else
    parentPort.postMessage({ type: 'result', result: { foods: [{ name: request.note }], suggestions: [] } });
});
parentPort.postMessage({ type: 'ready', imageDurationMs: 1 });
