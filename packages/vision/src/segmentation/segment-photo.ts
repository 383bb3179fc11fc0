import { findMax } from '../math/statistics.ts';
import { joinRows, normalizeVector, splitRows, sumVectors } from '../math/vectors.ts';
import { FEATURE_SIZE } from '../network/dino-graph.ts';
import { SIGLIP_GRID_SIZE } from '../network/siglip-graphs.ts';
import type { VisionNetwork } from '../network/vision-network.ts';
import type { RgbImage } from '../types.ts';
import { clusterPatches } from './cluster-patches.ts';
import { cropImage } from './crop-image.ts';
import { findPatchAt, getPatchCenter, getPatchDistance, WHOLE_PHOTO, type Box } from './patch-grid.ts';
import type { SurfaceClassifier } from './surface-classifier.ts';
import {
  createSurfaceMap,
  findFoodBox,
  findFoodComponents,
  measureFoodArea,
  type SurfaceMap,
} from './surface-map.ts';
import { createViewMask, selectViews, type View } from './views.ts';

/** More than a meal has foods: merging regions later is reliable, and splitting them is not. */
const REGION_COUNT = 12;
/** The cosine that two patches lose per patch between them, which keeps a region in one bowl. */
const DISTANCE_PENALTY = 0.03;

/** Food patches that look alike. */
export interface Region {
  /** Indices into the grid of `SegmentedPhoto.box`. */
  patches: number[];
  /** The fraction of the photo that it covers. */
  area: number;
  /** The unit mean of its DINOv2 features. */
  feature: Float32Array;
  /** Its unit SigLIP embedding. */
  embedding: Float32Array;
}

export interface SegmentedPhoto {
  /** The surfaces of the whole photo. */
  overview: SurfaceMap;
  /** The part of the photo that holds food. */
  box: Box;
  regions: Region[];
  /** The unit embedding of all the food together. */
  mealEmbedding: Float32Array;
  /** The unit embedding of the uncropped photo. */
  sceneEmbedding: Float32Array;
}

export async function segmentPhoto(
  network: VisionNetwork,
  classifier: SurfaceClassifier,
  image: RgbImage,
): Promise<SegmentedPhoto> {
  async function mapSurfaces(box: Box): Promise<SurfaceMap> {
    const features = await network.extractFeatures(await cropImage(image, box));
    return createSurfaceMap(classifier, splitRows(features, FEATURE_SIZE), box);
  }

  const overview = await mapSurfaces(WHOLE_PHOTO);
  const map = await mapSurfaces(findFoodBox(overview));
  const components = findFoodComponents(map);
  const cosines = await network.multiplyRows(map.features, joinRows(map.features));
  const similarities = cosines.map((row, patch) =>
    row.map((cosine, other) => cosine - DISTANCE_PENALTY * getPatchDistance(patch, other)),
  );
  // Without a food surface, as with a can or a wrapper, the components are noise and must not become several foods.
  const clusters = clusterPatches(
    components.flat(),
    similarities,
    findMax(map.food) > 0.5 ? REGION_COUNT : 1,
  );

  async function embedView(view: View): Promise<{ whole: Float32Array; parts: Float32Array[] }> {
    const encoding = await network.encodePatches(await cropImage(image, view.box, view.isMirrored));
    const masks = clusters.map((patches) => createViewMask(map, patches, view));
    const [whole, ...embeddings] = await network.poolPatches(encoding, [
      new Float32Array(SIGLIP_GRID_SIZE ** 2).fill(1),
      ...masks,
    ]);
    const isVisible = (patch: number): boolean => findPatchAt(getPatchCenter(patch, map.box), view.box) >= 0;
    // A view counts in proportion to how much of the region it shows.
    const parts = clusters.map((patches, index) =>
      sumVectors([embeddings[index]!], [patches.filter(isVisible).length / patches.length]),
    );
    return { whole: whole!, parts };
  }

  const { mealViews, sideViews } = selectViews(map.box, components);
  const viewEmbeddings = [await embedView({ box: WHOLE_PHOTO, isMirrored: true })];
  for (const view of [...mealViews, ...sideViews]) viewEmbeddings.push(await embedView(view));
  return {
    overview,
    box: map.box,
    regions: clusters.map((patches, index) => ({
      patches,
      area: measureFoodArea(map, patches),
      feature: normalizeVector(sumVectors(patches.map((patch) => map.features[patch]!))),
      embedding: normalizeVector(sumVectors(viewEmbeddings.map(({ parts }) => parts[index]!))),
    })),
    mealEmbedding: normalizeVector(
      sumVectors(viewEmbeddings.slice(0, 1 + mealViews.length).map(({ whole }) => whole)),
    ),
    sceneEmbedding: viewEmbeddings[0]!.whole,
  };
}
