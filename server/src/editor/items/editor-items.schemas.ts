import { z } from 'zod';
import { dateTimeSchema, slugSchema, uuidSchema } from '../../common/common.schemas.ts';
import { newItemContentSchema } from '../../content/content.schemas.ts';
import {
  externalIdSchema,
  itemContentSchema,
  itemRevisionSchema,
  itemSchema,
  itemStatusSchema,
} from '../../items/items.schemas.ts';
import { offsetSchema, pageFields } from '../paging.ts';
import { MAX_IMPORT_ROW_COUNT } from '../spreadsheets/limits.ts';

const MAX_SEARCH_LENGTH = 4_000;
/** The largest import can be published in one request. */
export const MAX_BULK_ITEM_COUNT = MAX_IMPORT_ROW_COUNT;

export const itemFilterSchema = z.object({
  examId: slugSchema.optional(),
  domainId: slugSchema.optional(),
  type: itemSchema.shape.type.optional(),
  status: z.enum(itemStatusSchema.options).optional(),
  problem: z.enum(['reported', 'suspectedKey']).optional(),
  search: z
    .string()
    .trim()
    .max(MAX_SEARCH_LENGTH)
    .optional()
    .describe('Matches the stem, topic or externalId'),
});
export type ItemFilter = z.infer<typeof itemFilterSchema>;

export const itemPageQuerySchema = itemFilterSchema.extend({ offset: offsetSchema });
export type ItemPageQuery = z.infer<typeof itemPageQuerySchema>;

const editorItemFields = {
  id: uuidSchema,
  examId: slugSchema,
  externalId: externalIdSchema,
  status: itemStatusSchema,
  revision: itemRevisionSchema,
  updatedAt: dateTimeSchema,
  openReportCount: z.int(),
};

export const editorItemSchema = z
  .object({ ...editorItemFields, content: itemContentSchema })
  .meta({ id: 'EditorItem' });
export type EditorItem = z.infer<typeof editorItemSchema>;

const itemListEntrySchema = itemSchema
  .pick({ domainId: true, type: true, stem: true })
  .extend({ ...editorItemFields, hasSuspectedKey: z.boolean() })
  .meta({ id: 'ItemListEntry' });
export type ItemListEntry = z.infer<typeof itemListEntrySchema>;

export const itemPageSchema = z
  .object({ items: z.array(itemListEntrySchema), ...pageFields })
  .meta({ id: 'ItemPage' });
export type ItemPage = z.infer<typeof itemPageSchema>;

const idsSchema = z.array(uuidSchema).max(MAX_BULK_ITEM_COUNT);

export const itemIdListSchema = z.object({ ids: idsSchema }).meta({ id: 'ItemIdList' });
export type ItemIdList = z.infer<typeof itemIdListSchema>;

export const createItemSchema = editorItemSchema
  .pick({ examId: true, externalId: true, status: true })
  .extend({ content: newItemContentSchema })
  .meta({ id: 'CreateItemRequest' });
export type CreateItemRequest = z.infer<typeof createItemSchema>;

export const updateItemSchema = z
  .object({
    status: itemStatusSchema,
    content: newItemContentSchema,
    expectedRevision: itemRevisionSchema,
    expectedStatus: itemStatusSchema,
  })
  .meta({ id: 'UpdateItemRequest' });
export type UpdateItemRequest = z.infer<typeof updateItemSchema>;

export const updateItemStatusSchema = z
  .object({ ids: idsSchema, status: itemStatusSchema })
  .meta({ id: 'UpdateItemStatusRequest' });
export type UpdateItemStatusRequest = z.infer<typeof updateItemStatusSchema>;

export const itemStatusResultSchema = z
  .object({ changedCount: z.int() })
  .meta({ id: 'ItemStatusResult' });
export type ItemStatusResult = z.infer<typeof itemStatusResultSchema>;
