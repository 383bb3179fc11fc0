import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { users } from './auth.ts';

/** The latest week whose summary has come due for a user. `weekStart` only increases, so no week is sent twice. */
export const weeklySummaries = pgTable('weekly_summaries', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  weekStart: date().notNull(),
  /** Null while the email is pending, and for a week that needs none. */
  sentAt: createInstantColumn(),
});
