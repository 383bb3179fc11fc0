import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Color, type Sharp } from 'sharp';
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

/** Model-labelled shapes in percent of the photo: an ellipse's left, top, right and bottom, or a polygon's points. */
interface Outlines {
  image: string;
  tableware: number[][];
  food: number[][];
}

interface Sample {
  feature: Float32Array;
  coverage: Float32Array;
}

const SIZE = 400;
const LEARNING_RATES = [4, 2, 0.8, 0.2, 0.04];
/** A prime, so that stepping by it visits every sample once, in a mixed order. */
const SHUFFLE_STRIDE = 7919;

function drawShape(shape: number[], color: string): string {
  if (shape.length > 4) return `<polygon points="${shape.join()}" fill="${color}"/>`;
  const [left, top, right, bottom] = shape as [number, number, number, number];
  return `<ellipse cx="${(left + right) / 2}" cy="${(top + bottom) / 2}" rx="${(right - left) / 2}" ry="${(bottom - top) / 2}" fill="${color}"/>`;
}

/** The red, green and blue channels are food, tableware and background. */
function drawMask({ tableware, food }: Outlines): Buffer {
  const shapes = [
    ...tableware.map((shape) => drawShape(shape, '#0f0')),
    ...food.map((shape) => drawShape(shape, '#f00')),
  ];
  return Buffer.from(
    `<svg width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100"><rect width="100" height="100" fill="#00f"/>${shapes.join('')}</svg>`,
  );
}

/** Shows the photo as taken, from further away and from closer, so that the classifier learns no distance. */
async function createZoomLevels(
  input: Buffer | string,
  seed: number,
  background: Color,
  outputSize: number,
): Promise<Buffer[]> {
  const square = await sharp(input)
    .resize(SIZE, SIZE, { fit: 'fill' })
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();
  const [left, top] = [60 + ((seed * 37) % 160), 60 + ((seed * 53) % 160)];
  const levels: Sharp[] = [
    sharp(square),
    sharp(square)
      .flop()
      .extend({ left, top, right: 280 - left, bottom: 280 - top, background }),
    sharp(square).extract({ left: (seed % 2) * 140, top: ((seed >> 1) % 2) * 140, width: 260, height: 260 }),
  ];
  return Promise.all(
    levels.map(async (level) =>
      sharp(await level.toBuffer())
        .resize(outputSize, outputSize, { kernel: 'cubic' })
        .raw()
        .toBuffer(),
    ),
  );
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
  const gray = (seed * 40) % 256;
  const images = await createZoomLevels(
    path.join(photoDirectory, outlines.image),
    seed,
    { r: gray, g: gray, b: gray },
    INPUT_SIZE,
  );
  const masks = await createZoomLevels(drawMask(outlines), seed, '#00f', DINO_GRID_SIZE);
  for (const [level, data] of images.entries()) {
    const features = splitRows(
      await network.extractFeatures({ data, width: INPUT_SIZE, height: INPUT_SIZE }),
      FEATURE_SIZE,
    );
    const coverages = splitRows(
      Float32Array.from(masks[level]!, (byte) => byte / 255),
      3,
    );
    samples.push(...features.map((feature, patch) => ({ feature, coverage: coverages[patch]! })));
  }
}
await writeFile(SURFACE_CLASSIFIER_URL, joinRows(trainClassifier(samples)));
console.info(`Trained on ${samples.length} patches of ${lines.length} photos`);
