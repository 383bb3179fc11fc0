import { readFile } from 'node:fs/promises';
import type { CatalogFood } from '@meal-logging/foods';
import { loadCatalog } from '@meal-logging/foods/node';
import { joinRows, normalizeVector, sumVectors } from '../math/vectors.ts';
import { BACKGROUND_PROMPTS, listFoodPrompts } from './prompts.ts';
import {
  getPromptKey,
  parseTextEmbeddings,
  TEXT_EMBEDDINGS_URL,
  type TextEmbeddings,
} from './text-embeddings.ts';

export interface Vocabulary {
  foods: CatalogFood[];
  /** One unit row per food. */
  foodMatrix: Float32Array;
  backgroundMatrix: Float32Array;
}

/** A food whose prompts have no embeddings is left out. */
export function createVocabulary(catalog: CatalogFood[], embeddings: TextEmbeddings): Vocabulary {
  const getEmbeddings = (prompts: string[]): Float32Array[] =>
    prompts.flatMap((prompt) => embeddings.get(getPromptKey(prompt)) ?? []);
  const foods = catalog.filter((food) => getEmbeddings(listFoodPrompts(food)).length > 0);
  return {
    foods,
    foodMatrix: joinRows(
      foods.map((food) => normalizeVector(sumVectors(getEmbeddings(listFoodPrompts(food))))),
    ),
    backgroundMatrix: joinRows(getEmbeddings(BACKGROUND_PROMPTS)),
  };
}

export async function loadVocabulary(): Promise<Vocabulary> {
  return createVocabulary(await loadCatalog(), parseTextEmbeddings(await readFile(TEXT_EMBEDDINGS_URL)));
}
