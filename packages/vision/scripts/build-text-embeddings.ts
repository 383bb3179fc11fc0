import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { loadCatalog } from '@meal-logging/foods/node';
import { loadTextEncoder } from '../src/network/text-encoder.ts';
import { listAllPrompts } from '../src/vocabulary/prompts.ts';
import {
  getPromptKey,
  parseTextEmbeddings,
  serializeTextEmbeddings,
  TEXT_EMBEDDINGS_URL,
} from '../src/vocabulary/text-embeddings.ts';
import { readModelOptions } from '../src/weights/environment-options.ts';

const BATCH_SIZE = 20;
const PROGRESS_INTERVAL = 200;

const prompts = listAllPrompts(await loadCatalog());
const embeddings = parseTextEmbeddings(
  existsSync(TEXT_EMBEDDINGS_URL) ? await readFile(TEXT_EMBEDDINGS_URL) : Buffer.alloc(0),
);
const newPrompts = prompts.filter((prompt) => !embeddings.has(getPromptKey(prompt)));

if (newPrompts.length > 0) {
  const embedPrompts = await loadTextEncoder(readModelOptions(process.env));
  for (let start = 0; start < newPrompts.length; start += BATCH_SIZE) {
    if (start % PROGRESS_INTERVAL === 0) console.info(`Embedding prompts: ${start} of ${newPrompts.length}`);
    const batch = newPrompts.slice(start, start + BATCH_SIZE);
    (await embedPrompts(batch)).forEach((embedding, index) =>
      embeddings.set(getPromptKey(batch[index]!), embedding),
    );
  }
}

const usedEmbeddings = new Map(prompts.map(getPromptKey).map((key) => [key, embeddings.get(key)!]));
await writeFile(TEXT_EMBEDDINGS_URL, serializeTextEmbeddings(usedEmbeddings));
console.info(`Wrote ${usedEmbeddings.size} text embeddings, ${newPrompts.length} of them new`);
