import { findMax } from '../math/statistics.ts';
import { calculateDotProduct } from '../math/vectors.ts';
import type { SegmentedPhoto } from '../segmentation/segment-photo.ts';
import type { Scene } from '../vocabulary/prompts.ts';
import type { Vocabulary } from '../vocabulary/vocabulary.ts';

/** How far the best food must lead the best other subject when the surface classifier sees no food, and when it does. */
const MARGIN_WITHOUT_FOOD_SURFACE = 0.02;
const MARGIN_WITH_FOOD_SURFACE = -0.012;
/** A real food is rarely less similar to its name, so a shortfall counts against the margin again. */
const TYPICAL_MIN_SIMILARITY = 0.11;

export function calculateSceneSimilarity(
  { sceneEmbeddings }: Vocabulary,
  scene: Scene,
  embedding: Float32Array,
): number {
  return findMax(sceneEmbeddings[scene].map((subject) => calculateDotProduct(subject, embedding)));
}

export function showsFood(
  vocabulary: Vocabulary,
  { overview, mealEmbedding }: SegmentedPhoto,
  mealSimilarities: Float32Array,
): boolean {
  const similarity = findMax(mealSimilarities);
  const shortfall = Math.max(0, TYPICAL_MIN_SIMILARITY - similarity);
  const margin = similarity - shortfall - calculateSceneSimilarity(vocabulary, 'nonFood', mealEmbedding);
  const foodProbability = findMax(overview.food);
  return (
    margin > foodProbability * MARGIN_WITH_FOOD_SURFACE + (1 - foodProbability) * MARGIN_WITHOUT_FOOD_SURFACE
  );
}
