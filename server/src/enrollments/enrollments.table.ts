import { date, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { exams } from '../exams/exams.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const enrollments = pgTable(
  'enrollments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    targetDate: date(),
    createdAt: isoTimestamp().notNull(),
    /** A removed enrollment returns, with its diagnostic and progress, when the exam is added again. */
    removedAt: isoTimestamp(),
  },
  table => [uniqueIndex().on(table.userId, table.examId)],
);
