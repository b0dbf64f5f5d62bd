import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { exams } from '../exams/exams.table.ts';
import type { ItemReference } from '../items/items.repository.ts';
import { createUserIdColumn } from '../users/users.table.ts';
import type { Session } from './sessions.schemas.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    kind: text().$type<Session['kind']>().notNull(),
    state: text().$type<Session['state']>().notNull().default('active'),
    startedAt: isoTimestamp().notNull(),
    endsAt: isoTimestamp(),
    submittedAt: isoTimestamp(),
    sectionCode: text(),
    isShortened: boolean().notNull().default(false),
    /** The item revisions of a diagnostic or a mock, in order. */
    items: jsonb().$type<ItemReference[]>().notNull().default([]),
    flagged: jsonb().$type<string[]>().notNull().default([]),
    answers: jsonb().$type<Session['answers']>().notNull().default([]),
    /** Fixed at submission, so a report keeps its bands when the blueprint changes. */
    result: jsonb().$type<Session['result']>(),
    previousScore: doublePrecision(),
  },
  table => [
    index().on(table.userId, table.examId, table.kind, table.startedAt),
    uniqueIndex('sessions_one_diagnostic_index')
      .on(table.userId, table.examId)
      .where(sql`${table.kind} = 'diagnostic'`),
  ],
);

export type SessionRow = typeof sessions.$inferSelect;
