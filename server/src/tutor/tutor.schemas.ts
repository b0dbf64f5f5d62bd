import { z } from 'zod';
import { MAX_REPORT_COMMENT_LENGTH, MAX_TUTOR_MESSAGE_LENGTH } from '../../../engine/src/index.ts';
import { dateTimeSchema, slugSchema, uuidSchema } from '../common/common.schemas.ts';
import { answerSchema, itemRevisionSchema, itemSchema } from '../items/items.schemas.ts';

const tutorLanguageSchema = z.enum(['en', 'taglish']).meta({ id: 'TutorLanguage' });
export type TutorLanguage = z.infer<typeof tutorLanguageSchema>;

const tutorIntentSchema = z
  .enum(['whyRight', 'whyWrong', 'firstPrinciples'])
  .meta({ id: 'TutorIntent' });
export type TutorIntent = z.infer<typeof tutorIntentSchema>;

/** The exam, item and answer are fixed by a thread's first message, and ignored in later ones. */
export const sendTutorMessageSchema = z
  .object({
    id: uuidSchema.describe('A retry repeats it'),
    threadId: uuidSchema.describe('An unused id starts a thread'),
    examId: slugSchema,
    itemId: uuidSchema.nullish(),
    itemRevision: itemRevisionSchema.nullish().describe('Required with itemId'),
    answer: answerSchema.nullish(),
    language: tutorLanguageSchema,
    intent: tutorIntentSchema.nullish(),
    text: z
      .string()
      .trim()
      .min(1)
      .max(
        MAX_TUTOR_MESSAGE_LENGTH,
        `text must have at most ${MAX_TUTOR_MESSAGE_LENGTH} characters`,
      ),
  })
  .refine(({ itemId, itemRevision }) => Boolean(itemId) === Boolean(itemRevision), {
    path: ['itemRevision'],
    message: 'itemId and itemRevision must be set together',
  })
  .meta({ id: 'SendTutorMessageRequest' });
export type SendTutorMessageRequest = z.infer<typeof sendTutorMessageSchema>;

const tutorMessageSchema = z
  .object({
    id: uuidSchema,
    role: z.enum(['user', 'tutor']),
    text: z.string(),
    isTruncated: z.boolean().describe('The reply stopped at the token limit'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'TutorMessage' });
export type TutorMessage = z.infer<typeof tutorMessageSchema>;

const tutorExchangeSchema = z
  .object({ message: tutorMessageSchema, reply: tutorMessageSchema })
  .meta({ id: 'TutorExchange', description: "A learner's message and the reply to it" });
export type TutorExchange = z.infer<typeof tutorExchangeSchema>;

export const tutorQuotaSchema = z
  .object({ remainingCount: z.int(), resetsAt: dateTimeSchema })
  .meta({ id: 'TutorQuota' });
export type TutorQuota = z.infer<typeof tutorQuotaSchema>;

const deltaEventSchema = z
  .object({ type: z.literal('delta'), text: z.string() })
  .meta({ id: 'TutorDeltaEvent' });

const doneEventSchema = z
  .object({ type: z.literal('done'), exchange: tutorExchangeSchema, quota: tutorQuotaSchema })
  .meta({ id: 'TutorDoneEvent' });

const errorEventSchema = z
  .object({ type: z.literal('error'), code: z.literal('tutor_unavailable') })
  .meta({ id: 'TutorErrorEvent' });

export const tutorEventSchema = z
  .union([deltaEventSchema, doneEventSchema, errorEventSchema])
  .meta({ id: 'TutorEvent', description: 'One NDJSON line: deltas, then one done or error event' });
export type TutorEvent = z.infer<typeof tutorEventSchema>;

const tutorThreadSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    itemId: uuidSchema.nullable(),
    language: tutorLanguageSchema,
    title: z.string(),
    preview: z.string().describe('The start of the latest reply, as Markdown'),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'TutorThread' });
export type TutorThread = z.infer<typeof tutorThreadSchema>;

export const tutorPageQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
});
export type TutorPageQuery = z.infer<typeof tutorPageQuerySchema>;

export const tutorThreadListSchema = z
  .object({ threads: z.array(tutorThreadSchema), nextCursor: z.int().nullable() })
  .meta({ id: 'TutorThreadList' });
export type TutorThreadList = z.infer<typeof tutorThreadListSchema>;

export const tutorThreadDetailSchema = z
  .object({
    thread: tutorThreadSchema,
    question: z.object({ item: itemSchema, answer: answerSchema.nullable() }).nullable(),
  })
  .meta({ id: 'TutorThreadDetail' });
export type TutorThreadDetail = z.infer<typeof tutorThreadDetailSchema>;
export type TutorQuestion = NonNullable<TutorThreadDetail['question']>;

export const tutorExchangeListSchema = z
  .object({
    exchanges: z.array(tutorExchangeSchema).describe('Newest first'),
    nextCursor: z.int().nullable(),
  })
  .meta({ id: 'TutorExchangeList' });
export type TutorExchangeList = z.infer<typeof tutorExchangeListSchema>;

export const createTutorReportSchema = z
  .object({
    messageId: uuidSchema,
    reason: z.enum(['incorrect', 'harmful', 'offensive', 'wrongLanguage', 'other']),
    comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH),
  })
  .meta({ id: 'CreateTutorReportRequest' });
export type CreateTutorReportRequest = z.infer<typeof createTutorReportSchema>;
