import { readFile } from 'node:fs/promises';
import { createFoodIndex, type CatalogFood, type FoodIndex } from '@meal-logging/foods';
import { joinRows, normalizeVector, sumVectors } from '../math/vectors.ts';
import {
  createPrompt,
  listFoodPrompts,
  listWholePrompts,
  SCENE_SUBJECTS,
  selectVisibleFoods,
  type Scene,
} from './prompts.ts';
import {
  getPromptKey,
  parseTextEmbeddings,
  TEXT_EMBEDDINGS_URL,
  type TextEmbeddings,
} from './text-embeddings.ts';

/** The weights of the prompts of `listFoodPrompts`. */
const PROMPT_WEIGHTS = [2, 1];

export interface VocabularyFood extends CatalogFood {
  embedding: Float32Array;
  /** Points from a slice of the food to the whole of it. Null for a food without a whole unit. */
  wholeDirection: Float32Array | null;
}

export interface Vocabulary {
  foods: VocabularyFood[];
  /** The embeddings of `foods`, row by row. */
  foodMatrix: Float32Array;
  sceneEmbeddings: Record<Scene, Float32Array[]>;
  /** The whole catalog, with the foods that a photo cannot show. */
  catalogIndex: FoodIndex<CatalogFood>;
}

/** A food whose prompts have no embeddings is left out. */
export function createVocabulary(catalog: CatalogFood[], textEmbeddings: TextEmbeddings): Vocabulary {
  const getEmbeddings = (prompts: string[]): Float32Array[] =>
    prompts.flatMap((prompt) => textEmbeddings.get(getPromptKey(prompt)) ?? []);
  const foods = selectVisibleFoods(catalog).flatMap((food): VocabularyFood[] => {
    const embeddings = getEmbeddings(listFoodPrompts(food));
    if (embeddings.length === 0) return [];
    const wholeEmbeddings = getEmbeddings(listWholePrompts(food));
    const wholeDirection = wholeEmbeddings.length === 2 ? sumVectors(wholeEmbeddings, [1, -1]) : null;
    return [{ ...food, embedding: normalizeVector(sumVectors(embeddings, PROMPT_WEIGHTS)), wholeDirection }];
  });
  const sceneEntries = Object.entries(SCENE_SUBJECTS).map(([scene, subjects]) => [
    scene,
    getEmbeddings(subjects.map(createPrompt)),
  ]);
  return {
    foods,
    foodMatrix: joinRows(foods.map(({ embedding }) => embedding)),
    sceneEmbeddings: Object.fromEntries(sceneEntries),
    catalogIndex: createFoodIndex(catalog),
  };
}

export async function loadVocabulary(catalog: CatalogFood[]): Promise<Vocabulary> {
  return createVocabulary(catalog, parseTextEmbeddings(await readFile(TEXT_EMBEDDINGS_URL)));
}
