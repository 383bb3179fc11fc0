import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { EmbeddedModelOptions } from '../types.ts';
import {
  DEFAULT_HUB_ENDPOINT,
  DEFAULT_MODEL_DIRECTORY,
  getByteCount,
  type ModelFile,
} from './model-files.ts';

const PARTIAL_SUFFIX = '.partial';
const STALE_PARTIAL_AGE_MS = 60 * 60 * 1000;

async function calculateChecksum(filePath: string, signal?: AbortSignal): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: 1 << 20 }), hash, { signal });
  return hash.digest('hex');
}

/** A killed process leaves its partial file behind. A recent one may belong to another running server. */
async function removeStalePartialFiles(directory: string): Promise<void> {
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith(PARTIAL_SUFFIX)) continue;
    const filePath = path.join(directory, fileName);
    if (Date.now() - (await stat(filePath)).mtimeMs > STALE_PARTIAL_AGE_MS)
      await rm(filePath, { force: true });
  }
}

async function* fetchChunks(
  file: ModelFile,
  { hubEndpoint = DEFAULT_HUB_ENDPOINT, logger }: EmbeddedModelOptions,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const url = `${hubEndpoint.replace(/\/$/, '')}/${file.hubPath}`;
  const byteCount = getByteCount(file);
  let receivedByteCount = 0;
  let loggedPercent = -1;
  for (const { start, end } of file.byteRanges) {
    const response = await fetch(url, { headers: { range: `bytes=${start}-${end - 1}` }, signal });
    const isWholeFile = response.status === 200 && response.headers.get('content-length') === `${byteCount}`;
    if (!response.body || (response.status !== 206 && !isWholeFile)) {
      await response.body?.cancel();
      throw new Error(`GET ${url} with a Range header must return status 206, received ${response.status}`);
    }
    for await (const chunk of response.body) {
      yield chunk;
      receivedByteCount += chunk.length;
      const percent = Math.floor((receivedByteCount / byteCount) * 10) * 10;
      if (percent === loggedPercent) continue;
      loggedPercent = percent;
      logger.info(`Downloading ${file.fileName}: ${percent}% of ${Math.round(byteCount / 1e6)} MB`);
    }
  }
}

/** Returns the path of a verified copy of `file`, and downloads it when it is missing or damaged. */
export async function ensureModelFile(
  file: ModelFile,
  options: EmbeddedModelOptions,
  signal?: AbortSignal,
): Promise<string> {
  const directory = path.resolve(options.modelDirectory ?? DEFAULT_MODEL_DIRECTORY);
  const filePath = path.join(directory, file.fileName);
  if (existsSync(filePath)) {
    if ((await calculateChecksum(filePath, signal)) === file.sha256) return filePath;
    options.logger.warn(`${filePath} does not match its SHA-256 checksum and is downloaded again`);
  }
  await mkdir(directory, { recursive: true });
  await removeStalePartialFiles(directory);
  const partialPath = `${filePath}.${randomUUID()}${PARTIAL_SUFFIX}`;
  try {
    await pipeline(fetchChunks(file, options, signal), createWriteStream(partialPath));
    const checksum = await calculateChecksum(partialPath, signal);
    if (checksum !== file.sha256) {
      throw new Error(`SHA-256 of ${file.fileName} must be ${file.sha256}, received ${checksum}`);
    }
    await rename(partialPath, filePath);
    return filePath;
  } finally {
    await rm(partialPath, { force: true });
  }
}
