import {
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { domains, exams } from '../exams/exams.table.ts';
import type { ItemContent, ItemStatus } from './items.schemas.ts';

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    examId: text()
      .notNull()
      .references(() => exams.id),
    externalId: text().notNull(),
    status: text().$type<ItemStatus>().notNull(),
    /** The current revision and the hash of its content. */
    revision: integer().notNull(),
    contentHash: text().notNull(),
    /** Logits. Once set, it is served in place of the revision's authored difficulty. */
    calibratedDifficulty: doublePrecision(),
    /** Who changed the item last. Content loading skips an item that an editor changed. */
    origin: text().$type<'contentFile' | 'editor'>().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [uniqueIndex().on(table.examId, table.externalId)],
);

/** Rows are never updated or deleted, so history shows what the learner saw. */
export const itemRevisions = pgTable(
  'item_revisions',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    revision: integer().notNull(),
    domainId: text()
      .notNull()
      .references(() => domains.id),
    type: text().$type<ItemContent['type']>().notNull(),
    topic: text().notNull(),
    stem: text().notNull(),
    passage: jsonb().$type<ItemContent['passage']>(),
    choices: jsonb().$type<ItemContent['choices']>().notNull(),
    correctKeys: text().array().notNull(),
    numericAnswer: doublePrecision(),
    tolerance: doublePrecision(),
    unit: text(),
    rationale: text().notNull(),
    /** Logits, as authored. */
    difficulty: doublePrecision().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.itemId, table.revision] })],
);
