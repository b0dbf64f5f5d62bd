import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    createdAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.userId)],
);
