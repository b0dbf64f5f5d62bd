import { foreignKey, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns.ts';
import { itemRevisions } from '../items/items.table.ts';
import { createUserIdColumn } from '../users/users.table.ts';
import type { CreateItemReportRequest } from './item-reports.schemas.ts';

export const itemReports = pgTable(
  'item_reports',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    itemId: uuid().notNull(),
    itemRevision: integer().notNull(),
    reason: text().$type<CreateItemReportRequest['reason']>().notNull(),
    comment: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    resolvedAt: isoTimestamp(),
  },
  table => [
    foreignKey({
      name: 'item_reports_item_revision_fk',
      columns: [table.itemId, table.itemRevision],
      foreignColumns: [itemRevisions.itemId, itemRevisions.revision],
    }),
    index().on(table.userId),
    index().on(table.itemId),
  ],
);
