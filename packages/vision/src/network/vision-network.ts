import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { joinRows, normalizeVector, splitRows } from '../math/vectors.ts';
import { ModelError, type RgbImage } from '../types.ts';
import type { VisionWeights, Weights } from '../weights/safetensors.ts';
import { createDinoSession } from './dino-graph.ts';
import { GraphBuilder } from './graph-builder.ts';
import { createEncoderSession, createPoolingSession } from './siglip-graphs.ts';
import { EMBEDDING_SIZE } from './siglip-layers.ts';

/** The width and height of the images that both encoders take. */
export const INPUT_SIZE = 224;
const SIGLIP_CHANNELS = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] };
const DINO_CHANNELS = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };

/** Each array has one row per SigLIP patch. */
export interface PatchEncoding {
  keys: Float32Array;
  values: Float32Array;
}

export interface VisionNetwork {
  /** DINOv2, which separates surfaces. Returns one unit row per patch. */
  extractFeatures(image: RgbImage): Promise<Float32Array>;
  /** SigLIP, which names them. */
  encodePatches(image: RgbImage): Promise<PatchEncoding>;
  /** Returns one unit embedding per mask. A mask has a weight from 0 to 1 for each patch. */
  poolPatches(encoding: PatchEncoding, masks: Float32Array[]): Promise<Float32Array[]>;
  /** Returns the dot products of each of `rows` with every row of `matrix`. */
  multiplyRows(rows: Float32Array[], matrix: Float32Array): Promise<Float32Array[]>;
}

function createProductSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const product = graph.addNode('Gemm', [graph.addInput('rows'), graph.addInput('matrix')], { transB: 1 });
  return graph.createSession({ product });
}

function createPixelTensor(
  { data, width, height }: RgbImage,
  { means, deviations }: typeof DINO_CHANNELS,
): Tensor {
  const pixelCount = width * height;
  const planes = new Float32Array(data.length);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      planes[channel * pixelCount + pixel] =
        (data[pixel * 3 + channel]! / 255 - means[channel]!) / deviations[channel]!;
    }
  }
  return new Tensor(planes, [1, 3, height, width]);
}

function createMatrixTensor(data: Float32Array, columnCount: number): Tensor {
  return new Tensor(data, [data.length / columnCount, columnCount]);
}

function getFloats(tensor: Tensor | undefined): Float32Array {
  const data = tensor!.data as Float32Array;
  // Damaged weights load without an error. Layer normalization spreads their NaN to every output value.
  if (Number.isNaN(data[0])) throw new ModelError('model_unavailable', 'The vision network returned NaN');
  return data;
}

export function createBlankInput(): RgbImage {
  return { data: new Uint8Array(3 * INPUT_SIZE ** 2), width: INPUT_SIZE, height: INPUT_SIZE };
}

export async function createVisionNetwork({ siglip, dino }: VisionWeights): Promise<VisionNetwork> {
  const encoderSession = await createEncoderSession(siglip);
  const poolingSession = await createPoolingSession(siglip);
  const productSession = await createProductSession(siglip);
  const dinoSession = await createDinoSession(dino);
  return {
    async extractFeatures(image) {
      const { features } = await dinoSession.run({ pixels: createPixelTensor(image, DINO_CHANNELS) });
      return getFloats(features);
    },
    async encodePatches(image) {
      const { keys, values } = await encoderSession.run({
        pixels: createPixelTensor(image, SIGLIP_CHANNELS),
      });
      return { keys: getFloats(keys), values: getFloats(values) };
    },
    async poolPatches({ keys, values }, masks) {
      const { embeddings } = await poolingSession.run({
        masks: createMatrixTensor(joinRows(masks), keys.length / EMBEDDING_SIZE),
        keys: createMatrixTensor(keys, EMBEDDING_SIZE),
        values: createMatrixTensor(values, EMBEDDING_SIZE),
      });
      return splitRows(getFloats(embeddings), EMBEDDING_SIZE).map(normalizeVector);
    },
    async multiplyRows(rows, matrix) {
      const columnCount = rows[0]!.length;
      const { product } = await productSession.run({
        rows: createMatrixTensor(joinRows(rows), columnCount),
        matrix: createMatrixTensor(matrix, columnCount),
      });
      return splitRows(product!.data as Float32Array, matrix.length / columnCount);
    },
  };
}
