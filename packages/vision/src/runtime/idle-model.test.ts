import { expect, it, onTestFinished, vi } from 'vitest';
import { startModelWorker } from './model-worker.ts';
import { superviseModel } from './supervise-model.ts';

it('loads the worker before the first request, and keeps it through an idle hour', async () => {
  vi.useFakeTimers();
  const startWorker = vi.fn(() =>
    startModelWorker(new URL('../../test/fake-worker.mjs', import.meta.url), {}),
  );
  const model = superviseModel({ startWorker, retryDelayMs: 1, logger: { info: vi.fn(), warn: vi.fn() } });
  onTestFinished(() => {
    vi.useRealTimers();
    return model.close();
  });
  await vi.waitUntil(() => model.getStatus() === 'ready', { timeout: 30_000, interval: 5 });

  await vi.advanceTimersByTimeAsync(60 * 60 * 1000);

  const request = { images: [], note: 'rice', dietTags: [], examples: [] };
  expect((await model.recognize(request, new AbortController().signal)).foods).toEqual([{ name: 'rice' }]);
  expect(startWorker).toHaveBeenCalledOnce();
});
