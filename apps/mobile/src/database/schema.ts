import type { RecordType } from '@meal-logging/domain';
import type { SyncCursor } from '@meal-logging/domain/sync';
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
  /** Of the last server state that this device stored. A local write leaves it unchanged. */
  writtenAt: text(),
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
  isResend: integer({ mode: 'boolean' }).notNull().default(false),
  /** Set when the server rejected the record. Such an entry is skipped until the next launch or edit. */
  rejectionMessage: text(),
});

export const syncStatesTable = sqliteTable('syncStates', {
  userId: text().primaryKey(),
  deviceId: text().notNull(),
  cursor: text({ mode: 'json' }).$type<SyncCursor>(),
  /** `none` until the first response, which has the goals and settings; `partial` while pages are outstanding. */
  pullProgress: text({ enum: ['none', 'partial', 'complete'] }).notNull(),
  /** When a sync last ended with nothing left to push or pull. */
  backedUpAt: integer({ mode: 'timestamp_ms' }),
});

export const photoUploadsTable = sqliteTable('photoUploads', {
  userId: text().notNull(),
  mealId: text().notNull(),
  photoId: text().notNull(),
  uploadState: text({ enum: ['pending', 'uploaded', 'failed'] }).notNull(),
  failureCount: integer().notNull(),
  /** The time of the next attempt. Null once the photo is uploaded. */
  dueAtMs: integer(),
});

/** The accounts whose erasure the next launch repeats, after any work that was in flight has ended. */
export const pendingErasuresTable = sqliteTable('pendingErasures', { userId: text().primaryKey() });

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
