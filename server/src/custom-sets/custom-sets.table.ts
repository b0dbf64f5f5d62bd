import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CustomSetMode, CustomSetSource } from '../../../engine/src/index.ts';
import { isoTimestamp } from '../database/columns.ts';
import { exams } from '../exams/exams.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const customSets = pgTable(
  'custom_sets',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    name: text().notNull(),
    domainIds: text().array().notNull(),
    count: integer().notNull(),
    mode: text().$type<CustomSetMode>().notNull(),
    source: text().$type<CustomSetSource>().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    /** A deleted set stays, without its name, so that a late edit cannot restore it. */
    isDeleted: boolean().notNull().default(false),
    version: integer().notNull(),
  },
  table => [index().on(table.userId, table.version)],
);
