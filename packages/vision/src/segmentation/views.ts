import { SIGLIP_GRID_SIZE } from '../network/siglip-graphs.ts';
import { clusterPatches } from './cluster-patches.ts';
import {
  ALL_PATCHES,
  findBoundingBox,
  findPatchAt,
  getPatchCenter,
  getPatchDistance,
  type Box,
} from './patch-grid.ts';
import type { SurfaceMap } from './surface-map.ts';

/** An all-zero mask would pool to NaN. */
const MIN_MASK_WEIGHT = 1e-9;
/** A crop to a larger fraction of the photo shows little that the uncropped photo does not. */
const MAX_USEFUL_CROP_AREA = 0.6;
const MAX_SIDE_VIEW_COUNT = 2;
const PROXIMITIES = ALL_PATCHES.map((patch) =>
  Float32Array.from(ALL_PATCHES, (other) => 1 - getPatchDistance(patch, other) ** 2),
);

/** The part of a photo that one SigLIP pass reads. Mirroring makes overlapping views err differently. */
export interface View {
  box: Box;
  isMirrored: boolean;
}

/** Projects `patches` onto the SigLIP grid of `view`, with 2 x 2 samples per cell. */
export function createViewMask(
  map: SurfaceMap,
  patches: readonly number[],
  { box, isMirrored }: View,
): Float32Array {
  const members = new Set(patches);
  const coverages = new Float32Array(SIGLIP_GRID_SIZE ** 2);
  const sampleGridSize = 2 * SIGLIP_GRID_SIZE;
  for (let sample = 0; sample < sampleGridSize ** 2; sample++) {
    const patch = findPatchAt(getPatchCenter(sample, box, sampleGridSize), map.box);
    if (!members.has(patch)) continue;
    const row = Math.floor(sample / sampleGridSize / 2);
    const column = Math.floor((sample % sampleGridSize) / 2);
    coverages[row * SIGLIP_GRID_SIZE + (isMirrored ? SIGLIP_GRID_SIZE - 1 - column : column)]! +=
      map.food[patch]! / 4;
  }
  // Squaring weakens the cells that the region shares with its neighbours.
  return coverages.map((coverage) => coverage ** 2 + MIN_MASK_WEIGHT);
}

/** Chooses the crops to read besides the whole photo. `components` are the food's patches in `box`, largest first. */
export function selectViews(
  box: Box,
  [mainPatches = [], ...sideComponents]: number[][],
): { mealViews: View[]; sideViews: View[] } {
  const mainView = { box: findBoundingBox(mainPatches, box, 0), isMirrored: true };
  if (sideComponents.length === 0 || box.width * box.height <= MAX_USEFUL_CROP_AREA) {
    return { mealViews: [{ box, isMirrored: false }, mainView], sideViews: [] };
  }
  const sideClusters = clusterPatches(
    sideComponents.flat(),
    PROXIMITIES,
    Math.min(MAX_SIDE_VIEW_COUNT, sideComponents.length),
  );
  return {
    mealViews: [mainView],
    sideViews: sideClusters.map((patches) => ({ box: findBoundingBox(patches, box, 1), isMirrored: false })),
  };
}
