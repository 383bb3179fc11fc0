import { calculateSum } from '../math/statistics.ts';
import { ALL_PATCHES, findBoundingBox, findComponents, findEnclosedPatches, type Box } from './patch-grid.ts';
import { classifySurface, type SurfaceClassifier } from './surface-classifier.ts';

/** A group of food patches this much smaller than the largest is a crumb or a classification error. */
const MIN_COMPONENT_RATIO = 0.04;

/** What each patch of `box` shows. `food` and `tableware` are the fractions of the patch that they cover. */
export interface SurfaceMap {
  box: Box;
  features: Float32Array[];
  food: number[];
  tableware: number[];
}

export function createSurfaceMap(
  classifier: SurfaceClassifier,
  features: Float32Array[],
  box: Box,
): SurfaceMap {
  const coverages = features.map((feature) => classifySurface(classifier, feature));
  return {
    box,
    features,
    food: coverages.map(([food]) => food!),
    tableware: coverages.map(([, tableware]) => tableware!),
  };
}

/** Returns at least one component, largest first, because the threshold is relative to the best patch. */
export function findFoodComponents({ food }: SurfaceMap): number[][] {
  const threshold = Math.max(...food) / 2;
  const components = findComponents(ALL_PATCHES.filter((patch) => food[patch]! >= threshold));
  return components.filter(({ length }) => length >= components[0]!.length * MIN_COMPONENT_RATIO);
}

export function findFoodBox(map: SurfaceMap): Box {
  return findBoundingBox(findFoodComponents(map).flat(), map.box, 1);
}

function measureArea(box: Box, coverages: number[], patches: readonly number[]): number {
  return (
    (calculateSum(patches.map((patch) => coverages[patch]!)) * box.width * box.height) / ALL_PATCHES.length
  );
}

/** Returns the fraction of the photo that the food in `patches` covers. */
export function measureFoodArea({ box, food }: SurfaceMap, patches: readonly number[]): number {
  return measureArea(box, food, patches);
}

/** Returns the fraction of the photo that the largest plate, bowl or pan covers, with its food. */
export function measureContainerArea({ box, food, tableware }: SurfaceMap): number {
  const coverages = ALL_PATCHES.map((patch) => food[patch]! + tableware[patch]!);
  const [patches = []] = findComponents(ALL_PATCHES.filter((patch) => coverages[patch]! > 0.5));
  // A container has no holes, but its glare and shadows are often classified as background.
  const enclosedPatches = findEnclosedPatches(patches);
  for (const patch of enclosedPatches) coverages[patch] = 1;
  return measureArea(box, coverages, [...new Set([...patches, ...enclosedPatches])]);
}
