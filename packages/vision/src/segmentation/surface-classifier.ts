import { readFile } from 'node:fs/promises';
import { calculateSoftmax } from '../math/statistics.ts';
import { calculateDotProduct, splitRows } from '../math/vectors.ts';
import { FEATURE_SIZE } from '../network/dino-graph.ts';

export const SURFACE_CLASSIFIER_URL = new URL('../../assets/surface-classifier.bin', import.meta.url);

/** A logistic regression on a patch's features: one row of weights each for food, tableware and background. */
export type SurfaceClassifier = Float32Array[];

export async function loadSurfaceClassifier(): Promise<SurfaceClassifier> {
  return splitRows(
    new Float32Array(new Uint8Array(await readFile(SURFACE_CLASSIFIER_URL)).buffer),
    FEATURE_SIZE,
  );
}

/** Returns the fractions of the patch that food, tableware and background cover. */
export function classifySurface(classifier: SurfaceClassifier, feature: Float32Array): Float32Array {
  return calculateSoftmax(Float32Array.from(classifier, (weights) => calculateDotProduct(weights, feature)));
}
