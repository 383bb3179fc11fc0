import sharp from 'sharp';
import { calculateMean, calculateQuantile, createRange, findTopIndices } from '../math/statistics.ts';
import { joinRows, normalizeVector, splitRows, sumVectors } from '../math/vectors.ts';
import { EMBEDDING_SIZE } from '../network/siglip-layers.ts';
import {
  INPUT_SIZE,
  PATCH_COUNT,
  type PatchEncoding,
  type VisionNetwork,
} from '../network/vision-network.ts';
import type { RgbImage } from '../types.ts';
import type { Vocabulary } from '../vocabulary/vocabulary.ts';
import { createMask, type Box } from './patch-grid.ts';

/** One encoder pass over a part of an image. */
export interface ImageView {
  box: Box;
  encoding: PatchEncoding;
  embedding: Float32Array;
  patchSimilarities: Float32Array[];
  foodPatches: number[];
}

async function extractPixels({ data, width, height }: RgbImage, box: Box): Promise<Float32Array> {
  const left = Math.floor(box.left * width);
  const top = Math.floor(box.top * height);
  const bytes = await sharp(data, { raw: { width, height, channels: 3 } })
    .extract({
      left,
      top,
      width: Math.ceil(box.right * width) - left,
      height: Math.ceil(box.bottom * height) - top,
    })
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'fill' })
    .raw()
    .toBuffer();
  const pixels = new Float32Array(bytes.length);
  bytes.forEach((byte, index) => {
    pixels[(index % 3) * INPUT_SIZE ** 2 + Math.floor(index / 3)] = byte / 127.5 - 1;
  });
  return pixels;
}

function calculateTopMean(values: ArrayLike<number>, count: number): number {
  return calculateMean(findTopIndices(values, count).map((index) => values[index]!));
}

export async function createImageView(
  network: VisionNetwork,
  vocabulary: Vocabulary,
  image: RgbImage,
  box: Box,
): Promise<ImageView> {
  const encoding = await network.encodePatches(await extractPixels(image, box));
  const unitFeatures = splitRows(encoding.features, EMBEDDING_SIZE).map(normalizeVector);
  const featureSum = sumVectors(unitFeatures);
  const features = unitFeatures.map((feature) =>
    normalizeVector(sumVectors([feature, featureSum], [1, -1 / PATCH_COUNT])),
  );
  const patchSimilarities = await network.multiplyRows(features, joinRows(features));
  const neighborhoods = patchSimilarities.map((similarities) => findTopIndices(similarities, 8));
  const embeddings = await network.poolPatches(
    encoding,
    [...neighborhoods, createRange(PATCH_COUNT)].map(createMask),
  );
  const foodScores = await network.multiplyRows(embeddings, vocabulary.foodMatrix);
  const backgroundScores = await network.multiplyRows(embeddings, vocabulary.backgroundMatrix);
  const candidates = findTopIndices(foodScores.at(-1)!, 100);
  const margins = createRange(PATCH_COUNT).map(
    (patch) =>
      calculateTopMean(
        candidates.map((index) => foodScores[patch]![index]!),
        3,
      ) - calculateTopMean(backgroundScores[patch]!, 2),
  );
  const smoothed = neighborhoods.map((patches) => calculateMean(patches.map((patch) => margins[patch]!)));
  const peak = calculateQuantile(smoothed, 0.97);
  const foodPatches = createRange(PATCH_COUNT).filter(
    (patch) => smoothed[patch]! >= Math.min(peak, 0.6 * peak),
  );
  return { box, encoding, embedding: embeddings.at(-1)!, patchSimilarities, foodPatches };
}
