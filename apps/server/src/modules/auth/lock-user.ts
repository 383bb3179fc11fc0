import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';

/** Every `strength` excludes the account's deletion. Throws `account_deleted` if that came first. */
export async function lockUser(
  transaction: QueryExecutor,
  userId: string,
  strength: LockStrength,
): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for(strength);
  if (!user) throw new ApiError('account_deleted', 'the account was deleted during the request');
  return user;
}

/** A rejection handler for work that a deleted account no longer needs. */
export function ignoreDeletedAccount(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
}
