import { createHash, randomBytes } from 'node:crypto';
import type { SessionResponse } from '@meal-logging/domain';
import { addHours } from 'date-fns/addHours';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { deletedAccountTokens } from '../../database/schema/account.ts';
import { sessions } from '../../database/schema/auth.ts';
import type { AuthDependencies } from './auth-dependencies.ts';

const IDLE_TIMEOUT_HOURS = 30 * 24;
const ABSOLUTE_TIMEOUT_HOURS = 365 * 24;

/** A token has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function createSession(
  executor: QueryExecutor,
  { id, email }: SessionResponse['user'],
  createdAt: Date,
): Promise<SessionResponse> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addHours(createdAt, IDLE_TIMEOUT_HOURS);
  await executor.insert(sessions).values({ tokenHash: hashToken(token), userId: id, createdAt, expiresAt });
  return { token, user: { id, email } };
}

export async function extendSession({ database, now }: AuthDependencies, token: string): Promise<void> {
  const idleExpiry = addHours(now(), IDLE_TIMEOUT_HOURS);
  const absoluteExpiry = sql`${sessions.createdAt} + make_interval(hours => ${ABSOLUTE_TIMEOUT_HOURS})`;
  await database
    .update(sessions)
    .set({ expiresAt: sql`least(${idleExpiry}, ${absoluteExpiry})` })
    .where(eq(sessions.tokenHash, hashToken(token)));
}

export async function revokeSession({ database }: AuthDependencies, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Makes the user's tokens answer `account_deleted` for as long as any of them could have stayed valid. */
export async function markTokensDeleted(
  transaction: QueryExecutor,
  userId: string,
  now: Date,
): Promise<void> {
  const expiresAt = sql`${addHours(now, ABSOLUTE_TIMEOUT_HOURS)}::timestamptz`.as('expires_at');
  await transaction
    .insert(deletedAccountTokens)
    .select(
      transaction
        .select({ tokenHash: sessions.tokenHash, expiresAt })
        .from(sessions)
        .where(eq(sessions.userId, userId)),
    );
}
