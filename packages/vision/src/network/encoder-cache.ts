import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { RgbImage } from '../types.ts';
import type { VisionNetwork } from './vision-network.ts';

type Encoder<Output> = (image: RgbImage) => Promise<Output>;

function cacheOutputs<Output>(encodeImage: Encoder<Output>, directory: string): Encoder<Output> {
  return async (image) => {
    const filePath = path.join(
      directory,
      `${image.width}-${createHash('sha256').update(image.data).digest('hex')}`,
    );
    if (existsSync(filePath)) return deserialize(await readFile(filePath));
    const output = await encodeImage(image);
    const partialPath = path.join(directory, randomUUID());
    await mkdir(directory, { recursive: true });
    await writeFile(partialPath, serialize(output));
    await rename(partialPath, filePath);
    return output;
  };
}

/** Stores both encoders' outputs by their input pixels, so that a repeated evaluation runs no encoder pass. */
export function addEncoderCache(network: VisionNetwork, directory: string): VisionNetwork {
  return {
    ...network,
    extractFeatures: cacheOutputs(network.extractFeatures, path.join(directory, 'dino')),
    encodePatches: cacheOutputs(network.encodePatches, path.join(directory, 'siglip')),
  };
}
