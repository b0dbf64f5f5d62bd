import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../../database/database.ts';
import { itemReports } from '../../item-reports/item-reports.table.ts';
import { itemRevisions, items } from '../../items/items.table.ts';
import { tutorReports } from '../../tutor/tutor.table.ts';
import { PAGE_SIZE } from '../paging.ts';
import type { InboxQuery, InboxReport } from './inbox.schemas.ts';

type InboxFilter = Omit<InboxQuery, 'offset'>;

const TABLE_BY_KIND = { item: itemReports, tutor: tutorReports };

function buildCondition({ kind, isResolved, itemId }: InboxFilter): SQL | undefined {
  const { resolvedAt } = TABLE_BY_KIND[kind];
  return and(
    isResolved ? isNotNull(resolvedAt) : isNull(resolvedAt),
    kind === 'item' && itemId ? eq(itemReports.itemId, itemId) : undefined,
  );
}

@Injectable()
export class InboxRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async countReports(filter: InboxFilter): Promise<number> {
    return this.database.$count(TABLE_BY_KIND[filter.kind], buildCondition(filter));
  }

  listReports(query: InboxQuery): Promise<InboxReport[]> {
    return query.kind === 'item' ? this.listItemReports(query) : this.listTutorReports(query);
  }

  /** Returns whether the report exists. */
  async saveResolution(
    kind: InboxReport['kind'],
    id: string,
    resolvedAt: string | null,
  ): Promise<boolean> {
    const table = TABLE_BY_KIND[kind];
    const { rowCount } = await this.database
      .update(table)
      .set({ resolvedAt })
      .where(eq(table.id, id));
    return rowCount === 1;
  }

  private async listItemReports(query: InboxQuery): Promise<InboxReport[]> {
    const { id, itemId, itemRevision, reason, comment, createdAt, resolvedAt } = itemReports;
    const isItemEdited = sql<boolean>`${items.revision} > ${itemRevision}`;
    const rows = await this.database
      .select({
        id,
        examId: items.examId,
        itemId,
        text: itemRevisions.stem,
        isItemEdited,
        reason,
        comment,
        createdAt,
        resolvedAt,
      })
      .from(itemReports)
      .innerJoin(items, eq(items.id, itemId))
      .innerJoin(
        itemRevisions,
        and(eq(itemRevisions.itemId, itemId), eq(itemRevisions.revision, itemRevision)),
      )
      .where(buildCondition(query))
      .orderBy(desc(createdAt), id)
      .limit(PAGE_SIZE)
      .offset(query.offset);
    return rows.map(row => ({ ...row, kind: 'item' }));
  }

  private async listTutorReports(query: InboxQuery): Promise<InboxReport[]> {
    const { id, examId, replyText, reason, comment, createdAt, resolvedAt } = tutorReports;
    const rows = await this.database
      .select({ id, examId, text: replyText, reason, comment, createdAt, resolvedAt })
      .from(tutorReports)
      .where(buildCondition(query))
      .orderBy(desc(createdAt), id)
      .limit(PAGE_SIZE)
      .offset(query.offset);
    return rows.map(row => ({ ...row, kind: 'tutor', itemId: null, isItemEdited: false }));
  }
}
