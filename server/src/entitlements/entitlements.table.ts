import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  pro: boolean().notNull(),
  /** Null for a grant that does not expire. */
  expiresAt: isoTimestamp(),
  source: text().notNull(),
});
