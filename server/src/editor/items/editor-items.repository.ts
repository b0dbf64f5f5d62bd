import { Inject, Injectable } from '@nestjs/common';
import { and, count, desc, eq, getTableColumns, ilike, or, type SQL, sql } from 'drizzle-orm';
import { DATABASE, type Database, type Executor, getSingleRow } from '../../database/database.ts';
import { isCurrentRevision } from '../../items/items.repository.ts';
import { itemRevisions, items } from '../../items/items.table.ts';
import { PAGE_SIZE } from '../paging.ts';
import {
  type EditorItem,
  type ItemFilter,
  type ItemListEntry,
  MAX_BULK_ITEM_COUNT,
} from './editor-items.schemas.ts';

const openReports = sql`item_reports where item_reports.item_id = items.id and resolved_at is null`;

const itemColumns = {
  id: items.id,
  examId: items.examId,
  externalId: items.externalId,
  status: items.status,
  revision: items.revision,
  updatedAt: items.updatedAt,
  openReportCount: sql<number>`(select count(*)::integer from ${openReports})`,
};

const {
  itemId: _itemId,
  revision: _revision,
  createdAt: _createdAt,
  ...contentColumns
} = getTableColumns(itemRevisions);

const LIST_ORDER = [desc(items.updatedAt), items.examId, items.externalId];

function buildSearchCondition(search: string): SQL | undefined {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return or(
    ilike(itemRevisions.stem, pattern),
    ilike(itemRevisions.topic, pattern),
    ilike(items.externalId, pattern),
  );
}

/** Covers every filter except `problem: 'suspectedKey'`, which needs the statistics. */
export function buildFilterCondition({
  examId,
  domainId,
  type,
  status,
  problem,
  search,
}: ItemFilter): SQL | undefined {
  return and(
    examId ? eq(items.examId, examId) : undefined,
    domainId ? eq(itemRevisions.domainId, domainId) : undefined,
    type ? eq(itemRevisions.type, type) : undefined,
    status ? eq(items.status, status) : undefined,
    problem === 'reported' ? sql`exists (select from ${openReports})` : undefined,
    search ? buildSearchCondition(search) : undefined,
  );
}

@Injectable()
export class EditorItemsRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listEntries(
    condition: SQL | undefined,
    offset: number,
  ): Promise<Omit<ItemListEntry, 'hasSuspectedKey'>[]> {
    const { domainId, type, stem } = contentColumns;
    return this.database
      .select({ ...itemColumns, domainId, type, stem })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(condition)
      .orderBy(...LIST_ORDER)
      .limit(PAGE_SIZE)
      .offset(offset);
  }

  async listIds(condition: SQL | undefined): Promise<string[]> {
    const rows = await this.database
      .select({ id: items.id })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(condition)
      .orderBy(...LIST_ORDER)
      .limit(MAX_BULK_ITEM_COUNT);
    return rows.map(row => row.id);
  }

  async countItems(condition: SQL | undefined): Promise<number> {
    const rows = await this.database
      .select({ itemCount: count() })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(condition);
    return getSingleRow(rows).itemCount;
  }

  countItemsByStatus(): Promise<(Pick<EditorItem, 'examId' | 'status'> & { itemCount: number })[]> {
    const { examId, status } = items;
    return this.database
      .select({ examId, status, itemCount: count() })
      .from(items)
      .groupBy(examId, status);
  }

  listExamItems(examId: string): Promise<EditorItem[]> {
    return this.selectItems(this.database, eq(items.examId, examId));
  }

  async findItem(executor: Executor, id: string): Promise<EditorItem | undefined> {
    const [item] = await this.selectItems(executor, eq(items.id, id));
    return item;
  }

  private selectItems(executor: Executor, condition: SQL): Promise<EditorItem[]> {
    return executor
      .select({ ...itemColumns, content: contentColumns })
      .from(items)
      .innerJoin(itemRevisions, isCurrentRevision)
      .where(condition)
      .orderBy(items.externalId);
  }
}
