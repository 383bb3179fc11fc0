import type { RecordType } from '@meal-logging/domain';
import { bigint, index, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn } from './auth.ts';

/** Every write to a user's records or photos holds this row's lock, so version order is commit order. */
export const syncCounters = pgTable('sync_counters', {
  userId: createUserIdColumn().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
  /** The mutation that made `version`. Null before the first write. */
  mutationId: uuid(),
  /** The account's usage of its two storage limits. */
  recordBytes: bigint({ mode: 'number' }).notNull().default(0),
  photoBytes: bigint({ mode: 'number' }).notNull().default(0),
});

/** The latest values of a user's counter. A cursor that names another one predates them, or a restore. */
export const syncCommits = pgTable(
  'sync_commits',
  {
    userId: createUserIdColumn().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    mutationId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn().notNull(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    localDate: text(),
    /** Null for a tombstone. Not jsonb, which reorders keys: devices compare the text. */
    data: json().$type<object>(),
    version: bigint({ mode: 'number' }).notNull(),
    /** Increases with each write to the record. Unlike `version`, it stays comparable across a restore. */
    writtenAt: createInstantColumn().notNull(),
    /** The devices that made this state, and so know it without a pull. Only a tombstone can have several. */
    authorDeviceIds: uuid().array().notNull(),
    /** The sequence of the last mutation of this record from each device. */
    deviceSequences: jsonb().$type<Record<string, number>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index().on(table.userId, table.version),
    index().on(table.userId, table.type, table.localDate),
  ],
);
export type StoredRecord = typeof records.$inferSelect;
