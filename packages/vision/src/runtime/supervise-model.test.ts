import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startModelWorker } from './model-worker.ts';
import { superviseModel } from './supervise-model.ts';

const startFakeWorker = (workerData = {}) =>
  startModelWorker(new URL('../../test/fake-worker.mjs', import.meta.url), workerData);

function createModel(startWorker = () => startFakeWorker(), retryDelayMs = 1) {
  const logger = { info: vi.fn(), warn: vi.fn() };
  const model = superviseModel({ startWorker, retryDelayMs, logger });
  onTestFinished(() => model.close());
  return {
    model,
    logger,
    waitForStatus: (status) =>
      vi.waitUntil(() => model.getStatus() === status, { timeout: 30_000, interval: 5 }),
    recognizeNote: (note) =>
      model.recognize({ images: [], note, dietTags: [], examples: [] }, new AbortController().signal),
  };
}

it('rejects with model_loading until the worker is ready, then gives each request its own result', async () => {
  const { waitForStatus, recognizeNote } = createModel();
  await expect(recognizeNote('rice')).rejects.toMatchObject({ code: 'model_loading' });
  await waitForStatus('ready');
  const results = await Promise.all(['rice', 'soup', 'tea'].map(recognizeNote));
  expect(results.map(({ foods }) => foods[0].name)).toEqual(['rice', 'soup', 'tea']);
});

it('rejects with model_unavailable between attempts, and closes without waiting for the retry', async () => {
  const { model, waitForStatus, recognizeNote } = createModel(
    () => Promise.reject(new Error('offline')),
    200_000,
  );
  await waitForStatus('unavailable');
  await expect(recognizeNote('rice')).rejects.toMatchObject({ code: 'model_unavailable' });
  await model.close();
});

it('retries a failed download and a failed load', async () => {
  const startWorker = vi
    .fn(() => startFakeWorker())
    .mockRejectedValueOnce(new TypeError('fetch failed'))
    .mockImplementationOnce(() => startFakeWorker({ startError: 'invalid graph' }));
  const { logger, waitForStatus } = createModel(startWorker);
  await waitForStatus('ready');
  expect(logger.warn.mock.calls.flat()).toEqual([
    expect.stringContaining('fetch failed'),
    expect.stringContaining('invalid graph'),
  ]);
});

it('rejects the running and queued requests of a crashed worker, and starts another', async () => {
  const { waitForStatus, recognizeNote } = createModel();
  await waitForStatus('ready');
  const outcomes = await Promise.allSettled(['crash', 'rice'].map(recognizeNote));
  expect(outcomes.map(({ reason }) => reason.code)).toEqual(['model_unavailable', 'model_unavailable']);
  await waitForStatus('ready');
  expect((await recognizeNote('rice')).foods).toEqual([{ name: 'rice' }]);
});

it('keeps the worker after an error in one request', async () => {
  const { waitForStatus, recognizeNote } = createModel();
  await waitForStatus('ready');
  await expect(recognizeNote('error')).rejects.toThrow('invalid width');
  expect((await recognizeNote('rice')).foods).toEqual([{ name: 'rice' }]);
});

it('ends a worker that finishes loading after close', async () => {
  let worker;
  const { model } = createModel(async (signal) => {
    if (!signal.aborted) await once(signal, 'abort');
    return (worker = await startFakeWorker());
  });
  await model.close();
  expect((await worker.exited).message).toContain('exit code 0');
  expect(model.getStatus()).toBe('unavailable');
});
