import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { SyncCursor } from '@meal-logging/domain/sync';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { syncCommits, syncCounters } from '../../database/schema/sync.ts';
import { lockUser } from '../auth/lock-user.ts';

type SyncCounter = typeof syncCounters.$inferSelect;

/** A device that has missed more pushes than this syncs from zero, as after a restore. */
const RETAINED_COMMIT_COUNT = 1000;

/** Excludes the user's other writers, and the deletion of the account, until `transaction` ends. */
export async function lockSyncCounter(transaction: QueryExecutor, userId: string): Promise<SyncCounter> {
  // Account deletion locks the user and then the counter. The same order here prevents a deadlock.
  await lockUser(transaction, userId, 'key share');
  const [counter] = await transaction
    .insert(syncCounters)
    .values({ userId, version: 0 })
    .onConflictDoUpdate({ target: syncCounters.userId, set: { userId } })
    .returning();
  assert(counter);
  return counter;
}

/** The caller holds the counter's lock. */
export async function setPhotoBytes(
  transaction: QueryExecutor,
  userId: string,
  photoBytes: number,
): Promise<void> {
  await transaction.update(syncCounters).set({ photoBytes }).where(eq(syncCounters.userId, userId));
}

/** `mutationId` is random: after a restore, a repeated mutation can get its old version in another history. */
export async function advanceSyncCounter(
  transaction: QueryExecutor,
  counter: SyncCounter,
  { version, recordBytes }: Pick<SyncCounter, 'version' | 'recordBytes'>,
): Promise<void> {
  const { userId } = counter;
  const head = version > counter.version ? { version, mutationId: randomUUID() } : null;
  await transaction
    .update(syncCounters)
    .set({ ...head, recordBytes })
    .where(eq(syncCounters.userId, userId));
  if (!head) return;

  const isOwnCommit = eq(syncCommits.userId, userId);
  const newestExcessVersion = transaction
    .select({ version: syncCommits.version })
    .from(syncCommits)
    .where(isOwnCommit)
    .orderBy(desc(syncCommits.version))
    .offset(RETAINED_COMMIT_COUNT)
    .limit(1);
  await transaction.insert(syncCommits).values({ userId, ...head });
  if (version > RETAINED_COMMIT_COUNT) {
    await transaction
      .delete(syncCommits)
      .where(and(isOwnCommit, lte(syncCommits.version, newestExcessVersion)));
  }
}

/** Null before the user's first write. */
export async function findHead(executor: QueryExecutor, userId: string): Promise<SyncCursor['head'] | null> {
  const [counter] = await executor.select().from(syncCounters).where(eq(syncCounters.userId, userId));
  return counter?.mutationId ? { version: counter.version, mutationId: counter.mutationId } : null;
}

export async function isKnownCursor(
  executor: QueryExecutor,
  userId: string,
  { version, head }: SyncCursor,
): Promise<boolean> {
  const matchesHead = and(
    eq(syncCommits.userId, userId),
    eq(syncCommits.version, head.version),
    eq(syncCommits.mutationId, head.mutationId),
  );
  return version <= head.version && (await executor.$count(syncCommits, matchesHead)) > 0;
}
