import { z } from 'zod';
import { uuidSchema } from '../common/common.schemas.ts';

const rejectionReasonSchema = z.enum([
  'unknown_session',
  'not_a_practice_session',
  'unknown_item',
  'invalid_answer',
  'not_enrolled',
  'unknown_card',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const uploadResultSchema = z
  .object({
    id: uuidSchema,
    status: z.enum(['stored', 'duplicate', 'rejected']),
    reason: rejectionReasonSchema.nullable(),
  })
  .meta({ id: 'UploadResult' });

export const uploadResultsSchema = z
  .object({ results: z.array(uploadResultSchema) })
  .meta({ id: 'UploadResults' });
export type UploadResults = z.infer<typeof uploadResultsSchema>;
