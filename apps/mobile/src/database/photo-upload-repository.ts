import type { Meal } from '@meal-logging/domain';
import { and, eq, gt, isNotNull, notExists, notInArray, type SQL } from 'drizzle-orm';
import type { PhotoKey } from '../services/photos/photo-files';
import type { Database, Queries } from './database';
import { outboxTable, photoUploadsTable, recordsTable } from './schema';

export interface QueuedUpload {
  key: PhotoKey;
  failureCount: number;
  dueAtMs: number;
}

type UploadProgress = Omit<typeof photoUploadsTable.$inferSelect, keyof PhotoKey>;

const PENDING: UploadProgress = { uploadState: 'pending', failureCount: 0, dueAtMs: 0 };

function matchMeal(userId: string, mealId: string): SQL | undefined {
  return and(eq(photoUploadsTable.userId, userId), eq(photoUploadsTable.mealId, mealId));
}

function matchPhoto({ userId, mealId, photoId }: PhotoKey): SQL | undefined {
  return and(matchMeal(userId, mealId), eq(photoUploadsTable.photoId, photoId));
}

export function listPhotoIds(meal: Meal | null | undefined): string[] {
  return meal?.photos.map((photo) => photo.id) ?? [];
}

/** A photo that is queued already keeps its retry schedule. */
export async function queuePhotos(queries: Queries, keys: readonly PhotoKey[]): Promise<void> {
  if (keys.length === 0) return;
  const { userId, mealId, photoId, uploadState } = photoUploadsTable;
  await queries
    .insert(photoUploadsTable)
    .values(keys.map((key) => ({ ...key, ...PENDING })))
    .onConflictDoUpdate({
      target: [userId, mealId, photoId],
      set: PENDING,
      setWhere: eq(uploadState, 'uploaded'),
    });
}

/** Queues the photos that the stored record lacks, so it must run before `meal` is written. */
export async function queueNewPhotos(queries: Queries, userId: string, meal: Meal | null): Promise<void> {
  if (!meal?.photos.length) return;
  const [stored] = await queries
    .select({ data: recordsTable.data })
    .from(recordsTable)
    .where(and(eq(recordsTable.userId, userId), eq(recordsTable.type, 'meal'), eq(recordsTable.id, meal.id)));
  const storedPhotoIds = listPhotoIds(stored?.data as Meal | null | undefined);
  const newPhotoIds = listPhotoIds(meal).filter((photoId) => !storedPhotoIds.includes(photoId));
  await queuePhotos(
    queries,
    newPhotoIds.map((photoId) => ({ userId, mealId: meal.id, photoId })),
  );
}

/** Deletes the entries of the photos that `meal` no longer has. */
export async function deleteObsoleteUploads(
  queries: Queries,
  userId: string,
  mealId: string,
  meal: Meal | null,
): Promise<void> {
  await queries
    .delete(photoUploadsTable)
    .where(and(matchMeal(userId, mealId), notInArray(photoUploadsTable.photoId, listPhotoIds(meal))));
}

/** The persistent upload queue of one user. */
export class PhotoUploadRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** Returns the upload that is due first. A photo waits for its meal, which the server may hold as deleted. */
  async findNext(): Promise<QueuedUpload | null> {
    const { userId, mealId, photoId, failureCount, dueAtMs } = photoUploadsTable;
    const isMealEntry = and(
      eq(outboxTable.userId, userId),
      eq(outboxTable.type, 'meal'),
      eq(outboxTable.id, mealId),
    );
    const [upload] = await this.database.read((queries) =>
      queries
        .select({ key: { userId, mealId, photoId }, failureCount, dueAtMs })
        .from(photoUploadsTable)
        .where(
          and(
            eq(userId, this.userId),
            isNotNull(dueAtMs),
            notExists(queries.select().from(outboxTable).where(isMealEntry)),
          ),
        )
        .orderBy(dueAtMs)
        .limit(1),
    );
    return upload ? { ...upload, dueAtMs: Number(upload.dueAtMs) } : null;
  }

  markUploaded(key: PhotoKey): Promise<void> {
    return this.update(key, { uploadState: 'uploaded', failureCount: 0, dueAtMs: null });
  }

  markFailed({ key, failureCount, dueAtMs }: QueuedUpload): Promise<void> {
    return this.update(key, { uploadState: 'failed', failureCount, dueAtMs });
  }

  async markAllDue(): Promise<void> {
    const { userId, dueAtMs } = photoUploadsTable;
    await this.database.write([], (queries) =>
      queries
        .update(photoUploadsTable)
        .set({ dueAtMs: 0 })
        .where(and(eq(userId, this.userId), gt(dueAtMs, 0))),
    );
  }

  async remove(key: PhotoKey): Promise<void> {
    await this.database.write(['backup'], (queries) =>
      queries.delete(photoUploadsTable).where(matchPhoto(key)),
    );
  }

  /** Never inserts, so an upload that outlives its meal or its account leaves no entry. */
  private async update(key: PhotoKey, progress: UploadProgress): Promise<void> {
    await this.database.write(['backup'], (queries) =>
      queries.update(photoUploadsTable).set(progress).where(matchPhoto(key)),
    );
  }
}
