import { boolean, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { items } from '../items/items.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const bookmarks = pgTable(
  'bookmarks',
  {
    userId: createUserIdColumn(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    /** False for a removed bookmark, which other phones still have to receive. */
    isBookmarked: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index().on(table.userId, table.version),
  ],
);
