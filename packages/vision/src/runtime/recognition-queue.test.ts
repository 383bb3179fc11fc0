import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRecognitionQueue } from './recognition-queue.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createQueue({ estimatedMs, actualMs = estimatedMs }) {
  const recognize = vi.fn(
    ({ images }) => new Promise((resolve) => setTimeout(() => resolve('result'), actualMs * images.length)),
  );
  const enqueueRequest = createRecognitionQueue({ recognize, imageDurationMs: estimatedMs });
  const sendRequest = ({ imageCount = 1, image = {}, signal = new AbortController().signal } = {}) =>
    enqueueRequest({ images: Array(imageCount).fill(image) }, signal);
  async function countAccepted(requestCount, options) {
    const outcomes = Promise.allSettled(Array.from({ length: requestCount }, () => sendRequest(options)));
    await vi.runAllTimersAsync();
    return (await outcomes).filter(({ reason }) => reason?.code !== 'model_busy').length;
  }
  return { recognize, sendRequest, countAccepted };
}

it('accepts 10 s of work and rejects the rest with model_busy', async () => {
  const { countAccepted } = createQueue({ estimatedMs: 1000 });
  expect(await countAccepted(20)).toBe(10);
  expect(await countAccepted(20, { imageCount: 3 })).toBe(3);
});

it('decodes only the images of accepted requests, and frees the slot of a failed decode', async () => {
  const { recognize, countAccepted } = createQueue({ estimatedMs: 1000 });
  const decodeImage = vi.fn().mockResolvedValue('pixels').mockRejectedValueOnce(new Error('invalid image'));
  await countAccepted(20, { image: decodeImage });
  expect(decodeImage).toHaveBeenCalledTimes(10);
  expect(recognize).toHaveBeenLastCalledWith({ images: ['pixels'] });
  expect(await countAccepted(20)).toBe(10);
});

it('accepts fewer requests after it has measured a slower machine, and always one', async () => {
  const { countAccepted } = createQueue({ estimatedMs: 1000, actualMs: 15_000 });
  await countAccepted(10);
  expect(await countAccepted(20)).toBe(1);
});

it('rejects at once when signal aborts, skips the queued request, and lets the running pass finish', async () => {
  const { recognize, sendRequest } = createQueue({ estimatedMs: 1000 });
  const controller = new AbortController();
  const outcomes = Promise.allSettled([sendRequest(controller), sendRequest(controller)]);
  const nextResult = sendRequest();
  await vi.advanceTimersByTimeAsync(1);
  controller.abort('timeout');
  expect((await outcomes).map(({ reason }) => reason)).toEqual(['timeout', 'timeout']);
  expect(recognize).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  expect(await nextResult).toBe('result');
  expect(recognize).toHaveBeenCalledTimes(2);
});
