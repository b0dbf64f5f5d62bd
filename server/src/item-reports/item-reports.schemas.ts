import { z } from 'zod';
import { MAX_REPORT_COMMENT_LENGTH } from '../../../engine/src/index.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { itemRevisionSchema } from '../items/items.schemas.ts';

export const createItemReportSchema = z
  .object({
    id: uuidSchema,
    itemId: uuidSchema,
    itemRevision: itemRevisionSchema,
    reason: z.enum(['wrongKey', 'unclear', 'typo', 'outdated', 'other']),
    comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH),
  })
  .meta({ id: 'CreateItemReportRequest' });
export type CreateItemReportRequest = z.infer<typeof createItemReportSchema>;
