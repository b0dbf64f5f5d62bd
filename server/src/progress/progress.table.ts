import { sql } from 'drizzle-orm';
import { date, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type {
  ProgressSummary,
  SeenItem,
  StoredReviewCard,
  StudyDay,
} from '../../../engine/src/index.ts';
import { exams } from '../exams/exams.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';
import type { EventPosition } from './study-events.ts';

// These tables hold the engine's `ExamProgress`, one row per entry, so that an upload and a sync
// touch only the entries that change. `version` is the user's progress version at the last write.

/**
 * Holds for every row. Only a query that repeats it can use a version index, so the planner cannot
 * prefer that index to the primary key for a lookup.
 */
const VERSION_INDEX_CONDITION = sql`version > 0`;

export const examProgress = pgTable(
  'exam_progress',
  {
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    /** Domain mastery, forecast state and forgetting curve. */
    summary: json().$type<ProgressSummary>().notNull(),
    lastEvent: json().$type<EventPosition>(),
    version: integer().notNull(),
    /** A phone with an older cursor must replace its copy of this exam instead of merging. */
    resetVersion: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.examId] })],
);

export const seenItems = pgTable(
  'seen_items',
  {
    /** No foreign key; see `TABLES_WITHOUT_CASCADE`. */
    userId: uuid().notNull(),
    itemId: uuid().notNull(),
    examId: text().notNull(),
    state: json().$type<SeenItem>().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    index().on(table.userId, table.examId, table.version).where(VERSION_INDEX_CONDITION),
  ],
);

export const reviewCards = pgTable(
  'review_cards',
  {
    /** No foreign key; see `TABLES_WITHOUT_CASCADE`. */
    userId: uuid().notNull(),
    /** The id of an item or of a flashcard. */
    cardId: uuid().notNull(),
    examId: text().notNull(),
    state: json().$type<StoredReviewCard>().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.cardId] }),
    index().on(table.userId, table.examId, table.version).where(VERSION_INDEX_CONDITION),
  ],
);

export const studyDays = pgTable(
  'study_days',
  {
    userId: createUserIdColumn(),
    localDate: date().notNull(),
    examId: text().notNull(),
    state: json().$type<StudyDay>().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.localDate, table.examId] }),
    index().on(table.userId, table.examId, table.version).where(VERSION_INDEX_CONDITION),
  ],
);
