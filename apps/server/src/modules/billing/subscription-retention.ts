import { subDays } from 'date-fns/subDays';
import { and, eq, isNull, lte, not, or, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../database/database.ts';
import { deleteInBatches } from '../../database/delete-rows.ts';
import { storeSubscriptions } from '../../database/schema/billing.ts';

/** Longer than a yearly plan and its grace period, after which a replayed purchase grants nothing. */
const MARKER_RETENTION_DAYS = 400;

const { storeName, userId, expiresAt, purchasedAt, isReplaced } = storeSubscriptions;
/**
 * The rows that stop a new account from claiming a replaced or refunded purchase. Only an App Store token still
 * verifies after a refund, because it is signed data and not a lookup.
 */
const IS_REPLAY_MARKER = sql`(${isReplaced} or (${storeName} = 'apple' and ${expiresAt} is null))`;

export async function deleteUserSubscriptions(transaction: QueryExecutor, ownerId: string): Promise<void> {
  await transaction.delete(storeSubscriptions).where(and(eq(userId, ownerId), not(IS_REPLAY_MARKER)));
}

export function deleteUnownedSubscriptions(database: Database, now: Date): Promise<void> {
  const hasEnded = and(not(IS_REPLAY_MARKER), or(isNull(expiresAt), lte(expiresAt, now)));
  const isPastRetention = lte(purchasedAt, subDays(now, MARKER_RETENTION_DAYS));
  return deleteInBatches(database, storeSubscriptions, and(isNull(userId), or(hasEnded, isPastRetention)));
}
