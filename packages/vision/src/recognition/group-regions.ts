import { calculateSum, findMax, findMaxIndex } from '../math/statistics.ts';
import { calculateDotProduct, normalizeVector, sumVectors } from '../math/vectors.ts';
import { measureContact } from '../segmentation/patch-grid.ts';
import type { Region } from '../segmentation/segment-photo.ts';
import type { VocabularyFood } from '../vocabulary/vocabulary.ts';
import { listStems } from './name-words.ts';

const BASE_AFFINITY = 0.33;
/** How much each cue changes the affinity of two groups. */
const CUE_WEIGHTS = {
  featureDistance: 1,
  namingLoss: 6,
  contact: 0.5,
  staple: 0.3,
  ingredient: 0.2,
  smallness: 0.12,
};
const MAX_NAMING_LOSS = 0.04;
/** A group with less of the food than this needs more evidence to stay separate. */
const SMALL_SHARE = 0.2;
/** A small part of a meal is more often a plain food than a composed dish: kimchi, not kimchi fried rice. */
const SIDE_DISH_PENALTY = 0.008;
/** The weight of the whole meal's similarities in a group's scores grows with the group's share. */
const MEAL_WEIGHT = { minimum: 0.15, range: 0.45 };

interface ScoredRegion extends Region {
  /** The cosine of `embedding` with each food of the vocabulary. */
  similarities: Float32Array;
}

export interface FoodGroup extends ScoredRegion {
  /** Its fraction of the photo's food. */
  share: number;
  /** `similarities`, adjusted by the context. */
  scores: Float32Array;
  bestIndex: number;
}

interface ScoringContext {
  foods: readonly VocabularyFood[];
  mealSimilarities: Float32Array;
  /** Added to each food's score. */
  priors: Float32Array;
}

interface Merge {
  parts: FoodGroup[];
  union: FoodGroup;
  /** Negative when the parts are separate foods. */
  affinity: number;
}

function mergeRegions(left: ScoredRegion, right: ScoredRegion): ScoredRegion {
  const areas = [left.area, right.area];
  const embedding = sumVectors([left.embedding, right.embedding], areas);
  const length = Math.sqrt(calculateDotProduct(embedding, embedding));
  return {
    patches: [...left.patches, ...right.patches],
    area: left.area + right.area,
    feature: normalizeVector(sumVectors([left.feature, right.feature], areas)),
    embedding: normalizeVector(embedding),
    similarities: sumVectors(
      [left.similarities, right.similarities],
      areas.map((area) => area / length),
    ),
  };
}

function createGroup(
  region: ScoredRegion,
  share: number,
  { foods, mealSimilarities, priors }: ScoringContext,
): FoodGroup {
  const mealWeight = MEAL_WEIGHT.minimum + MEAL_WEIGHT.range * share;
  const scores = sumVectors([region.similarities, mealSimilarities, priors], [1 - mealWeight, mealWeight, 1]);
  foods.forEach(({ kind }, index) => {
    if (kind === 'dish') scores[index]! -= SIDE_DISH_PENALTY * (1 - share);
  });
  return { ...region, share, scores, bestIndex: findMaxIndex(scores) };
}

/** Matches by any word, because a recipe says `Raw egg` where a photo shows `Fried egg`. */
function hasIngredient(dish: VocabularyFood, food: VocabularyFood): boolean {
  const stems = listStems(food.food_name);
  return (
    dish.kind === 'dish' &&
    dish.ingredients.some(({ name }) => listStems(name).some((stem) => stems.includes(stem)))
  );
}

/** Rice and bread are served in or against other foods, and are still foods of their own. */
function isStapleBeside(food: VocabularyFood, other: VocabularyFood, isTouching: boolean): boolean {
  return (
    food.category === 'grains' && other.category !== 'grains' && !(isTouching && hasIngredient(other, food))
  );
}

/** Returns the score that two regions lose by sharing one name: 0 when their best names are equal. */
function calculateNamingLoss(left: Float32Array, right: Float32Array): number {
  return findMax(left) + findMax(right) - findMax(sumVectors([left, right]));
}

function proposeMerge(left: FoodGroup, right: FoodGroup, context: ScoringContext): Merge {
  const [small, large] = left.area < right.area ? [left, right] : [right, left];
  const union = createGroup(mergeRegions(small, large), small.share + large.share, context);
  const smallFood = context.foods[small.bestIndex]!;
  const largeFood = context.foods[large.bestIndex]!;
  const namingLoss = calculateNamingLoss(small.scores, large.scores);
  const contact = measureContact(small.patches, large.patches);
  const hasStaple =
    isStapleBeside(smallFood, largeFood, contact > 0) || isStapleBeside(largeFood, smallFood, contact > 0);
  const isIngredient = contact > 0 && hasIngredient(context.foods[union.bestIndex]!, smallFood);
  const affinity =
    BASE_AFFINITY -
    CUE_WEIGHTS.featureDistance * (1 - calculateDotProduct(small.feature, large.feature)) -
    CUE_WEIGHTS.namingLoss * Math.min(MAX_NAMING_LOSS, namingLoss) -
    CUE_WEIGHTS.staple * Number(hasStaple) +
    CUE_WEIGHTS.contact * contact +
    CUE_WEIGHTS.ingredient * Number(isIngredient) +
    CUE_WEIGHTS.smallness * Math.max(0, Math.log(SMALL_SHARE / small.share));
  return {
    parts: [small, large],
    union,
    affinity: smallFood === largeFood ? Math.max(0, affinity) : affinity,
  };
}

/** Merges regions, the most alike first, until each group is one food. Returns the largest group first. */
export function groupRegions(regions: ScoredRegion[], context: ScoringContext): FoodGroup[] {
  const totalArea = calculateSum(regions.map(({ area }) => area));
  let groups = regions.map((region) => createGroup(region, region.area / totalArea, context));
  let merges = groups.flatMap((group, index) =>
    groups.slice(0, index).map((other) => proposeMerge(group, other, context)),
  );
  while (merges.some(({ affinity }) => affinity >= 0)) {
    const { parts, union } = merges[findMaxIndex(merges.map(({ affinity }) => affinity))]!;
    groups = groups.filter((group) => !parts.includes(group));
    merges = merges.filter((merge) => merge.parts.every((part) => groups.includes(part)));
    merges.push(...groups.map((group) => proposeMerge(group, union, context)));
    groups.push(union);
  }
  return groups.sort((left, right) => right.area - left.area);
}
