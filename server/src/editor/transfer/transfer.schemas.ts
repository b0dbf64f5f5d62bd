import { z } from 'zod';
import { slugSchema, uuidSchema } from '../../common/common.schemas.ts';
import { itemStatusSchema } from '../../items/items.schemas.ts';

export const importOptionsSchema = z.object({
  isDryRun: z.stringbool().default(false),
  canUpdatePublished: z
    .stringbool()
    .default(false)
    .describe('Without it, a file that changes a published item is refused with 409'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importResultSchema = z
  .object({
    examIds: z.array(slugSchema),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    updatedPublishedCount: z.int().describe('The updated items that are published, and stay so'),
    draftIds: z
      .array(uuidSchema)
      .describe('The drafts among the items of the file. Empty in a dry run'),
    ignoredColumns: z.array(z.string()),
    changes: z
      .array(
        z.object({
          externalId: z.string(),
          stem: z.string(),
          status: itemStatusSchema,
          isNew: z.boolean(),
        }),
      )
      .describe('The first changes: published items, then other updates, then new items'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

export const exportQuerySchema = z.object({ examId: slugSchema, format: z.enum(['csv', 'xlsx']) });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const spreadsheetFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), content: z.string().describe('Base64') })
  .meta({ id: 'SpreadsheetFile' });
export type SpreadsheetFile = z.infer<typeof spreadsheetFileSchema>;
