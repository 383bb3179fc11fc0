import { clampValue, MAX_GRAMS, MIN_GRAMS } from '@meal-logging/domain';
import { isMeasureUnit } from '@meal-logging/foods';
import { calculateSoftmax, calculateSum } from '../math/statistics.ts';
import { calculateDotProduct, sumVectors } from '../math/vectors.ts';
import { measureContact } from '../segmentation/patch-grid.ts';
import type { SegmentedPhoto } from '../segmentation/segment-photo.ts';
import { measureContainerArea } from '../segmentation/surface-map.ts';
import { findWholeUnit, type Container } from '../vocabulary/prompts.ts';
import type { Vocabulary, VocabularyFood } from '../vocabulary/vocabulary.ts';
import type { FoodGroup } from './group-regions.ts';
import { calculateSceneSimilarity } from './scene.ts';

export interface VolumeEstimate {
  milliliters: number;
  /** From 0 to 1: its weight against the food's typical serving. */
  reliability: number;
}

/** The volume of food that covers half of each container, and how far the container must lead to be believed. */
const CONTAINERS: Record<Container, VolumeEstimate & { margin: number }> = {
  plate: { milliliters: 390, reliability: 0.7, margin: 0 },
  bowl: { milliliters: 360, reliability: 0.6, margin: 0 },
  smallBowl: { milliliters: 190, reliability: 0.6, margin: 0 },
  pan: { milliliters: 900, reliability: 0.8, margin: 0.015 },
  table: { milliliters: 900, reliability: 0.35, margin: 0 },
  none: { milliliters: 300, reliability: 0.15, margin: 0.01 },
};
const CONTAINER_LOGIT_SCALE = 200;
const MAX_SEPARATE_CONTACT = 0.3;
const MAX_COVERAGE = 0.8;
/** A heap grows in height as it grows in width. */
const HEAP_EXPONENT = 1.5;
const DEFAULT_GRAMS_PER_MILLILITER = 0.7;
const MAX_SERVINGS = 5;
/** Less than this fraction of a piece is a cut of it, such as apple slices. */
const MIN_COUNTED_FRACTION = 0.7;
const MIN_WHOLE_SIMILARITY = 0.009;
const HELPING_UNIT_PATTERN = /^(bowl|plate|portion|serving|side dish|pot|glass|mug|jar|bag|handful)$/;

/** Compares areas with the container's, never with the photo's, so the camera's distance cancels out. */
export function estimateVolumes(
  vocabulary: Vocabulary,
  photo: SegmentedPhoto,
  groups: FoodGroup[],
): VolumeEstimate[] {
  const containers = Object.keys(CONTAINERS) as Container[];
  const probabilities = calculateSoftmax(
    Float32Array.from(
      containers,
      (name) =>
        CONTAINER_LOGIT_SCALE *
        (calculateSceneSimilarity(vocabulary, name, photo.sceneEmbedding) - CONTAINERS[name].margin),
    ),
  );
  const foodArea = calculateSum(photo.regions.map(({ area }) => area));
  const coverage = Math.min(MAX_COVERAGE, foodArea / measureContainerArea(photo.overview));

  const separateGroups = groups.slice(1).filter((group) => {
    const otherPatches = groups.flatMap((other) => (other === group ? [] : other.patches));
    return measureContact(group.patches, otherPatches) < MAX_SEPARATE_CONTACT;
  });
  const mainShare = 1 - calculateSum(separateGroups.map(({ share }) => share));

  /** A plate holds separate heaps, but a food apart from a bowl or pan is in a dish of its own. */
  function estimateInContainer(group: FoodGroup, name: Container): VolumeEstimate {
    const holdsAllFood = name === 'plate' || name === 'table';
    if (!holdsAllFood && separateGroups.includes(group)) return estimateInContainer(group, 'table');
    const { milliliters, reliability } = CONTAINERS[name];
    const share = holdsAllFood ? group.share : group.share / mainShare;
    return { milliliters: milliliters * (2 * coverage) ** HEAP_EXPONENT * share, reliability };
  }

  return groups.map((group) => {
    const estimates = containers.map((name) => estimateInContainer(group, name));
    const calculateExpectation = (getValue: (estimate: VolumeEstimate) => number): number =>
      calculateSum(estimates.map((estimate, index) => probabilities[index]! * getValue(estimate)));
    return {
      milliliters: Math.exp(calculateExpectation(({ milliliters }) => Math.log(milliliters))),
      reliability: calculateExpectation(({ reliability }) => reliability),
    };
  });
}

export function convertVolumeToGrams(
  food: VocabularyFood,
  { milliliters, reliability }: VolumeEstimate,
): number {
  if (food.kind === 'drink') return food.serving_weight_grams;
  const density = food.units.find(({ name }) => name === 'ml')?.grams ?? DEFAULT_GRAMS_PER_MILLILITER;
  const servings = ((milliliters * density) / food.serving_weight_grams) ** reliability;
  return food.serving_weight_grams * Math.min(MAX_SERVINGS, servings);
}

/** Rounds to a whole count of a food that is counted, and to 5 g otherwise. */
export function roundPortion({ units: [unit] }: VocabularyFood, grams: number): number {
  const isCounted =
    unit &&
    !isMeasureUnit(unit.name) &&
    !HELPING_UNIT_PATTERN.test(unit.name) &&
    grams >= MIN_COUNTED_FRACTION * unit.grams;
  const step = isCounted ? unit.grams : grams < 20 ? 1 : 5;
  return clampValue(Math.round(grams / step) * step, MIN_GRAMS, MAX_GRAMS);
}

/** A minor group that borders closely on other food, such as the fruit on a cake, is a part of that food. */
function isPartOfLargerFood({ patches, share }: FoodGroup, { regions }: SegmentedPhoto): boolean {
  const otherPatches = regions
    .flatMap((region) => region.patches)
    .filter((patch) => !patches.includes(patch));
  return share < 0.5 && measureContact(patches, otherPatches) >= MAX_SEPARATE_CONTACT;
}

/** Returns the weight of a whole pizza, loaf or apple when the photo shows one, and 0 for a slice. */
export function getMinimumGrams(food: VocabularyFood, group: FoodGroup, photo: SegmentedPhoto): number {
  const embedding = sumVectors([group.embedding, photo.mealEmbedding], [0.5, 0.5]);
  const isWhole =
    food.wholeDirection && calculateDotProduct(embedding, food.wholeDirection) > MIN_WHOLE_SIMILARITY;
  if (!isWhole || (food.category !== 'fruit' && isPartOfLargerFood(group, photo))) return 0;
  return findWholeUnit(food)!.grams;
}
