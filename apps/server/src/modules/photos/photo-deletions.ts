import type { Meal } from '@meal-logging/domain';
import { addHours } from 'date-fns/addHours';
import { and, eq, lte, or, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { photoDeletions } from '../../database/schema/photos.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { ignoreDeletedAccount } from '../auth/lock-user.ts';
import type { MealListener } from '../sync/meal-listeners.ts';
import { findRecord } from '../sync/read-records.ts';
import { lockSyncCounter, setPhotoBytes } from '../sync/sync-counter.ts';
import { measurePhotoFile, removePhotoFile, type PhotoKey } from './photo-files.ts';

export const DELETE_PHOTOS_JOB = 'delete-due-photos';
const UNREFERENCED_LIFETIME_HOURS = 30 * 24;

export function isPhotoReferenced(meal: Pick<Meal, 'photos'> | null | undefined, photoId: string): boolean {
  return meal?.photos.some((photo) => photo.id === photoId) ?? false;
}

function matchKey({ userId, mealId, photoId }: PhotoKey): SQL | undefined {
  return and(
    eq(photoDeletions.userId, userId),
    eq(photoDeletions.mealId, mealId),
    eq(photoDeletions.photoId, photoId),
  );
}

function matchDueRow(key: PhotoKey, now: Date): SQL | undefined {
  return and(matchKey(key), lte(photoDeletions.deleteAt, now));
}

/** Returns the photos of `meal` that `otherMeal` lacks. */
function subtractPhotos(userId: string, meal: Meal | null, otherMeal: Meal | null): PhotoKey[] {
  if (!meal) return [];
  return meal.photos
    .filter((photo) => !isPhotoReferenced(otherMeal, photo.id))
    .map((photo) => ({ userId, mealId: meal.id, photoId: photo.id }));
}

export function calculatePhotoExpiry(now: Date): Date {
  return addHours(now, UNREFERENCED_LIFETIME_HOURS);
}

/** An earlier `deleteAt` stays, so a repeated upload does not extend the life of a removed photo. */
export async function schedulePhotoExpiry(
  transaction: QueryExecutor,
  key: PhotoKey,
  now: Date,
): Promise<void> {
  await transaction
    .insert(photoDeletions)
    .values({ ...key, deleteAt: calculatePhotoExpiry(now) })
    .onConflictDoNothing();
}

export async function isDeletionDue({ database, now }: AppDependencies, key: PhotoKey): Promise<boolean> {
  return (await database.$count(photoDeletions, matchDueRow(key, now()))) > 0;
}

/** Files are removed by a job, because a transaction that rolls back cannot restore them. */
export function createPhotoReferenceListener(now: () => Date): MealListener {
  return async (transaction, userId, changes) => {
    const addedKeys = changes.flatMap(({ meal, previousMeal }) => subtractPhotos(userId, meal, previousMeal));
    if (addedKeys.length > 0) await transaction.delete(photoDeletions).where(or(...addedKeys.map(matchKey)));

    const removedKeys: PhotoKey[] = [];
    for (const { meal, previousMeal, isConcurrent } of changes) {
      for (const key of subtractPhotos(userId, previousMeal, meal)) {
        // A device that had not seen the photo did not remove it, and another device can still write it back.
        if (meal && isConcurrent) await schedulePhotoExpiry(transaction, key, now());
        else removedKeys.push(key);
      }
    }
    if (removedKeys.length === 0) return;
    const deletions = removedKeys.map((key) => ({ ...key, deleteAt: now() }));
    await transaction.insert(photoDeletions).values(deletions).onConflictDoNothing();
    await enqueueJob(transaction, DELETE_PHOTOS_JOB, {});
  };
}

function deletePhoto({ config, database, now }: AppDependencies, key: PhotoKey): Promise<void> {
  return database.transaction(async (transaction) => {
    const { photoBytes } = await lockSyncCounter(transaction, key.userId);
    const { rowCount } = await transaction.delete(photoDeletions).where(matchDueRow(key, now()));
    const meal = await findRecord(transaction, key.userId, 'meal', key.mealId);
    if (!rowCount || isPhotoReferenced(meal, key.photoId)) return;
    const freedBytes = await measurePhotoFile(config.PHOTO_DIRECTORY, key);
    await setPhotoBytes(transaction, key.userId, Math.max(photoBytes - freedBytes, 0));
    await removePhotoFile(config.PHOTO_DIRECTORY, key);
  });
}

export async function deleteDuePhotos(dependencies: AppDependencies): Promise<void> {
  const { database, now } = dependencies;
  for (const key of await database.select().from(photoDeletions).where(lte(photoDeletions.deleteAt, now()))) {
    await deletePhoto(dependencies, key).catch(ignoreDeletedAccount);
  }
}
