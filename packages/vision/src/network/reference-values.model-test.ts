import { Tensor } from 'onnxruntime-node';
import { expect, it } from 'vitest';
import { readModelOptions } from '../weights/environment-options.ts';
import { loadVisionWeights } from '../weights/safetensors.ts';
import { createEncoderSession, SIGLIP_GRID_SIZE } from './siglip-graphs.ts';
import { loadTextEncoder } from './text-encoder.ts';
import { createVisionNetwork, INPUT_SIZE } from './vision-network.ts';

const options = readModelOptions(process.env);

function expectLeadingValues(embedding: Float32Array | undefined, expected: number[]): void {
  expect([...embedding!.subarray(0, expected.length)]).toEqual(
    expected.map((value) => expect.closeTo(value, 4)),
  );
}

it('computes the image embedding that PyTorch computes', async () => {
  const weights = await loadVisionWeights(options);
  const pixels = Float32Array.from({ length: 3 * INPUT_SIZE ** 2 }, (_, index) => Math.sin(index / 100));
  const encoder = await createEncoderSession(weights.siglip);
  const { keys, values } = await encoder.run({ pixels: new Tensor(pixels, [1, 3, INPUT_SIZE, INPUT_SIZE]) });
  const { poolPatches } = await createVisionNetwork(weights);
  const [embedding] = await poolPatches(
    { keys: keys!.data as Float32Array, values: values!.data as Float32Array },
    [new Float32Array(SIGLIP_GRID_SIZE ** 2).fill(1)],
  );
  expectLeadingValues(embedding, [0.0024, 0.0012, -0.0086, -0.024]);
});

it('computes the text embedding that PyTorch computes', async () => {
  const embedPrompts = await loadTextEncoder(options);
  const [, embedding] = await embedPrompts(['another prompt in the batch', 'A photo of Aloo Paratha.']);
  expectLeadingValues(embedding, [0.0052, -0.0085, 0.0331, -0.0021]);
});
