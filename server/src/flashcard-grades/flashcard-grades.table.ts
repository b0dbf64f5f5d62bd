import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { CardSource, Grade } from '../../../engine/src/index.ts';
import { isoTimestamp } from '../database/columns.ts';
import { createUserIdColumn } from '../users/users.table.ts';

export const flashcardGrades = pgTable(
  'flashcard_grades',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    examId: text().notNull(),
    /** The id of a flashcard, or of an item that was shown as one. */
    cardId: uuid().notNull(),
    cardSource: text().$type<CardSource>().notNull(),
    grade: text().$type<Grade>().notNull(),
    /** The device's time. */
    gradedAt: isoTimestamp().notNull(),
    /** The earlier of `gradedAt` and the time of receipt. */
    occurredAt: isoTimestamp().notNull(),
    localDate: date().notNull(),
  },
  table => [index().on(table.userId, table.examId)],
);

/** Tombstones, which stop a delayed or repeated upload from restoring an undone grade. */
export const undoneFlashcardGrades = pgTable(
  'undone_flashcard_grades',
  { userId: createUserIdColumn(), id: uuid().notNull() },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);
