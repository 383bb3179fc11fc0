import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn, users } from './auth.ts';

/** The newest verified state of each subscription. `SubscriptionState` describes the columns. */
export const storeSubscriptions = pgTable(
  'store_subscriptions',
  {
    storeName: text().notNull(),
    id: text().notNull(),
    /** Null until an account claims the purchase, and for a replay marker that outlives its account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: createInstantColumn(),
    purchasedAt: createInstantColumn().notNull(),
    observedAt: createInstantColumn().notNull(),
    isReplaced: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.storeName, table.id] }), index().on(table.userId)],
);

/** Premium given by the operator. It is separate, so that no store notification can shorten it. */
export const premiumGrants = pgTable('premium_grants', {
  userId: createUserIdColumn().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});
