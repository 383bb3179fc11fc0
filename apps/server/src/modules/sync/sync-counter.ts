import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { SyncCursor } from '@meal-logging/domain/sync';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { syncCommits, syncCounters } from '../../database/schema/sync.ts';

/**
 * Excludes the user's other writers, and the deletion of the account, until `transaction` ends. Returns the user's
 * newest version, or throws `account_deleted`.
 */
export async function lockSyncCounter(transaction: QueryExecutor, userId: string): Promise<number> {
  // Account deletion locks the user and then the counter. The same order here prevents a deadlock.
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!user) throw new ApiError('account_deleted', 'the account was deleted');
  const [counter] = await transaction
    .insert(syncCounters)
    .values({ userId, version: 0 })
    .onConflictDoUpdate({ target: syncCounters.userId, set: { userId } })
    .returning();
  assert(counter);
  return counter.version;
}

/** `mutationId` is random: after a restore, a repeated mutation can get its old version in another history. */
export async function advanceSyncCounter(
  transaction: QueryExecutor,
  userId: string,
  version: number,
): Promise<void> {
  const head = { version, mutationId: randomUUID() };
  await transaction.update(syncCounters).set(head).where(eq(syncCounters.userId, userId));
  await transaction.insert(syncCommits).values({ userId, ...head });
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
