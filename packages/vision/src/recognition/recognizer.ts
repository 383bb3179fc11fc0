import { convertRowToEstimate } from '@meal-logging/foods';
import { calculateSoftmax, findMaxIndex, findTopIndices } from '../math/statistics.ts';
import { normalizeVector, sumVectors } from '../math/vectors.ts';
import type { VisionNetwork } from '../network/vision-network.ts';
import type { RecognitionRequest, RecognitionResult, RecognizedFood, RgbImage } from '../types.ts';
import type { Vocabulary } from '../vocabulary/vocabulary.ts';
import { clusterPatches } from './cluster-patches.ts';
import { createImageView } from './image-view.ts';
import { createMask, findBoundingBox, findMarker, WHOLE_IMAGE } from './patch-grid.ts';

export const MAX_PASSES_PER_IMAGE = 3;
const MIN_FOOD_SIMILARITY = 0.1;

export type Recognizer = (request: RecognitionRequest) => Promise<RecognitionResult>;

function isSameFood(left: RecognizedFood, right: RecognizedFood): boolean {
  return [left, ...left.alternatives].some(({ name }) => name === right.name);
}

export function createRecognizer(network: VisionNetwork, vocabulary: Vocabulary): Recognizer {
  async function recognizeImage(image: RgbImage, photoIndex: number): Promise<RecognitionResult> {
    const wholeView = await createImageView(network, vocabulary, image, WHOLE_IMAGE);
    const view = await createImageView(network, vocabulary, image, findBoundingBox(wholeView.foodPatches));
    const regions = clusterPatches(view.foodPatches, view.patchSimilarities, 6)
      .filter((patches) => patches.length >= 0.07 * view.foodPatches.length)
      .sort((left, right) => right.length - left.length);
    const embeddings = [
      normalizeVector(sumVectors([wholeView.embedding, view.embedding])),
      ...(await network.poolPatches(view.encoding, regions.map(createMask))),
    ];
    const similarities = await network.multiplyRows(embeddings, vocabulary.foodMatrix);
    const photoScores = similarities[0]!;
    const dishIndex = findMaxIndex(photoScores);
    if (photoScores[dishIndex]! < MIN_FOOD_SIMILARITY) return { foods: [], suggestions: [] };
    const [dish, ...parts] = [view.foodPatches, ...regions].map((patches, index): RecognizedFood => {
      const scores = sumVectors([similarities[index]!, photoScores], [0.8 * 112, 0.2 * 112]);
      const [best, ...alternatives] = findTopIndices(scores, 4).map((foodIndex) =>
        convertRowToEstimate(vocabulary.foods[foodIndex]!),
      );
      const confidence = Math.max(...calculateSoftmax(scores));
      return {
        ...best!,
        ...findMarker(patches, view.box),
        photoIndex,
        alternatives,
        confidence,
        isLearned: false,
        embedding: embeddings[index]!,
      };
    });
    return vocabulary.foods[dishIndex]!.kind === 'item'
      ? { foods: parts, suggestions: [] }
      : { foods: [dish!], suggestions: parts };
  }

  return async ({ images }) => {
    const results: RecognitionResult[] = [];
    for (const [photoIndex, image] of images.entries()) results.push(await recognizeImage(image, photoIndex));
    const foods = results.flatMap((result) => result.foods);
    const suggestions = results.flatMap((result) => result.suggestions);
    const isFirst = (food: RecognizedFood): boolean =>
      [...foods, ...suggestions].find((other) => isSameFood(other, food)) === food;
    return { foods: foods.filter(isFirst), suggestions: suggestions.filter(isFirst).slice(0, 4) };
  };
}
