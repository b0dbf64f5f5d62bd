import { z } from 'zod';
import {
  MAX_ANSWER_DURATION_MS,
  MAX_DIFFICULTY,
  MAX_UPLOAD_BATCH_SIZE,
} from '../../../engine/src/index.ts';
import { dateTimeSchema, localDateSchema, uuidSchema } from '../common/common.schemas.ts';
import { answerSchema, itemRevisionSchema } from '../items/items.schemas.ts';

export const attemptUploadSchema = z
  .object({
    id: uuidSchema,
    sessionId: uuidSchema,
    itemId: uuidSchema,
    itemRevision: itemRevisionSchema,
    difficulty: z.number().min(-MAX_DIFFICULTY).max(MAX_DIFFICULTY),
    answer: answerSchema,
    msTaken: z.int().min(0).describe(`Stored as at most ${MAX_ANSWER_DURATION_MS}`),
    confidence: z.enum(['low', 'mid', 'high']).nullable(),
    answeredAt: dateTimeSchema,
    localDate: localDateSchema,
  })
  .meta({ id: 'AttemptUpload' });
export type AttemptUpload = z.infer<typeof attemptUploadSchema>;

// `meta` would return an uncompiled copy, so the id is registered instead.
export const uploadAttemptsSchema = z
  .compile(z.object({ attempts: z.array(attemptUploadSchema).max(MAX_UPLOAD_BATCH_SIZE) }))
  .register(z.globalRegistry, { id: 'UploadAttemptsRequest' });
export type UploadAttemptsRequest = z.infer<typeof uploadAttemptsSchema>;
