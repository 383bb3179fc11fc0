import { expect, it, vi } from 'vitest';
import type { EmbeddedModel, RecognitionRequest } from '../types.ts';
import { readModelOptions } from '../weights/environment-options.ts';
import { createEmbeddedModel } from './embedded-model.ts';

function createGrayRequest(width: number, height: number): RecognitionRequest {
  const data = new Uint8Array(width * height * 3).fill(128);
  return { images: [{ data, width, height }], note: '', dietTags: [], examples: [] };
}

async function startModel(): Promise<EmbeddedModel> {
  const model = createEmbeddedModel(readModelOptions(process.env));
  await vi.waitUntil(() => model.getStatus() !== 'loading', { timeout: 800_000 });
  return model;
}

it('finds no food in a blank image of any size', async () => {
  const model = await startModel();
  for (const request of [createGrayRequest(640, 480), createGrayRequest(1, 1), createGrayRequest(2, 900)]) {
    expect(await model.recognize(request, new AbortController().signal)).toEqual({
      foods: [],
      suggestions: [],
    });
  }
  await model.close();
});

it('loads in a second worker, and closes during a pass without aborting the process', async () => {
  const model = await startModel();
  expect(model.getStatus()).toBe('ready');
  const recognition = Promise.allSettled([
    model.recognize(createGrayRequest(640, 480), new AbortController().signal),
  ]);
  await model.close();
  await recognition;
  expect(model.getStatus()).toBe('unavailable');
});
