import { compareAsc } from 'date-fns/compareAsc';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { string } from 'yup';
import { acquireTransactionLock } from '../../database/advisory-lock.ts';
import type { Database, QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { storeSubscriptions } from '../../database/schema/billing.ts';
import { updatePremiumExpiry } from './premium-expiry.ts';
import type { SubscriptionState } from './store.ts';

interface SubscriptionOwner {
  userId: string;
  premiumExpiresAt: Date | null;
}

const PRIMARY_KEY = [storeSubscriptions.storeName, storeSubscriptions.id];

/** A store repeats whichever `accountId` the buyer's app sent, so it may be any text. */
const userIdSchema = string().uuid().required();

/** News about an earlier period, such as its refund, does not affect the current one. */
function isOutdated(state: SubscriptionState, storedState: typeof storeSubscriptions.$inferSelect): boolean {
  const order =
    compareAsc(state.purchasedAt, storedState.purchasedAt) ||
    compareAsc(state.observedAt, storedState.observedAt);
  return order < 0;
}

/** Uses advisory locks, because the rows may not exist yet. */
async function lockSubscriptions(
  transaction: QueryExecutor,
  storeName: string,
  ids: string[],
): Promise<(typeof storeSubscriptions.$inferSelect | undefined)[]> {
  for (const id of ids.toSorted()) await acquireTransactionLock(transaction, `${storeName}:${id}`);
  const rows = await transaction
    .select()
    .from(storeSubscriptions)
    .where(and(eq(storeSubscriptions.storeName, storeName), inArray(storeSubscriptions.id, ids)));
  return ids.map((id) => rows.find((row) => row.id === id));
}

/** Returns those of `candidateIds` that name an account, in their given order. */
async function lockUsers(
  transaction: QueryExecutor,
  candidateIds: (string | null | undefined)[],
): Promise<string[]> {
  const userIds = [...new Set(candidateIds)].filter((id): id is string => userIdSchema.isValidSync(id));
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
  return userIds.filter((userId) => rows.some(({ id }) => id === userId));
}

/**
 * Stores `state` unless a newer one is stored, and returns the one account that owns the subscription: the one that
 * its newest purchase names, else its present owner, else the replaced subscription's owner, else `claimantId`.
 */
export function applySubscriptionState(
  database: Database,
  storeName: string,
  state: SubscriptionState,
  claimantId?: string,
): Promise<SubscriptionOwner | null> {
  const { id, accountId, replacedId, expiresAt, purchasedAt, observedAt } = state;
  return database.transaction(async (transaction) => {
    const [storedRow, replacedRow] = await lockSubscriptions(
      transaction,
      storeName,
      replacedId ? [id, replacedId] : [id],
    );
    const newerRow = storedRow && isOutdated(state, storedRow) ? storedRow : undefined;
    const [userId = null, ...otherUserIds] = await lockUsers(transaction, [
      newerRow?.userId,
      accountId,
      storedRow?.userId,
      replacedRow?.userId,
      claimantId,
    ]);

    const row = { storeName, id, expiresAt, purchasedAt, observedAt, ...newerRow, userId };
    await transaction
      .insert(storeSubscriptions)
      .values(row)
      .onConflictDoUpdate({ target: PRIMARY_KEY, set: row });
    if (replacedId) {
      await transaction
        .insert(storeSubscriptions)
        .values({ ...row, id: replacedId, isReplaced: true })
        .onConflictDoUpdate({ target: PRIMARY_KEY, set: { isReplaced: true } });
    }

    const previousOwnerIds = [storedRow?.userId, replacedRow?.userId];
    for (const otherUserId of otherUserIds) {
      if (previousOwnerIds.includes(otherUserId)) await updatePremiumExpiry(transaction, otherUserId);
    }
    return userId === null
      ? null
      : { userId, premiumExpiresAt: await updatePremiumExpiry(transaction, userId) };
  });
}

/** Returns the store of the user's subscription that lasts longest. */
export async function findSubscriptionStoreName(
  database: Database,
  userId: string,
): Promise<string | undefined> {
  const [subscription] = await database
    .select({ storeName: storeSubscriptions.storeName })
    .from(storeSubscriptions)
    .where(eq(storeSubscriptions.userId, userId))
    .orderBy(sql`${storeSubscriptions.expiresAt} desc nulls last`)
    .limit(1);
  return subscription?.storeName;
}
