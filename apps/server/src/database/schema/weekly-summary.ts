import { date, pgTable } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn } from './auth.ts';

/** The latest week whose summary has come due for a user. `weekStart` only increases, so no week is sent twice. */
export const weeklySummaries = pgTable('weekly_summaries', {
  userId: createUserIdColumn().primaryKey(),
  weekStart: date().notNull(),
  /** Null while the email is pending, and for a week that needs none. */
  sentAt: createInstantColumn(),
});
