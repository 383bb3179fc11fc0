import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.ts';
import { users } from './auth.ts';

/** The photos that no meal references. A referenced photo has no row: its meal record and its file describe it. */
export const photoDeletions = pgTable(
  'photo_deletions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mealId: uuid().notNull(),
    photoId: uuid().notNull(),
    deleteAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.mealId, table.photoId] }),
    index().on(table.deleteAt),
  ],
);
