import { z } from 'zod';
import { attemptUploadSchema } from '../attempts/attempts.schemas.ts';
import { dateTimeSchema, slugSchema, uuidSchema } from '../common/common.schemas.ts';
import { itemSchema } from '../items/items.schemas.ts';
import { bandSchema, sessionResultSchema } from './session-result.schemas.ts';

const MAX_SESSION_ITEM_COUNT = 500;
const MAX_SECTION_CODE_LENGTH = 40;

export const sessionKindSchema = z.enum(['diagnostic', 'adaptive', 'review', 'custom', 'mock']);
const sessionStateSchema = z.enum(['active', 'paused', 'submitted', 'abandoned']);

const sessionAnswerSchema = attemptUploadSchema
  .pick({ id: true, itemId: true, answer: true, msTaken: true, answeredAt: true, localDate: true })
  .meta({ id: 'SessionAnswer', description: 'At submission, id becomes the id of the attempt' });
export type SessionAnswer = z.infer<typeof sessionAnswerSchema>;

export const sessionSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    kind: sessionKindSchema,
    state: sessionStateSchema,
    startedAt: dateTimeSchema,
    endsAt: dateTimeSchema.nullable(),
    submittedAt: dateTimeSchema.nullable(),
    sectionCode: z.string().nullable(),
    isShortened: z.boolean(),
    itemIds: z.array(uuidSchema),
    flagged: z.array(uuidSchema),
    answers: z.array(sessionAnswerSchema),
    score: z.number().nullable(),
    band: bandSchema.nullable(),
    result: sessionResultSchema.nullable(),
    previousScore: z.number().nullable().describe('Score of the previous mock of the same paper'),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const sessionDetailSchema = z
  .object({
    session: sessionSchema,
    items: z
      .array(itemSchema)
      .describe('The revisions fixed at creation, in order; empty for practice'),
    serverTime: dateTimeSchema,
  })
  .meta({ id: 'SessionDetail' });
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

export const createSessionSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    kind: sessionKindSchema,
    startedAt: dateTimeSchema.optional().describe('Ignored for a diagnostic or a mock'),
    sectionCode: z
      .string()
      .min(1)
      .max(MAX_SECTION_CODE_LENGTH)
      .nullish()
      .describe('Selects one paper of a mock'),
  })
  .meta({ id: 'CreateSessionRequest' });
export type CreateSessionRequest = z.infer<typeof createSessionSchema>;

export const updateSessionSchema = z
  .object({
    state: sessionStateSchema,
    answers: z
      .array(sessionAnswerSchema)
      .max(MAX_SESSION_ITEM_COUNT)
      .optional()
      .describe('Replaces the stored answers'),
    flagged: z.array(uuidSchema).max(MAX_SESSION_ITEM_COUNT).optional(),
    submittedAt: dateTimeSchema.optional(),
  })
  .meta({ id: 'UpdateSessionRequest' });
export type UpdateSessionRequest = z.infer<typeof updateSessionSchema>;
