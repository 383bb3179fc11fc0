import { pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';

/** All that remains of a deleted account. These tokens get 410, which makes a device erase its copy. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});
