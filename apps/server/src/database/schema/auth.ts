import { index, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** Null for an account that has only used codes. */
  passwordHash: text(),
  timezone: text().notNull(),
  /** Stored here so that the query that authenticates a request also reads the entitlement. */
  premiumExpiresAt: createInstantColumn(),
  createdAt: createInstantColumn().notNull(),
});

/** Every table that holds a user's data has this column, so deleting the user deletes all of it. */
export function createUserIdColumn(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** An emailed code. It names an address, not a user, because the account may not exist yet. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  codeHmac: text().notNull(),
  /** A sign-up's password, which takes effect when this challenge is verified. */
  passwordHash: text(),
  timezone: text().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

/** Holds HMACs only, so it retains no address of someone who has no account. */
export const authAttempts = pgTable(
  'auth_attempts',
  {
    id: uuid().primaryKey(),
    kind: text({
      enum: ['code_request', 'code_failure', 'password_failure', 'purchase_verification'],
    }).notNull(),
    emailHmac: text().notNull(),
    ipHmac: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.emailHmac, table.createdAt), index().on(table.ipHmac, table.createdAt)],
);
