import type { CatalogFood } from '@meal-logging/foods';
import { calculateDotProduct, normalizeVector, splitRows, sumVectors } from '../src/math/vectors.ts';
import { createRecognizer } from '../src/recognition/recognizer.ts';
import { ALL_PATCHES, WHOLE_PHOTO } from '../src/segmentation/patch-grid.ts';
import type { Region, SegmentedPhoto } from '../src/segmentation/segment-photo.ts';
import type { RecognitionRequest } from '../src/types.ts';
import {
  createPrompt,
  listFoodPrompts,
  listWholePrompts,
  SCENE_SUBJECTS,
} from '../src/vocabulary/prompts.ts';
import { getPromptKey } from '../src/vocabulary/text-embeddings.ts';
import { createVocabulary } from '../src/vocabulary/vocabulary.ts';

function createFood(
  name: string,
  grams: number,
  kcal: number,
  overrides: Partial<CatalogFood> = {},
): CatalogFood {
  return {
    food_name: name,
    serving_weight_grams: grams,
    nf_calories: kcal,
    nf_total_carbohydrate: kcal / 4,
    nf_protein: 0,
    nf_total_fat: 0,
    source: 'catalog',
    aliases: [],
    units: [],
    commonness: 3,
    kind: 'item',
    category: 'test',
    appearance: 'visible',
    dietComponents: [],
    ingredients: [],
    servedWith: [],
    ...overrides,
  };
}

export const CATALOG = [
  createFood('White rice', 180, 234, {
    category: 'grains',
    aliases: ['rice'],
    units: [{ name: 'bowl', grams: 200 }],
  }),
  createFood('Chicken curry', 250, 350, {
    kind: 'dish',
    units: [{ name: 'bowl', grams: 300 }],
    servedWith: ['White rice'],
  }),
  createFood('Butter chicken', 250, 380, { kind: 'dish', commonness: 1 }),
  createFood('Chicken breast', 140, 200, { aliases: ['chicken'], dietComponents: ['meat'] }),
  createFood('Tofu', 140, 200),
  createFood('Broccoli', 90, 30),
  createFood('Butter', 10, 72, { units: [{ name: 'tbsp', grams: 14 }] }),
  createFood('Dumplings', 148, 300, {
    units: [{ name: 'dumpling', grams: 37 }],
    ingredients: [
      { name: 'Broccoli', grams: 20 },
      { name: 'Raw chicken', grams: 80 },
    ],
  }),
  createFood('Pizza', 214, 570, {
    units: [
      { name: 'slice', grams: 107 },
      { name: 'whole', grams: 856 },
    ],
  }),
  createFood('Apple', 182, 95, { category: 'fruit', units: [{ name: 'medium', grams: 182 }] }),
  createFood('Cola', 330, 140, { kind: 'drink' }),
  createFood('Diet cola', 330, 1, { kind: 'drink', appearance: null }),
];

/** Each food and scene has its own axis, so a test states an embedding's cosines directly. */
const AXES = [...CATALOG.map((food) => food.food_name), ...Object.keys(SCENE_SUBJECTS), 'whole', 'slice'];

/** The rest of the unit length lies on the axis of `appearance`, which decides which embeddings look alike. */
export function createEmbedding(cosines: Record<string, number>, appearance = Object.keys(cosines)[0]!) {
  const embedding = new Float32Array(2 * AXES.length);
  for (const [axis, cosine] of Object.entries(cosines)) embedding[AXES.indexOf(axis)] = cosine;
  embedding[AXES.length + AXES.indexOf(appearance)] = Math.sqrt(
    1 - calculateDotProduct(embedding, embedding),
  );
  return embedding;
}

const PROMPT_AXES = [
  ...CATALOG.flatMap((food) => listFoodPrompts(food).map((prompt) => ({ prompt, axis: food.food_name }))),
  ...CATALOG.flatMap(listWholePrompts).map((prompt) => ({
    prompt,
    axis: prompt.includes('whole') ? 'whole' : 'slice',
  })),
  ...Object.entries(SCENE_SUBJECTS).flatMap(([axis, subjects]) =>
    subjects.map((subject) => ({ prompt: createPrompt(subject), axis })),
  ),
];
const vocabulary = createVocabulary(
  CATALOG,
  new Map(PROMPT_AXES.map(({ prompt, axis }) => [getPromptKey(prompt), createEmbedding({ [axis]: 1 })])),
);

/** Returns rows 4 to 11 of the columns from `start` up to `end`. */
export function listPatches(start: number, end: number) {
  return ALL_PATCHES.filter((patch) => patch >= 64 && patch < 192 && patch % 16 >= start && patch % 16 < end);
}

export function createRegion(
  cosines: Record<string, number>,
  patches = listPatches(2, 14),
  appearance?: string,
): Region {
  const embedding = createEmbedding(cosines, appearance);
  return { patches, area: patches.length / ALL_PATCHES.length, embedding, feature: embedding };
}

/** The container covers `frameShare` of the photo. */
export function createPhoto(regions: Region[], { container = 'plate', frameShare = 1 } = {}): SegmentedPhoto {
  const coverages = ALL_PATCHES.map((patch) => Number(patch < frameShare * ALL_PATCHES.length));
  return {
    overview: { box: WHOLE_PHOTO, features: [], food: coverages, tableware: coverages.map(() => 0) },
    box: WHOLE_PHOTO,
    regions: regions.map((region) => ({ ...region, area: region.area * frameShare })),
    mealEmbedding: normalizeVector(sumVectors(regions.map(({ embedding }) => embedding))),
    sceneEmbedding: createEmbedding({ [container]: 0.1 }),
  };
}

export async function multiplyRows(rows: Float32Array[], matrix: Float32Array) {
  return rows.map((row) =>
    Float32Array.from(splitRows(matrix, row.length), (other) => calculateDotProduct(row, other)),
  );
}

export function recognizePhotos(photos: SegmentedPhoto[], request: Partial<RecognitionRequest> = {}) {
  const images = photos.map(() => ({ data: new Uint8Array(3), width: 1, height: 1 }));
  const recognizeMeal = createRecognizer({
    vocabulary,
    multiplyRows,
    segmentPhoto: async (image) => photos[images.findIndex((other) => other === image)]!,
  });
  return recognizeMeal({ images, note: '', dietTags: [], examples: [], ...request });
}

export function getNames(foods: { name: string }[]) {
  return foods.map(({ name }) => name);
}
