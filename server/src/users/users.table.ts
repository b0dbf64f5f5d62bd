import { isNull } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    displayName: text().notNull().default(''),
    isEditor: boolean().notNull().default(false),
    disclaimerAcceptedAt: isoTimestamp(),
    tutorConsentAt: isoTimestamp(),
    /** The sync cursor. Every synced write increments it and stamps its rows with the new value. */
    progressVersion: integer().notNull().default(0),
    createdAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  // The address of a deleted account can start a new account before the old rows are purged.
  table => [uniqueIndex().on(table.email).where(isNull(table.deletedAt))],
);

/** The `userId` column of a table whose rows are deleted with their user. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle infers row types from the builder.
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
