import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { findRecord } from '../sync/read-records.ts';
import { lockSyncCounter, setPhotoBytes } from '../sync/sync-counter.ts';
import { isPhotoReferenced, schedulePhotoExpiry } from './photo-deletions.ts';
import { calculateChargedBytes, measurePhotoFile, writePhotoFile, type PhotoKey } from './photo-files.ts';

export async function storePhoto(
  { config, database, now }: AppDependencies,
  key: PhotoKey,
  bytes: Buffer,
): Promise<void> {
  const { PHOTO_DIRECTORY, ACCOUNT_PHOTO_LIMIT_MB } = config;

  /** Locks out the user's other writers, and returns the account's `photoBytes` with this photo. */
  async function reservePhoto(transaction: QueryExecutor): Promise<number> {
    const { photoBytes } = await lockSyncCounter(transaction, key.userId);
    const meal = await findRecord(transaction, key.userId, 'meal', key.mealId);
    if (meal === null) throw new ApiError('not_found', `meal ${key.mealId} was deleted`);
    const addedBytes = calculateChargedBytes(bytes.length) - (await measurePhotoFile(PHOTO_DIRECTORY, key));
    if (addedBytes > 0 && photoBytes + addedBytes > ACCOUNT_PHOTO_LIMIT_MB * 2 ** 20) {
      throw new ApiError('storage_full', `an account's photos must be at most ${ACCOUNT_PHOTO_LIMIT_MB} MB`);
    }
    if (!isPhotoReferenced(meal, key.photoId)) await schedulePhotoExpiry(transaction, key, now());
    return photoBytes + addedBytes;
  }

  // The expiry commits before the file exists, so a crash leaves no file that nothing will remove.
  await database.transaction(reservePhoto);
  // The write holds the lock, so no file appears after its meal or its account is deleted.
  await database.transaction(async (transaction) => {
    await setPhotoBytes(transaction, key.userId, await reservePhoto(transaction));
    await writePhotoFile(PHOTO_DIRECTORY, key, bytes);
  });
}
