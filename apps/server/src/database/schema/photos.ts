import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { createUserIdColumn } from './auth.ts';

/** The photos that no meal references. A referenced photo has no row: its meal record and its file describe it. */
export const photoDeletions = pgTable(
  'photo_deletions',
  {
    userId: createUserIdColumn().notNull(),
    mealId: uuid().notNull(),
    photoId: uuid().notNull(),
    deleteAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.mealId, table.photoId] }),
    index().on(table.deleteAt),
  ],
);

/** The directories of the photo volume that belong to no account. */
export const orphanedDirectories = pgTable('orphaned_directories', {
  userId: uuid().primaryKey(),
  deleteAt: createInstantColumn().notNull(),
});
