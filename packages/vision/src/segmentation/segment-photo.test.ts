import sharp from 'sharp';
import { expect, it } from 'vitest';
import { multiplyRows } from '../../test/synthetic-meal.ts';
import { calculateSum, findMaxIndex } from '../math/statistics.ts';
import { joinRows, normalizeVector, splitRows, sumVectors } from '../math/vectors.ts';
import { FEATURE_SIZE } from '../network/dino-graph.ts';
import { findInnermostPatch, getPatchCenter } from './patch-grid.ts';
import { segmentPhoto } from './segment-photo.ts';
import { measureContainerArea } from './surface-map.ts';

const createFeature = (values) =>
  Float32Array.from({ length: FEATURE_SIZE }, (_, index) => values[index] ?? 0);

async function readPatchColors({ data, width, height }, gridSize) {
  const image = sharp(data, { raw: { width, height, channels: 3 } }).resize(gridSize, gridSize, {
    kernel: 'nearest',
  });
  return Float32Array.from(await image.raw().toBuffer(), (byte) => byte / 255);
}

/** A patch's feature and embedding are its colour. Red and green are foods, blue is the plate, black the table. */
const colorNetwork = {
  extractFeatures: async (image) =>
    joinRows(
      splitRows(await readPatchColors(image, 16), 3).map((color) =>
        normalizeVector(createFeature([...color, 1 - calculateSum(color)])),
      ),
    ),
  encodePatches: async (image) => ({ values: await readPatchColors(image, 14) }),
  poolPatches: async ({ values }, masks) =>
    masks.map((mask) => normalizeVector(sumVectors(splitRows(values, 3), mask))),
  multiplyRows,
};
const colorClassifier = [
  [20, 20],
  [0, 0, 20],
  [0, 0, 0, 20],
].map(createFeature);

async function segmentPlate(margin) {
  const svg = `<svg width="400" height="400" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
    <rect width="100" height="100" fill="#00f"/>
    <rect x="10" y="20" width="45" height="60" fill="#f00"/>
    <rect x="70" y="50" width="20" height="40" fill="#0f0"/>
  </svg>`;
  const data = await sharp(Buffer.from(svg)).flatten().raw().toBuffer();
  return segmentPhoto(colorNetwork, colorClassifier, { data, width: 400, height: 400 });
}

it.each([0, 50])(
  'gives each food its own embedding, position and share of the plate with a margin of %d',
  async (margin) => {
    const { regions, box, overview } = await segmentPlate(margin);
    expect(Math.min(...regions.map(({ embedding }) => Math.max(embedding[0], embedding[1])))).toBeGreaterThan(
      0.9,
    );

    const expectedFoods = [
      { share: 0.27, x: 32.5 },
      { share: 0.08, x: 80 },
    ];
    expectedFoods.forEach((expected, channel) => {
      const foodRegions = regions.filter(({ embedding }) => findMaxIndex(embedding) === channel);
      const { x } = getPatchCenter(findInnermostPatch(foodRegions.flatMap(({ patches }) => patches)), box);
      expect(x).toBeCloseTo((expected.x + margin) / (100 + 2 * margin), 1);
      expect(calculateSum(foodRegions.map(({ area }) => area)) / measureContainerArea(overview)).toBeCloseTo(
        expected.share,
        1,
      );
    });
  },
);

it('returns finite regions for an image of one pixel', async () => {
  const { regions } = await segmentPhoto(colorNetwork, colorClassifier, {
    data: Uint8Array.of(0, 0, 255),
    width: 1,
    height: 1,
  });
  expect(regions.length).toBeGreaterThan(0);
  expect(regions.flatMap(({ area, embedding }) => [area, ...embedding]).every(Number.isFinite)).toBe(true);
});
