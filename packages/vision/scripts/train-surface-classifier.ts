import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createRange } from '../src/math/statistics.ts';
import { joinRows, splitRows } from '../src/math/vectors.ts';
import { DINO_GRID_SIZE, FEATURE_SIZE } from '../src/network/dino-graph.ts';
import { createVisionNetwork, INPUT_SIZE } from '../src/network/vision-network.ts';
import {
  classifySurface,
  SURFACE_CLASSIFIER_URL,
  type SurfaceClassifier,
} from '../src/segmentation/surface-classifier.ts';
import { readModelOptions } from '../src/weights/environment-options.ts';
import { loadVisionWeights } from '../src/weights/safetensors.ts';
import { createTrainingImages, type Outlines } from './training-images.ts';

interface Sample {
  feature: Float32Array;
  coverage: Float32Array;
}

const LEARNING_RATES = [4, 2, 0.8, 0.2, 0.04];
/** A prime, so that stepping by it visits every sample once, in a mixed order. */
const SHUFFLE_STRIDE = 7919;

function readPixels(image: Buffer, size: number): Promise<Buffer> {
  return sharp(image).removeAlpha().resize(size, size, { kernel: 'cubic' }).raw().toBuffer();
}

function trainClassifier(samples: Sample[]): SurfaceClassifier {
  const classifier = createRange(3).map(() => new Float32Array(FEATURE_SIZE));
  for (const learningRate of LEARNING_RATES) {
    for (let step = 0; step < samples.length; step++) {
      const { feature, coverage } = samples[(step * SHUFFLE_STRIDE) % samples.length]!;
      classifySurface(classifier, feature).forEach((predicted, surface) => {
        const stepSize = learningRate * (coverage[surface]! - predicted);
        const weights = classifier[surface]!;
        for (let index = 0; index < FEATURE_SIZE; index++) weights[index]! += stepSize * feature[index]!;
      });
    }
  }
  return classifier;
}

const [photoDirectory] = process.argv.slice(2);
if (!photoDirectory) throw new Error('Usage: train-surface-classifier.ts DIRECTORY');
const network = await createVisionNetwork(await loadVisionWeights(readModelOptions(process.env)));
const lines = (await readFile(new URL('surface-outlines.jsonl', import.meta.url), 'utf8')).trim().split('\n');
const samples: Sample[] = [];
for (const [seed, line] of lines.entries()) {
  const outlines: Outlines = JSON.parse(line);
  const filePath = path.join(photoDirectory, outlines.image);
  for (const { photo, mask } of await createTrainingImages(filePath, outlines, seed)) {
    const data = await readPixels(photo, INPUT_SIZE);
    const features = splitRows(
      await network.extractFeatures({ data, width: INPUT_SIZE, height: INPUT_SIZE }),
      FEATURE_SIZE,
    );
    const coverages = splitRows(
      Float32Array.from(await readPixels(mask, DINO_GRID_SIZE), (byte) => byte / 255),
      3,
    );
    samples.push(...features.map((feature, patch) => ({ feature, coverage: coverages[patch]! })));
  }
}
await writeFile(SURFACE_CLASSIFIER_URL, joinRows(trainClassifier(samples)));
console.info(`Trained on ${samples.length} patches of ${lines.length} photos`);
