import type { Meal } from '@meal-logging/domain';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Database, Queries } from './database';
import { draftsTable, outboxTable, photoUploadsTable, recordsTable } from './schema';
import { findSyncState, OUTBOX_RECORD_JOIN, type SyncState } from './sync-repository';

/** What exists only on this device. */
export interface UnsyncedCounts {
  meals: number;
  photos: number;
  otherRecords: number;
  drafts: number;
}

export type MealBackupState =
  'rejected' | 'photoFailed' | 'photoPending' | 'pending' | 'photoUploaded' | 'backedUp';

const MAX_LISTED_REJECTION_COUNT = 5;

export async function countUnsyncedData(queries: Queries, userId: string): Promise<UnsyncedCounts> {
  const isPending = eq(outboxTable.userId, userId);
  const isQueuedPhoto = and(eq(photoUploadsTable.userId, userId), isNotNull(photoUploadsTable.dueAtMs));
  return {
    meals: await queries.$count(outboxTable, and(isPending, eq(outboxTable.type, 'meal'))),
    photos: await queries.$count(photoUploadsTable, isQueuedPhoto),
    otherRecords: await queries.$count(outboxTable, and(isPending, ne(outboxTable.type, 'meal'))),
    drafts: await queries.$count(draftsTable, eq(draftsTable.userId, userId)),
  };
}

export function hasUnsyncedData(counts: UnsyncedCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

/** Reports how far the data of one user is replicated. */
export class BackupRepository {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  findSyncState(): Promise<SyncState | null> {
    return this.database.read((queries) => findSyncState(queries, this.userId));
  }

  countUnsyncedData(): Promise<UnsyncedCounts> {
    return this.database.read((queries) => countUnsyncedData(queries, this.userId));
  }

  /** Whether the device has the whole diary as of its last sync. Records that predate any pull were made here. */
  isDiaryComplete(): Promise<boolean> {
    return this.database.read(async (queries) => {
      const pullProgress = (await findSyncState(queries, this.userId))?.pullProgress ?? 'none';
      if (pullProgress !== 'none') return pullProgress === 'complete';
      return (await queries.$count(recordsTable, eq(recordsTable.userId, this.userId))) > 0;
    });
  }

  /** `meals` holds the first few rejected meals. */
  getRejections(): Promise<{ count: number; meals: Meal[] }> {
    const isRejected = and(eq(outboxTable.userId, this.userId), isNotNull(outboxTable.rejectionMessage));
    return this.database.read(async (queries) => {
      const rows = await queries
        .select({ data: recordsTable.data })
        .from(outboxTable)
        .leftJoin(recordsTable, OUTBOX_RECORD_JOIN)
        .where(and(isRejected, eq(outboxTable.type, 'meal')))
        .limit(MAX_LISTED_REJECTION_COUNT);
      const meals = rows.flatMap(({ data }) => (data ? [data as Meal] : []));
      return { count: await queries.$count(outboxTable, isRejected), meals };
    });
  }

  getMealState(mealId: string): Promise<MealBackupState> {
    return this.database.read(async (queries) => {
      const [entry] = await queries
        .select()
        .from(outboxTable)
        .where(
          and(eq(outboxTable.userId, this.userId), eq(outboxTable.type, 'meal'), eq(outboxTable.id, mealId)),
        );
      const uploads = await queries
        .select()
        .from(photoUploadsTable)
        .where(and(eq(photoUploadsTable.userId, this.userId), eq(photoUploadsTable.mealId, mealId)));
      const uploadStates = new Set(uploads.map((upload) => upload.uploadState));
      if (entry?.rejectionMessage) return 'rejected';
      if (uploadStates.has('failed')) return 'photoFailed';
      if (uploadStates.has('pending')) return 'photoPending';
      if (entry) return 'pending';
      return uploads.length > 0 ? 'photoUploaded' : 'backedUp';
    });
  }
}
