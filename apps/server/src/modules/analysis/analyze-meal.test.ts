import { ModelError } from '@meal-logging/vision';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createFoodsCompletion,
  readPromptData,
  startFakeModelServer,
} from '../../../test/fakes/fake-model-server.ts';
import { createTestPhoto } from '../../../test/test-photo.ts';
import { ApiError } from '../../api-error.ts';
import { parseConfig } from '../../config.ts';
import { ANALYSIS_VARIABLE_NAMES, createAnalysisDependencies } from './analysis-dependencies.ts';
import { analyzeMeal, createAnalysisResponse } from './analyze-meal.ts';
import { createEmbeddedEngine } from './embedded-engine.ts';

const UNITS = [{ name: 'bowl', grams: 400 }];
const STEW_ROW = {
  food_name: 'Kimchi stew',
  serving_weight_grams: 400,
  nf_calories: 310,
  nf_total_carbohydrate: 18,
  nf_protein: 20,
  nf_total_fat: 17,
  source: 'catalog',
  aliases: ['kimchi jjigae'],
  units: UNITS,
  commonness: 4,
};
const catalog = [STEW_ROW, { ...STEW_ROW, food_name: 'Tuna kimchi stew', aliases: [] }];
const STEW = {
  name: 'kimchi-jjigae',
  grams: 200,
  kcal: 180,
  carbsG: 10,
  proteinG: 12,
  fatG: 9,
  photoIndex: 0,
  x: 500,
  y: 250,
  confidence: 0.7,
};
const NO_MARKER = { photoIndex: null, x: null, y: null };
const CATALOG_NUTRIENTS = { grams: 200, kcal: 155, carbsG: 9, proteinG: 10, fatG: 8.5 };

const modelServer = await startFakeModelServer();
const config = parseConfig(modelServer.environment, ANALYSIS_VARIABLE_NAMES);
const dependencies = await createAnalysisDependencies(config, console, { catalog });
const photos = [await createTestPhoto(), await createTestPhoto()];
afterAll(() => modelServer.close());

async function analyzeReply(foods, examples = []) {
  modelServer.enqueueResponse(createFoodsCompletion(foods));
  return createAnalysisResponse(await analyzeMeal(dependencies, { photos, examples }));
}

it("takes the catalog's spelling, units and near matches, and keeps the model's numbers", async () => {
  expect((await analyzeReply([STEW])).foods).toMatchObject([
    {
      name: 'Kimchi stew',
      grams: 200,
      kcal: 180,
      units: UNITS,
      alternatives: [{ name: 'Tuna kimchi stew', grams: 400 }],
    },
  ]);
});

it.each([
  [
    { x: 1400, y: -3 },
    { x: 1, y: 0 },
  ],
  [
    { x: 0.42, y: 1 },
    { x: 0.42, y: 0.001 },
  ],
  [
    { y: undefined, confidence: undefined },
    { ...NO_MARKER, confidence: null, kcal: 180 },
  ],
  [{ x: null }, NO_MARKER],
  [{ x: 0, y: 0 }, NO_MARKER],
  [{ photoIndex: 2 }, NO_MARKER],
  [{ photoIndex: 0.5 }, NO_MARKER],
  [
    { grams: '210', kcal: ' 180.5', photoIndex: '1', x: '100' },
    { grams: 210, kcal: 180.5, photoIndex: 1, x: 0.1 },
  ],
  [{ name: ' Herb\0\n tea\u202e' }, { name: 'Herb tea' }],
  [{ name: `${'z'.repeat(59)}🍜 soup` }, { name: 'z'.repeat(59) }],
  [
    { name: 'Water', kcal: 0, carbsG: 0, proteinG: 0, fatG: 0 },
    { name: 'Water', kcal: 0 },
  ],
  [{ name: 'Salt', grams: 0.5, kcal: 0, carbsG: 0, proteinG: 0, fatG: 0 }, { grams: 1 }],
  [{ kcal: 1819 }, { kcal: 1819 }],
  [{ kcal: 1821 }, CATALOG_NUTRIENTS],
  [{ fatG: -1 }, CATALOG_NUTRIENTS],
  [{ carbsG: 190 }, CATALOG_NUTRIENTS],
  [{ proteinG: null }, CATALOG_NUTRIENTS],
  [{ grams: -5 }, { grams: 400, kcal: 310 }],
])('converts a food with %j to %j', async (fields, expectedFields) => {
  expect((await analyzeReply([{ ...STEW, ...fields }])).foods).toMatchObject([expectedFields]);
});

it.each([
  ['impossible numbers without a catalog match', [STEW, { ...STEW, name: 'Qzx', kcal: 9000 }]],
  ['a name of control characters', [STEW, { ...STEW, name: '\0' }]],
  ['a food that is not an object', [STEW, null]],
  ['51 foods', Array(51).fill(STEW)],
])('rejects the whole reply for %s', async (_name, foods) => {
  await expect(analyzeReply(foods)).rejects.toMatchObject({ code: 'invalid_model_reply' });
});

it('sorts by kcal and counts a food in two photos once', async () => {
  const response = await analyzeReply([
    STEW,
    { ...STEW, name: 'kimchi stew', photoIndex: 1 },
    { ...STEW, name: 'Rice', kcal: 260 },
  ]);
  expect(response).toMatchObject({
    foods: [{ name: 'Rice' }, { name: 'Kimchi stew', photoIndex: 0 }],
    suggestions: [{ name: 'Kimchi stew', photoIndex: 1 }],
  });
});

describe('corrections', () => {
  const correctedFood = {
    name: 'kimchi STEW',
    grams: 320,
    kcal: 640,
    carbsG: 16,
    proteinG: 32,
    fatG: 48,
    units: [],
  };
  const examples = [
    { food: correctedFood, estimate: { name: 'Goulash', grams: 250 } },
    { food: { ...correctedFood, grams: 250 }, estimate: { name: 'Kimchi stew', grams: 200 } },
  ];

  it('puts the latest correction of each food in the prompt', async () => {
    await analyzeReply([STEW], examples);
    expect(readPromptData(modelServer.requests.at(-1)).correctedFoods).toEqual([
      { name: 'kimchi STEW', grams: 320, mistakenFor: 'Goulash' },
    ]);
  });

  it('offers the correction as an alternative when the model repeats the replaced name', async () => {
    expect((await analyzeReply([{ ...STEW, name: 'goulash' }], examples)).foods).toMatchObject([
      { name: 'goulash', kcal: 180, isLearned: false, alternatives: [correctedFood] },
    ]);
  });

  it.each([
    ['an amount that the user corrected', 210, { grams: 320, kcal: 640 }],
    ['another amount', 80, { grams: 80, kcal: 160, fatG: 12 }],
    ['no amount', undefined, { grams: 320, kcal: 640 }],
  ])("gives a corrected name with %s the user's nutrients", async (_name, grams, expectedFields) => {
    const { foods } = await analyzeReply(
      [
        { ...STEW, grams },
        { ...STEW, name: 'Rice', kcal: 100 },
      ],
      examples,
    );
    expect(foods).toMatchObject([
      { ...expectedFields, name: 'kimchi STEW', x: 0.5, isLearned: true },
      { name: 'Rice', kcal: 100, isLearned: false },
    ]);
  });
});

it('times out when the engine ignores the signal', async () => {
  const analysisEngine = { recognize: () => new Promise(() => undefined) };
  const analysis = analyzeMeal(
    { ...dependencies, analysisEngine, config: { ANALYSIS_TIMEOUT_MS: 50 } },
    { photos },
  );
  await expect(analysis).rejects.toMatchObject({ code: 'model_timeout' });
});

it('converts a ModelError of the embedded model to an ApiError', async () => {
  const analysisEngine = createEmbeddedEngine({
    recognize: () => Promise.reject(new ModelError('model_loading', 'downloading')),
  });
  await expect(analyzeMeal({ ...dependencies, analysisEngine }, { photos })).rejects.toStrictEqual(
    new ApiError('model_loading', 'downloading'),
  );
});
