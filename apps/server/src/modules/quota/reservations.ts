import { randomUUID } from 'node:crypto';
import type { QuotaKind } from '@meal-logging/domain';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { meteredRequests, usageCounters } from '../../database/schema/quota.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { lockUser } from '../auth/lock-user.ts';
import { getEntitlement } from './entitlement.ts';
import { getCurrentCounter, type UsageCounter } from './usage-counter.ts';

export type QuotaDependencies = Pick<AppDependencies, 'config' | 'database' | 'now'>;

interface ReservationRequest {
  userId: string;
  kind: QuotaKind;
  idempotencyKey: string | undefined;
  bodyHash: string;
}

interface Reservation extends ReservationRequest {
  id: string;
  /** Identifies the quota day that the unit belongs to. */
  resetAt: Date;
}

/** A reservation that is not renewed ends after this long, which frees the units of a crashed process. */
export const LEASE_DURATION_MS = 6000;
const RESULT_RETENTION_HOURS = 7 * 24;
const MAX_UNCHARGED_ATTEMPTS_PER_HOUR = 30;

async function findChargedRequest(
  transaction: QueryExecutor,
  { userId, kind, idempotencyKey, bodyHash }: ReservationRequest,
): Promise<{ result: unknown } | undefined> {
  if (!idempotencyKey) return undefined;
  const [earlierRequest] = await transaction
    .select()
    .from(meteredRequests)
    .where(
      and(
        eq(meteredRequests.userId, userId),
        eq(meteredRequests.kind, kind),
        eq(meteredRequests.idempotencyKey, idempotencyKey),
      ),
    );
  if (earlierRequest && earlierRequest.bodyHash !== bodyHash) {
    throw new ApiError('idempotency_conflict', 'Idempotency-Key was already used with a different body');
  }
  if (earlierRequest?.state === 'reserved') {
    throw new ApiError('request_in_progress', 'a request with this Idempotency-Key is in progress');
  }
  return earlierRequest;
}

async function assertWithinLimits(
  transaction: QueryExecutor,
  counter: UsageCounter,
  kind: QuotaKind,
  dailyLimit: number,
): Promise<void> {
  const unchargedRequests = await transaction
    .select({ kind: meteredRequests.kind, state: meteredRequests.state })
    .from(meteredRequests)
    .where(and(eq(meteredRequests.userId, counter.userId), ne(meteredRequests.state, 'charged')));
  const reservedCount = unchargedRequests.filter(
    (row) => row.state === 'reserved' && row.kind === kind,
  ).length;

  if (counter[kind] + reservedCount >= dailyLimit) {
    throw new ApiError(
      'quota_exceeded',
      `dailyLimit (${dailyLimit}) for ${kind} is reached until ${counter.resetAt.toISOString()}`,
    );
  }
  if (unchargedRequests.length >= MAX_UNCHARGED_ATTEMPTS_PER_HOUR) {
    throw new ApiError(
      'rate_limited',
      `the limit of ${MAX_UNCHARGED_ATTEMPTS_PER_HOUR} uncharged attempts an hour is reached`,
    );
  }
}

/** Reserves one unit, or returns the stored result of an earlier request with the same key and body. */
export function reserveQuota(
  { config, database, now }: QuotaDependencies,
  request: ReservationRequest,
): Promise<{ reservation: Reservation } | { result: unknown }> {
  const { userId, kind } = request;
  return database.transaction(async (transaction) => {
    // The lock serialises a user's reservations and charges across replicas.
    const user = await lockUser(transaction, userId, 'no key update');
    await transaction
      .delete(meteredRequests)
      .where(and(eq(meteredRequests.userId, userId), lte(meteredRequests.expiresAt, now())));
    const chargedRequest = await findChargedRequest(transaction, request);
    if (chargedRequest) return chargedRequest;

    const [storedCounter] = await transaction
      .select()
      .from(usageCounters)
      .where(eq(usageCounters.userId, userId));
    const counter = getCurrentCounter(storedCounter, user, now());
    const { isPremium } = getEntitlement(user.premiumExpiresAt, now());
    await assertWithinLimits(transaction, counter, kind, isPremium ? Infinity : config.FREE_DAILY_LIMIT);
    if (counter !== storedCounter) {
      await transaction
        .insert(usageCounters)
        .values(counter)
        .onConflictDoUpdate({ target: usageCounters.userId, set: counter });
    }

    const id = randomUUID();
    const expiresAt = addMilliseconds(now(), LEASE_DURATION_MS);
    await transaction.insert(meteredRequests).values({ ...request, id, state: 'reserved', expiresAt });
    return { reservation: { ...request, id, resetAt: counter.resetAt } };
  });
}

function matchReservedRow({ id }: Reservation): SQL | undefined {
  return and(eq(meteredRequests.id, id), eq(meteredRequests.state, 'reserved'));
}

export async function renewLease(
  { database, now }: QuotaDependencies,
  reservation: Reservation,
): Promise<void> {
  const expiresAt = addMilliseconds(now(), LEASE_DURATION_MS);
  await database.update(meteredRequests).set({ expiresAt }).where(matchReservedRow(reservation));
}

/** Stores `result` and increments the counter in one transaction. */
export function chargeQuota(
  { database, now }: QuotaDependencies,
  reservation: Reservation,
  result: unknown,
): Promise<void> {
  const { userId, kind, resetAt } = reservation;
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId, 'no key update');
    const { rowCount } = await transaction
      .update(meteredRequests)
      .set({ state: 'charged', result, expiresAt: addHours(now(), RESULT_RETENTION_HOURS) })
      .where(matchReservedRow(reservation));
    // Another request may hold the unit by now.
    if (!rowCount) throw new ApiError('model_timeout', 'the quota reservation expired before the result');
    await transaction
      .update(usageCounters)
      .set({ [kind]: sql`${usageCounters[kind]} + 1` })
      .where(and(eq(usageCounters.userId, userId), eq(usageCounters.resetAt, resetAt)));
  });
}

/** Frees the unit and the idempotency key. An attempt that reached the model counts toward the hourly cap. */
export async function releaseQuota(
  { database, now }: QuotaDependencies,
  reservation: Reservation,
  hasReachedModel: boolean,
): Promise<void> {
  const query = hasReachedModel
    ? database
        .update(meteredRequests)
        .set({ state: 'uncharged', idempotencyKey: null, expiresAt: addHours(now(), 1) })
    : database.delete(meteredRequests);
  await query.where(matchReservedRow(reservation));
}
