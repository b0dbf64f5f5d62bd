import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Answer, Confidence, SessionKind } from '../../../engine/src/index.ts';
import { isoTimestamp } from '../database/columns.ts';

export const attempts = pgTable(
  'attempts',
  {
    /** No foreign key; see `TABLES_WITHOUT_CASCADE`. */
    userId: uuid().notNull(),
    id: uuid().notNull(),
    examId: text().notNull(),
    sessionId: uuid().notNull(),
    sessionKind: text().$type<SessionKind>().notNull(),
    /** No foreign key, which would lock the revision for each answer. Revisions are never deleted. */
    itemId: uuid().notNull(),
    itemRevision: integer().notNull(),
    domainId: text().notNull(),
    /** Logits; the value that the phone used. */
    difficulty: doublePrecision().notNull(),
    guessRate: doublePrecision().notNull(),
    answer: jsonb().$type<Answer>().notNull(),
    isCorrect: boolean().notNull(),
    msTaken: integer().notNull(),
    confidence: text().$type<Confidence>(),
    /** The device's time. */
    answeredAt: isoTimestamp().notNull(),
    /** The earlier of `answeredAt` and the time of receipt. */
    occurredAt: isoTimestamp().notNull(),
    localDate: date().notNull(),
    isFirstAttempt: boolean().notNull(),
    /** Logits; the forecast's domain mean before this attempt. */
    ability: doublePrecision().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.examId, table.occurredAt, table.id),
    // For the history's filter. The other kinds are so common that the index above finds them.
    index('attempts_rare_session_kind_index')
      .on(table.userId, table.examId, table.sessionKind, table.occurredAt, table.id)
      .where(sql`${table.sessionKind} in ('diagnostic', 'mock', 'custom')`),
    index()
      .on(table.itemId)
      .where(sql`${table.isFirstAttempt}`),
  ],
);
