import { clampValue, MAX_ALTERNATIVE_COUNT } from '@meal-logging/domain';
import { convertRowToEstimate } from '@meal-logging/foods';
import { calculateSoftmax, calculateSum, findMax, findMaxIndex, findTopIndices } from '../math/statistics.ts';
import { calculateDotProduct } from '../math/vectors.ts';
import { findInnermostPatch, getPatchCenter } from '../segmentation/patch-grid.ts';
import type { SegmentedPhoto } from '../segmentation/segment-photo.ts';
import type { RecognizedFood } from '../types.ts';
import type { VocabularyFood } from '../vocabulary/vocabulary.ts';
import type { FoodGroup } from './group-regions.ts';
import { convertVolumeToGrams, getMinimumGrams, roundPortion, type VolumeEstimate } from './portions.ts';

const CANDIDATE_COUNT = 12;
const LOGIT_SCALE = 70;
/** The score that a name loses per unit of log ratio between its kcal and the candidates' expected kcal. */
const KCAL_RISK_WEIGHT = 0.015;
/** Keeps the ratio of two small kcal values from counting as a large error. */
const KCAL_RATIO_OFFSET = 20;
const MAX_PORTION_ADJUSTMENT = 1.3;
/** The score that an alternative loses per unit of cosine with a name that is already offered. */
const REDUNDANCY_PENALTY = 0.4;
/** A logistic model of whether the name is right. */
const CONFIDENCE_MODEL = { intercept: -0.1, logProbability: 1.6, score: 22 };

function calculateConfidence(probability: number, score: number): number {
  const logit =
    CONFIDENCE_MODEL.intercept +
    CONFIDENCE_MODEL.logProbability * Math.log(probability) +
    CONFIDENCE_MODEL.score * score;
  return 1 / (1 + Math.exp(-logit));
}

/** Returns the index of the runner-up, then those of likely names that are not variants of the ones before. */
function selectAlternatives(
  candidates: { food: VocabularyFood; score: number }[],
  bestIndex: number,
): number[] {
  const indices = [bestIndex];
  while (indices.length < Math.min(candidates.length, 1 + MAX_ALTERNATIVE_COUNT)) {
    const penalty = indices.length === 1 ? 0 : REDUNDANCY_PENALTY;
    const scores = candidates.map(({ food, score }, index) => {
      const cosines = indices.map((other) =>
        calculateDotProduct(food.embedding, candidates[other]!.food.embedding),
      );
      return indices.includes(index) ? -Infinity : score - penalty * findMax(cosines);
    });
    indices.push(findMaxIndex(scores));
  }
  return indices.slice(1);
}

/**
 * Look-alikes can differ fivefold in energy (feta and egg whites). So a near tie goes to the name whose kcal is
 * closest to the expectation over all likely names, and its portion moves a little towards that expectation.
 */
export function nameGroup(
  foods: readonly VocabularyFood[],
  photo: SegmentedPhoto,
  group: FoodGroup,
  volume: VolumeEstimate,
): Omit<RecognizedFood, 'photoIndex'> {
  const candidates = findTopIndices(group.scores, CANDIDATE_COUNT)
    .filter((index) => Number.isFinite(group.scores[index]))
    .map((index) => {
      const food = foods[index]!;
      const { grams, kcal } = convertRowToEstimate(food, convertVolumeToGrams(food, volume));
      return { food, grams, kcal, score: group.scores[index]! };
    });
  const probabilities = calculateSoftmax(Float32Array.from(candidates, ({ score }) => LOGIT_SCALE * score));
  const expectedKcal = calculateSum(candidates.map(({ kcal }, index) => probabilities[index]! * kcal));
  // A drink has the size of its glass or cup, whatever it is.
  const kcalRatios = candidates.map(({ food, kcal }) =>
    food.kind === 'drink' ? 1 : (expectedKcal + KCAL_RATIO_OFFSET) / (kcal + KCAL_RATIO_OFFSET),
  );
  const bestIndex = findMaxIndex(
    candidates.map(({ score }, index) => score - KCAL_RISK_WEIGHT * Math.abs(Math.log(kcalRatios[index]!))),
  );
  const adjustment = clampValue(kcalRatios[bestIndex]!, 1 / MAX_PORTION_ADJUSTMENT, MAX_PORTION_ADJUSTMENT);
  const estimates = candidates.map(({ food, grams }, index) =>
    convertRowToEstimate(
      food,
      Math.max(
        getMinimumGrams(food, group, photo),
        roundPortion(food, index === bestIndex ? grams * adjustment : grams),
      ),
    ),
  );
  return {
    ...estimates[bestIndex]!,
    ...getPatchCenter(findInnermostPatch(group.patches), photo.box),
    confidence: calculateConfidence(probabilities[bestIndex]!, candidates[bestIndex]!.score),
    alternatives: selectAlternatives(candidates, bestIndex).map((index) => estimates[index]!),
    isLearned: false,
    embedding: group.embedding,
  };
}
