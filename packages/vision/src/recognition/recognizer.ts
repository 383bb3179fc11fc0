import { MAX_FOOD_COUNT, MAX_SUGGESTION_COUNT } from '@meal-logging/domain';
import { sumVectors } from '../math/vectors.ts';
import type { VisionNetwork } from '../network/vision-network.ts';
import type { SegmentedPhoto } from '../segmentation/segment-photo.ts';
import type {
  CorrectionExample,
  RecognitionRequest,
  RecognitionResult,
  RecognizedFood,
  RgbImage,
} from '../types.ts';
import type { Vocabulary } from '../vocabulary/vocabulary.ts';
import { applyMentions } from './apply-mentions.ts';
import { combinePhotos, type PhotoResult } from './combine-photos.ts';
import { applyCorrection, type ScoredExample } from './corrections.ts';
import { groupRegions } from './group-regions.ts';
import { calculateNoteBonuses, excludeNames, readHints, selectExamples, type Hints } from './hints.ts';
import { nameGroup } from './name-group.ts';
import { estimateVolumes } from './portions.ts';
import { createUnmarkedFood, mergeEqualNames } from './recognized-food.ts';
import { showsFood } from './scene.ts';

/** A smaller share of the photo's food is usually a garnish or the edge of another plate, so it is only suggested. */
const MIN_COUNTED_SHARE = 0.035;

interface RecognizerDependencies extends Pick<VisionNetwork, 'multiplyRows'> {
  vocabulary: Vocabulary;
  segmentPhoto(image: RgbImage): Promise<SegmentedPhoto>;
}

/** Returns null when the photo shows no food. */
async function recognizePhoto(
  { vocabulary, multiplyRows }: RecognizerDependencies,
  photo: SegmentedPhoto,
  { photoIndex, hints, examples }: { photoIndex: number; hints: Hints; examples: ScoredExample[] },
): Promise<PhotoResult | null> {
  const { foods, foodMatrix } = vocabulary;
  const similarities = await multiplyRows(
    [...photo.regions.map(({ embedding }) => embedding), photo.mealEmbedding],
    foodMatrix,
  );
  const mealSimilarities = similarities.at(-1)!;
  if (!showsFood(vocabulary, photo, mealSimilarities)) return null;

  const regions = photo.regions.map((region, index) => ({ ...region, similarities: similarities[index]! }));
  let groups = groupRegions(regions, { foods, mealSimilarities, priors: hints.priors });
  const noteBonuses = calculateNoteBonuses(vocabulary, hints, groups);
  if (noteBonuses.some(Boolean)) {
    groups = groupRegions(regions, {
      foods,
      mealSimilarities,
      priors: sumVectors([hints.priors, noteBonuses]),
    });
  }
  const volumes = estimateVolumes(vocabulary, photo, groups);
  const result: PhotoResult = { photo, foods: [], suggestions: [] };
  for (const [index, group] of groups.entries()) {
    const allowedGroup = excludeNames(group, hints, noteBonuses);
    const food = { ...nameGroup(foods, photo, allowedGroup ?? group, volumes[index]!), photoIndex };
    const correctedFood = applyCorrection(food, group, selectExamples(examples, hints, food.name));
    const isCounted = correctedFood.isLearned || (allowedGroup !== null && group.share >= MIN_COUNTED_SHARE);
    (isCounted ? result.foods : result.suggestions).push(correctedFood);
  }
  return { ...result, foods: mergeEqualNames(result.foods) };
}

/** Ignores an embedding of another size, which another model stored. */
async function scoreExamples(
  { vocabulary, multiplyRows }: RecognizerDependencies,
  allExamples: CorrectionExample[],
): Promise<ScoredExample[]> {
  const examples = allExamples.filter(
    ({ embedding }) => embedding.length === vocabulary.foods[0]?.embedding.length,
  );
  if (examples.length === 0) return [];
  const similarities = await multiplyRows(
    examples.map(({ embedding }) => embedding),
    vocabulary.foodMatrix,
  );
  return examples.map((example, index) => ({ ...example, similarities: similarities[index]! }));
}

function listAccompaniments(
  { catalogIndex }: Vocabulary,
  foods: readonly RecognizedFood[],
): RecognizedFood[] {
  return foods
    .flatMap(({ name }) => catalogIndex.findByName(name)?.servedWith ?? [])
    .flatMap((name) => catalogIndex.findByName(name) ?? [])
    .map(createUnmarkedFood);
}

export function createRecognizer(
  dependencies: RecognizerDependencies,
): (request: RecognitionRequest) => Promise<RecognitionResult> {
  const { vocabulary, segmentPhoto } = dependencies;
  return async (request) => {
    const hints = readHints(vocabulary, request);
    const examples = await scoreExamples(dependencies, request.examples);
    const results: PhotoResult[] = [];
    for (const [photoIndex, image] of request.images.entries()) {
      const result = await recognizePhoto(dependencies, await segmentPhoto(image), {
        photoIndex,
        hints,
        examples,
      });
      if (result) results.push(result);
    }
    const meal = combinePhotos(results);
    if (results.length === 0) return meal;
    // A note that excludes everything in the photos must not turn them into "no food".
    if (meal.foods.length === 0) meal.foods = meal.suggestions.slice(0, 1);

    const { foods, suggestions } = applyMentions(meal, hints.mentions, vocabulary.catalogIndex);
    const candidates = [...suggestions, ...listAccompaniments(vocabulary, foods)];
    const hasNewName = (food: RecognizedFood): boolean =>
      [...foods, ...candidates].find(({ name }) => name === food.name) === food;
    return {
      foods: foods.slice(0, MAX_FOOD_COUNT),
      suggestions: candidates
        .filter((food) => !foods.includes(food) && hasNewName(food))
        .slice(0, MAX_SUGGESTION_COUNT),
    };
  };
}
