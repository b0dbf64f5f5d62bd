import { Injectable } from '@nestjs/common';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import { runStatement, type Statement, type Transaction } from '../database/database.ts';
import type { ItemContent } from '../items/items.schemas.ts';
import { items } from '../items/items.table.ts';

export type StoredItem = typeof items.$inferSelect;

export interface ItemWrite extends Omit<StoredItem, 'calibratedDifficulty'> {
  /** The content of a new revision, or null when only the status changes. */
  content: ItemContent | null;
}

/** Bounds the size of one JSON parameter to a few megabytes. */
const WRITE_BATCH_SIZE = 1_000;

const WRITE_ITEMS: Statement = {
  name: 'write_items',
  text: `
    with writes as (
      select * from jsonb_to_recordset($1) as (
        id uuid, "examId" text, "externalId" text, status text, revision integer,
        "contentHash" text, origin text, "updatedAt" timestamptz, content jsonb
      )
    ), saved_items as (
      insert into items (id, exam_id, external_id, status, revision, content_hash, origin, updated_at)
      select id, "examId", "externalId", status, revision, "contentHash", origin, "updatedAt"
      from writes
      on conflict (id) do update set
        status = excluded.status, revision = excluded.revision, origin = excluded.origin,
        content_hash = excluded.content_hash, updated_at = excluded.updated_at,
        calibrated_difficulty =
          case when items.revision = excluded.revision then items.calibrated_difficulty end
    )
    insert into item_revisions (
      item_id, revision, created_at, domain_id, type, topic, stem, passage, choices,
      correct_keys, numeric_answer, tolerance, unit, rationale, difficulty
    )
    select id, revision, "updatedAt", fields.*
    from writes, jsonb_to_record(content) as fields (
      "domainId" text, type text, topic text, stem text, passage jsonb, choices jsonb,
      "correctKeys" text[], "numericAnswer" float8, tolerance float8, unit text, rationale text,
      difficulty float8
    )
    where content is not null`,
};

/** Binds one array parameter, where `inArray` would bind one parameter per id. */
export function hasItemId(ids: string[]): SQL {
  return sql`${items.id} = any(${sql.param(ids)})`;
}

@Injectable()
export class ItemWriterRepository {
  findItems(
    transaction: Transaction,
    examId: string,
    externalIds: string[],
  ): Promise<StoredItem[]> {
    // One array parameter: `inArray` would bind one parameter per id.
    const isRequested = sql`${items.externalId} = any(${sql.param(externalIds)})`;
    return transaction
      .select()
      .from(items)
      .where(and(eq(items.examId, examId), isRequested));
  }

  async writeItems(transaction: Transaction, writes: ItemWrite[]): Promise<void> {
    for (let offset = 0; offset < writes.length; offset += WRITE_BATCH_SIZE) {
      const batch = writes.slice(offset, offset + WRITE_BATCH_SIZE);
      await runStatement(transaction, WRITE_ITEMS, [JSON.stringify(batch)]);
    }
  }

  /** Sorted, so that concurrent transactions lock the exams in the same order. */
  async listExamIds(transaction: Transaction, itemIds: string[]): Promise<string[]> {
    const rows = await transaction
      .selectDistinct({ examId: items.examId })
      .from(items)
      .where(hasItemId(itemIds));
    return rows.map(row => row.examId).sort();
  }

  async writeStatus(
    transaction: Transaction,
    itemIds: string[],
    { examId, status, updatedAt }: Pick<StoredItem, 'examId' | 'status' | 'updatedAt'>,
  ): Promise<number> {
    const { rowCount } = await transaction
      .update(items)
      .set({ status, updatedAt, origin: 'editor' })
      .where(and(eq(items.examId, examId), hasItemId(itemIds), ne(items.status, status)));
    return rowCount ?? 0;
  }
}
