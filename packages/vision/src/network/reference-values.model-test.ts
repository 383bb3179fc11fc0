import { expect, it } from 'vitest';
import { readModelOptions } from '../weights/environment-options.ts';
import { VISION_WEIGHTS } from '../weights/model-files.ts';
import { loadWeights } from '../weights/safetensors.ts';
import { loadTextEncoder } from './text-encoder.ts';
import { createVisionNetwork, INPUT_SIZE, PATCH_COUNT } from './vision-network.ts';

const options = readModelOptions(process.env);

function expectLeadingValues(embedding: Float32Array | undefined, expected: number[]): void {
  expect([...embedding!.subarray(0, expected.length)]).toEqual(
    expected.map((value) => expect.closeTo(value, 4)),
  );
}

it('computes the image embedding that PyTorch computes', async () => {
  const network = await createVisionNetwork(await loadWeights(VISION_WEIGHTS, options));
  const pixels = Float32Array.from({ length: 3 * INPUT_SIZE ** 2 }, (_, index) => Math.sin(index / 100));
  const [embedding] = await network.poolPatches(await network.encodePatches(pixels), [
    new Float32Array(PATCH_COUNT).fill(1),
  ]);
  expectLeadingValues(embedding, [0.0024, 0.0012, -0.0086, -0.024]);
});

it('computes the text embedding that PyTorch computes', async () => {
  const embedPrompts = await loadTextEncoder(options);
  const [, embedding] = await embedPrompts(['another prompt in the batch', 'A photo of Aloo Paratha.']);
  expectLeadingValues(embedding, [0.0052, -0.0085, 0.0331, -0.0021]);
});
