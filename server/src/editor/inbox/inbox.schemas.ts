import { z } from 'zod';
import { dateTimeSchema, slugSchema, uuidSchema } from '../../common/common.schemas.ts';
import { createItemReportSchema } from '../../item-reports/item-reports.schemas.ts';
import { createTutorReportSchema } from '../../tutor/tutor.schemas.ts';
import { offsetSchema, pageFields } from '../paging.ts';

const reportKindSchema = z.enum(['item', 'tutor']);

export const inboxQuerySchema = z.object({
  kind: reportKindSchema,
  isResolved: z.stringbool().default(false),
  itemId: uuidSchema.optional().describe('Narrows item reports to one item'),
  offset: offsetSchema,
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

/** Holds nothing that identifies the learner who reported. */
const inboxReportSchema = z
  .object({
    id: uuidSchema,
    kind: reportKindSchema,
    examId: slugSchema,
    itemId: uuidSchema.nullable(),
    text: z.string().describe('The stem that the learner saw, or the reply of the tutor'),
    isItemEdited: z
      .boolean()
      .describe('Whether the item has a newer revision than the reported one'),
    reason: z.union([createItemReportSchema.shape.reason, createTutorReportSchema.shape.reason]),
    comment: z.string(),
    createdAt: dateTimeSchema,
    resolvedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'InboxReport' });
export type InboxReport = z.infer<typeof inboxReportSchema>;

export const inboxPageSchema = z
  .object({ reports: z.array(inboxReportSchema), ...pageFields })
  .meta({ id: 'InboxPage' });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const updateInboxReportSchema = z
  .object({ kind: reportKindSchema, isResolved: z.boolean() })
  .meta({ id: 'UpdateInboxReportRequest' });
export type UpdateInboxReportRequest = z.infer<typeof updateInboxReportSchema>;
