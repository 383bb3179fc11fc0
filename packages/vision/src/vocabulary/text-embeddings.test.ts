import { readFile } from 'node:fs/promises';
import { loadCatalog } from '@meal-logging/foods/node';
import { expect, it } from 'vitest';
import { calculateDotProduct, normalizeVector } from '../math/vectors.ts';
import { listAllPrompts } from './prompts.ts';
import {
  getPromptKey,
  parseTextEmbeddings,
  serializeTextEmbeddings,
  TEXT_EMBEDDINGS_URL,
} from './text-embeddings.ts';

it('has an embedding for exactly the current prompts (otherwise run `npm run foods:build`)', async () => {
  const embeddings = parseTextEmbeddings(await readFile(TEXT_EMBEDDINGS_URL));
  const prompts = listAllPrompts(await loadCatalog());
  expect(prompts.filter((prompt) => !embeddings.has(getPromptKey(prompt)))).toEqual([]);
  expect(embeddings.size).toBe(prompts.length);
});

it('keeps the direction of an embedding, and writes the same bytes after a round trip', () => {
  const key = getPromptKey('a photo of rice.');
  const embedding = normalizeVector(Float32Array.from({ length: 768 }, (_, index) => Math.sin(index)));
  const bytes = serializeTextEmbeddings(new Map([[key, embedding]]));
  const parsed = parseTextEmbeddings(bytes);
  expect(calculateDotProduct(parsed.get(key), embedding)).toBeGreaterThan(0.9999);
  expect(serializeTextEmbeddings(parsed)).toEqual(bytes);
});
