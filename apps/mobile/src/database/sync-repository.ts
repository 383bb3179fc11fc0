import { MAX_PAGE_RECORD_COUNT, takePage, type Mutation, type SyncResponse } from '@meal-logging/domain/sync';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Queries } from './database';
import { outboxTable, recordsTable, syncStatesTable } from './schema';

export type SyncState = typeof syncStatesTable.$inferSelect;

export const OUTBOX_RECORD_JOIN = and(
  eq(outboxTable.userId, recordsTable.userId),
  eq(outboxTable.type, recordsTable.type),
  eq(outboxTable.id, recordsTable.id),
);

export async function findSyncState(queries: Queries, userId: string): Promise<SyncState | null> {
  const [state] = await queries.select().from(syncStatesTable).where(eq(syncStatesTable.userId, userId));
  return state ?? null;
}

export async function updateSyncState(
  queries: Queries,
  userId: string,
  changes: Partial<SyncState>,
): Promise<void> {
  await queries.update(syncStatesTable).set(changes).where(eq(syncStatesTable.userId, userId));
}

/**
 * Stores `deviceId` and returns true, unless a pending mutation may have been sent under the previous one. A phone
 * that is restored from a system backup repeats old sequences, which the server would ignore under the old id.
 */
export async function renewDeviceId(queries: Queries, userId: string, deviceId: string): Promise<boolean> {
  if (!(await findSyncState(queries, userId))) {
    await queries.insert(syncStatesTable).values({ userId, deviceId, pullProgress: 'none' });
    return true;
  }
  if (await hasPushableEntries(queries, userId)) return false;
  await updateSyncState(queries, userId, { deviceId });
  return true;
}

export async function hasPushableEntries(queries: Queries, userId: string): Promise<boolean> {
  const entries = await queries
    .select()
    .from(outboxTable)
    .where(and(eq(outboxTable.userId, userId), isNull(outboxTable.rejectionMessage)))
    .limit(1);
  return entries.length > 0;
}

/** Returns the oldest mutations that fit one request. */
export async function listMutations(queries: Queries, userId: string): Promise<Mutation[]> {
  const { sequence, type, id, isResend } = outboxTable;
  const rows = await queries
    .select({
      sequence,
      type,
      id,
      isResend,
      baseWrittenAt: recordsTable.writtenAt,
      data: recordsTable.data,
      byteCount: sql<number>`coalesce(length(CAST(${recordsTable.data} AS BLOB)), 0)`,
    })
    .from(outboxTable)
    .leftJoin(recordsTable, OUTBOX_RECORD_JOIN)
    .where(and(eq(outboxTable.userId, userId), isNull(outboxTable.rejectionMessage)))
    .orderBy(sequence)
    .limit(MAX_PAGE_RECORD_COUNT);
  return takePage(rows).map(({ byteCount, data, ...mutation }) => ({
    ...mutation,
    data: data as object | null,
  }));
}

/** An edit replaces its record's entry and sequence, so an acknowledgement never clears a later write. */
export async function clearMutations(queries: Queries, sequences: number[]): Promise<void> {
  if (sequences.length > 0) await queries.delete(outboxTable).where(inArray(outboxTable.sequence, sequences));
}

export async function markRejections(
  queries: Queries,
  rejections: SyncResponse['rejections'],
): Promise<void> {
  for (const { sequence, message } of rejections) {
    await queries
      .update(outboxTable)
      .set({ rejectionMessage: message })
      .where(eq(outboxTable.sequence, sequence));
  }
}

export async function clearRejections(queries: Queries, userId: string): Promise<void> {
  await queries
    .update(outboxTable)
    .set({ rejectionMessage: null })
    .where(and(eq(outboxTable.userId, userId), isNotNull(outboxTable.rejectionMessage)));
}

/** For a server that was restored from a backup: pulls from zero, and resends every record, tombstones included. */
export async function resetSync(queries: Queries, userId: string): Promise<void> {
  await updateSyncState(queries, userId, { cursor: null, pullProgress: 'partial' });
  // OR IGNORE keeps the entry of a pending local write, which is a new mutation and not a resend.
  await queries.run(sql`
    INSERT OR IGNORE INTO outbox (userId, type, id, isResend)
    SELECT userId, type, id, 1 FROM records WHERE userId = ${userId}
  `);
}
