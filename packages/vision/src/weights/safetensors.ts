import { open } from 'node:fs/promises';
import path from 'node:path';
import type { EmbeddedModelOptions } from '../types.ts';
import { ensureModelFile } from './download.ts';
import { DINO_WEIGHTS, VISION_WEIGHTS, type ModelFile } from './model-files.ts';

export interface Weights {
  file: ModelFile;
  directory: string;
  header: Record<string, { shape: number[]; data_offsets: [number, number] }>;
  /** The offset in the published file that `data_offsets` count from. */
  dataOffset: number;
}

/** Downloads `file` when needed, and reads its safetensors header. */
export async function loadWeights(
  file: ModelFile,
  options: EmbeddedModelOptions,
  signal?: AbortSignal,
): Promise<Weights> {
  const filePath = await ensureModelFile(file, options, signal);
  const handle = await open(filePath);
  try {
    const { buffer: lengthBytes } = await handle.read(Buffer.alloc(8));
    const { buffer: headerBytes } = await handle.read(Buffer.alloc(Number(lengthBytes.readBigUInt64LE())));
    return {
      file,
      directory: path.dirname(filePath),
      header: JSON.parse(headerBytes.toString()),
      dataOffset: lengthBytes.length + headerBytes.length,
    };
  } finally {
    await handle.close();
  }
}

export type VisionWeights = Record<'siglip' | 'dino', Weights>;

export async function loadVisionWeights(
  options: EmbeddedModelOptions,
  signal?: AbortSignal,
): Promise<VisionWeights> {
  return {
    siglip: await loadWeights(VISION_WEIGHTS, options, signal),
    dino: await loadWeights(DINO_WEIGHTS, options, signal),
  };
}
