import { createHash } from 'node:crypto';
import { normalizeVector } from '../math/vectors.ts';
import { EMBEDDING_SIZE } from '../network/siglip-layers.ts';

export const TEXT_EMBEDDINGS_URL = new URL('../../assets/text-embeddings.bin', import.meta.url);

const KEY_BYTE_COUNT = 8;
/** A record is a prompt's key followed by one signed byte per dimension. Unit vectors need no scale. */
const RECORD_BYTE_COUNT = KEY_BYTE_COUNT + EMBEDDING_SIZE;

/** Unit vectors by `getPromptKey`. */
export type TextEmbeddings = Map<string, Float32Array>;

export function getPromptKey(prompt: string): string {
  return createHash('sha256').update(prompt).digest().toString('hex', 0, KEY_BYTE_COUNT);
}

export function parseTextEmbeddings(bytes: Buffer): TextEmbeddings {
  const embeddings: TextEmbeddings = new Map();
  for (let offset = 0; offset < bytes.length; offset += RECORD_BYTE_COUNT) {
    const values = new Int8Array(bytes.buffer, bytes.byteOffset + offset + KEY_BYTE_COUNT, EMBEDDING_SIZE);
    embeddings.set(
      bytes.toString('hex', offset, offset + KEY_BYTE_COUNT),
      normalizeVector(new Float32Array(values)),
    );
  }
  return embeddings;
}

export function serializeTextEmbeddings(embeddings: TextEmbeddings): Buffer {
  return Buffer.concat(
    [...embeddings].flatMap(([key, embedding]) => {
      const scale = 127 / Math.max(...embedding.map(Math.abs));
      const values = Int8Array.from(embedding, (value) => Math.round(value * scale));
      return [Buffer.from(key, 'hex'), Buffer.from(values.buffer)];
    }),
  );
}
