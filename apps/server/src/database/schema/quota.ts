import type { QuotaKind } from '@meal-logging/domain';
import { date, integer, json, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn } from './auth.ts';

/** The charged units of a user's latest quota day. */
export const usageCounters = pgTable('usage_counters', {
  userId: createUserIdColumn().primaryKey(),
  date: date().notNull(),
  resetAt: createInstantColumn().notNull(),
  analyses: integer().notNull(),
  recommendations: integer().notNull(),
});

/**
 * A row has no effect after `expiresAt`, which ends the lease of a `reserved` row, the idempotent replay of a
 * `charged` row, and the time that an `uncharged` row counts toward the hourly cap.
 */
export const meteredRequests = pgTable(
  'metered_requests',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn().notNull(),
    kind: text().$type<QuotaKind>().notNull(),
    state: text({ enum: ['reserved', 'charged', 'uncharged'] }).notNull(),
    idempotencyKey: text(),
    bodyHash: text().notNull(),
    result: json(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.kind, table.idempotencyKey)],
);
