import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { premiumGrants } from '../../database/schema/billing.ts';
import { updatePremiumExpiry } from './premium-expiry.ts';

/** Replaces the account's grant, or removes it if `expiresAt` is null. Returns null if `email` has no account. */
export function setPremiumGrant(
  database: QueryExecutor,
  email: string,
  expiresAt: Date | null,
): Promise<{ premiumExpiresAt: Date | null } | null> {
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email))
      .for('no key update');
    if (!user) return null;
    await transaction.delete(premiumGrants).where(eq(premiumGrants.userId, user.id));
    if (expiresAt) await transaction.insert(premiumGrants).values({ userId: user.id, expiresAt });
    return { premiumExpiresAt: await updatePremiumExpiry(transaction, user.id) };
  });
}
