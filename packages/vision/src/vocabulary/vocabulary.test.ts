import { expect, it } from 'vitest';
import { CATALOG } from '../../test/synthetic-meal.ts';
import { listAllPrompts } from './prompts.ts';
import { getPromptKey } from './text-embeddings.ts';
import { createVocabulary } from './vocabulary.ts';

it('leaves out a food without an embedding, which a note can still name', () => {
  const embeddings = new Map(
    listAllPrompts(CATALOG.slice(0, 1)).map((prompt) => [getPromptKey(prompt), Float32Array.of(1, 0)]),
  );
  const { foods, foodMatrix, catalogIndex } = createVocabulary(CATALOG, embeddings);
  expect(foods.map((food) => food.food_name)).toEqual(['White rice']);
  expect([...foodMatrix]).toEqual([1, 0]);
  expect(catalogIndex.findByName('tofu')?.food_name).toBe('Tofu');
});
