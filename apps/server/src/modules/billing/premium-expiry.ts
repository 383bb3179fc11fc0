import { and, eq, max, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { users } from '../../database/schema/auth.ts';
import { premiumGrants, storeSubscriptions } from '../../database/schema/billing.ts';

/** Sets `premiumExpiresAt` to the latest expiry of the user's subscriptions and grant. Lock the user's row first. */
export async function updatePremiumExpiry(transaction: QueryExecutor, userId: string): Promise<Date | null> {
  const subscriptionExpiry = transaction
    .select({ expiresAt: max(storeSubscriptions.expiresAt) })
    .from(storeSubscriptions)
    .where(and(eq(storeSubscriptions.userId, userId), eq(storeSubscriptions.isReplaced, false)));
  const grantExpiry = transaction
    .select({ expiresAt: premiumGrants.expiresAt })
    .from(premiumGrants)
    .where(eq(premiumGrants.userId, userId));
  const [user] = await transaction
    .update(users)
    .set({ premiumExpiresAt: sql`greatest(${subscriptionExpiry}, ${grantExpiry})` })
    .where(eq(users.id, userId))
    .returning({ premiumExpiresAt: users.premiumExpiresAt });
  return user?.premiumExpiresAt ?? null;
}
