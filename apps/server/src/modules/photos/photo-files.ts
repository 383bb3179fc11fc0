import { mkdir, readdir, readFile, rename, rm, rmdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { uuidSchema, type Meal } from '@meal-logging/domain';

/** Each id must be a validated UUID, because it becomes a path segment. */
export interface PhotoKey {
  userId: string;
  mealId: string;
  photoId: string;
}

/** A smaller file counts as this size, so that the storage limit also bounds the number of files. */
const MIN_CHARGED_BYTES = 64 * 1024;

function getMealDirectory(photoDirectory: string, { userId, mealId }: Omit<PhotoKey, 'photoId'>): string {
  return join(photoDirectory, userId, mealId);
}

function getFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

function getFilePath(photoDirectory: string, key: PhotoKey): string {
  return join(getMealDirectory(photoDirectory, key), getFileName(key.photoId));
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export function readPhotoFile(photoDirectory: string, key: PhotoKey): Promise<Buffer | null> {
  return readFile(getFilePath(photoDirectory, key)).catch(ignoreMissingFile);
}

export function calculateChargedBytes(fileSize: number): number {
  return Math.max(fileSize, MIN_CHARGED_BYTES);
}

/** Returns the bytes that the photo's file counts toward the storage limit, or 0 if there is none. */
export async function measurePhotoFile(photoDirectory: string, key: PhotoKey): Promise<number> {
  const stats = await stat(getFilePath(photoDirectory, key)).catch(ignoreMissingFile);
  return stats ? calculateChargedBytes(stats.size) : 0;
}

/** Returns the UUIDs that name the entries of `directory`. The server did not create any other entry. */
async function listIds(directory: string, suffixPattern: RegExp | string = ''): Promise<string[]> {
  const names = (await readdir(directory).catch(ignoreMissingFile)) ?? [];
  return [...new Set(names.map((name) => name.replace(suffixPattern, '')))].filter((id) =>
    uuidSchema.isValidSync(id),
  );
}

export function listPhotoOwnerIds(photoDirectory: string): Promise<string[]> {
  return listIds(photoDirectory);
}

/** Includes a photo that has only a temporary file. */
export async function listPhotoKeys(photoDirectory: string, userId: string): Promise<PhotoKey[]> {
  const keys: PhotoKey[] = [];
  for (const mealId of await listIds(join(photoDirectory, userId))) {
    const photoIds = await listIds(getMealDirectory(photoDirectory, { userId, mealId }), /\.jpg(\.tmp)?$/);
    keys.push(...photoIds.map((photoId) => ({ userId, mealId, photoId })));
  }
  return keys;
}

async function removeFilesWithPrefix(mealDirectory: string, prefix: string): Promise<void> {
  const fileNames = await readdir(mealDirectory).catch(ignoreMissingFile);
  if (!fileNames) return;
  const matchingNames = fileNames.filter((fileName) => fileName.startsWith(prefix));
  for (const fileName of matchingNames) await rm(join(mealDirectory, fileName));
  if (matchingNames.length === fileNames.length) await rmdir(mealDirectory);
}

/**
 * Writes atomically. The caller holds the user's sync lock, so the temporary name can be fixed, and a retry replaces
 * the temporary file of a process that was killed.
 */
export async function writePhotoFile(photoDirectory: string, key: PhotoKey, bytes: Buffer): Promise<void> {
  const mealDirectory = getMealDirectory(photoDirectory, key);
  const temporaryName = `${getFileName(key.photoId)}.tmp`;
  await mkdir(mealDirectory, { recursive: true });
  try {
    await writeFile(join(mealDirectory, temporaryName), bytes, { flush: true });
    await rename(join(mealDirectory, temporaryName), getFilePath(photoDirectory, key));
  } catch (error) {
    await removeFilesWithPrefix(mealDirectory, temporaryName);
    throw error;
  }
}

/** Also removes the photo's temporary file, and the meal's directory once it is empty. */
export function removePhotoFile(photoDirectory: string, key: PhotoKey): Promise<void> {
  return removeFilesWithPrefix(getMealDirectory(photoDirectory, key), getFileName(key.photoId));
}

export function removeUserPhotoFiles(photoDirectory: string, userId: string): Promise<void> {
  return rm(join(photoDirectory, userId), { recursive: true, force: true });
}

export async function listMissingPhotos(
  photoDirectory: string,
  userId: string,
  meals: readonly Meal[],
): Promise<Omit<PhotoKey, 'userId'>[]> {
  const missingPhotos = [];
  for (const { id: mealId, photos } of meals.filter((meal) => meal.photos.length > 0)) {
    const fileNames = await readdir(getMealDirectory(photoDirectory, { userId, mealId })).catch(
      ignoreMissingFile,
    );
    for (const { id: photoId } of photos) {
      if (!fileNames?.includes(getFileName(photoId))) missingPhotos.push({ mealId, photoId });
    }
  }
  return missingPhotos;
}
