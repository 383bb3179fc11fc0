import type { RecordType } from '@meal-logging/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Keys and indexes are declared in migrations.ts.

export const accountsTable = sqliteTable('accounts', {
  userId: text().primaryKey(),
  email: text().notNull(),
  /** The account with the highest value is the active one. */
  activationOrder: integer().notNull(),
});

export const recordsTable = sqliteTable('records', {
  userId: text().notNull(),
  type: text().$type<RecordType>().notNull(),
  id: text().notNull(),
  localDate: text(),
  /** Null for a tombstone. */
  data: text({ mode: 'json' }),
});

/** One entry for each record whose latest local write the server has not acknowledged. */
export const outboxTable = sqliteTable('outbox', {
  /** Never reused, so it orders the mutations of this device. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  userId: text().notNull(),
  type: text().$type<RecordType>().notNull(),
  id: text().notNull(),
});

export const draftsTable = sqliteTable('drafts', {
  userId: text().notNull(),
  mealId: text().notNull(),
  data: text({ mode: 'json' }).notNull(),
});

export const localValuesTable = sqliteTable('localValues', {
  userId: text().notNull(),
  key: text().notNull(),
  value: text({ mode: 'json' }).notNull(),
});
