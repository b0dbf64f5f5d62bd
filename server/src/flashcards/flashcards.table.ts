import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { domains, exams } from '../exams/exams.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const flashcards = pgTable(
  'flashcards',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    domainId: text().references(() => domains.id),
    front: text().notNull(),
    back: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    /** A deleted card stays, without its text, so that a late edit cannot restore it. */
    isDeleted: boolean().notNull().default(false),
    version: integer().notNull(),
  },
  table => [index().on(table.userId, table.version)],
);
