import {
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Answer } from '../../../engine/src/index.ts';
import { isoTimestamp } from '../database/columns.ts';
import { exams } from '../exams/exams.table.ts';
import { itemRevisions } from '../items/items.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';
import type { CreateTutorReportRequest, TutorLanguage, TutorMessage } from './tutor.schemas.ts';

export const tutorThreads = pgTable(
  'tutor_threads',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    itemId: uuid(),
    itemRevision: integer(),
    answer: jsonb().$type<Answer>(),
    /** The language of the latest reply. */
    language: text().$type<TutorLanguage>().notNull(),
    title: text().notNull(),
    preview: text().notNull(),
    /** Renewed with every reply, so it orders threads by activity without ties. */
    sequenceNumber: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    foreignKey({
      name: 'tutor_threads_item_revision_fk',
      columns: [table.itemId, table.itemRevision],
      foreignColumns: [itemRevisions.itemId, itemRevisions.revision],
    }),
    index().on(table.userId, table.sequenceNumber),
  ],
);

export type TutorThreadRow = typeof tutorThreads.$inferSelect;

/** A learner's message is stored only together with its finished reply. */
export const tutorMessages = pgTable(
  'tutor_messages',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    threadId: uuid()
      .notNull()
      .references(() => tutorThreads.id, { onDelete: 'cascade' }),
    role: text().$type<TutorMessage['role']>().notNull(),
    /** In a reply, the id of the learner's message. */
    replyToId: uuid(),
    text: text().notNull(),
    isTruncated: boolean().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    index().on(table.threadId, table.sequenceNumber),
    index().on(table.userId),
    uniqueIndex().on(table.replyToId),
  ],
);

/** One row per message that counts toward the daily limit. It outlives the message's thread. */
export const tutorUsage = pgTable(
  'tutor_usage',
  {
    userId: createUserIdColumn(),
    messageId: uuid().notNull(),
    utcDate: date().notNull(),
    /** Set while the reply is generated. Past it, the process has died and the row does not count. */
    reservedUntil: isoTimestamp(),
  },
  table => [primaryKey({ columns: [table.userId, table.messageId] })],
);

export const tutorReports = pgTable(
  'tutor_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** Null once the learner has deleted the thread. */
    messageId: uuid().references(() => tutorMessages.id, { onDelete: 'set null' }),
    /** `examId` and `replyText` are copies, so that editors need neither thread nor message. */
    examId: text()
      .notNull()
      .references(() => exams.id),
    replyText: text().notNull(),
    reason: text().$type<CreateTutorReportRequest['reason']>().notNull(),
    comment: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    resolvedAt: isoTimestamp(),
  },
  table => [index().on(table.userId), uniqueIndex().on(table.messageId)],
);
