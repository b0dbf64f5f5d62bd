import { z } from 'zod';
import { attemptUploadSchema } from '../attempts/attempts.schemas.ts';
import {
  dateTimeSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../common/common.schemas.ts';
import { itemSchema } from '../items/items.schemas.ts';
import { sessionResultSchema } from '../sessions/session-result.schemas.ts';
import { sessionKindSchema, sessionSchema } from '../sessions/sessions.schemas.ts';

export const CURSOR_SEPARATOR = '_';

export const reportQuerySchema = z.object({ examId: slugSchema });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** `occurredAt` and `id` of the last entry of the previous page. */
const historyCursorSchema = z
  .string()
  .transform(text => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([dateTimeSchema, uuidSchema]));

export const historyQuerySchema = reportQuerySchema.extend({
  cursor: historyCursorSchema.optional().describe('nextCursor of the previous page'),
  domainId: slugSchema.optional().describe('Requires Pro'),
  result: z.enum(['correct', 'wrong']).optional().describe('Requires Pro'),
  sessionKind: sessionKindSchema.optional().describe('Requires Pro'),
  startTime: dateTimeSchema.optional().describe('Inclusive. Requires Pro'),
  endTime: dateTimeSchema.optional().describe('Exclusive. Requires Pro'),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const historyEntrySchema = attemptUploadSchema
  .pick({ id: true, answer: true, msTaken: true })
  .extend({
    occurredAt: dateTimeSchema,
    sessionKind: sessionKindSchema,
    isCorrect: z.boolean(),
    item: itemSchema,
  })
  .meta({ id: 'HistoryEntry', description: 'An attempt with the item revision that it answered' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = z
  .object({
    entries: z.array(historyEntrySchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const trendsSchema = z
  .object({
    scores: z
      .array(
        z.object({
          localDate: localDateSchema,
          estimatedScore: z.number().nullable(),
          forecastScore: z.number().nullable(),
          masteryByDomainId: z.record(z.string(), z.number()),
        }),
      )
      .describe(
        'Scores before decay at the end of up to 30 of the latest 180 days of study, oldest first',
      ),
    confidence: z
      .array(
        z.object({
          confidence: attemptUploadSchema.shape.confidence.unwrap(),
          attemptCount: z.int(),
          correctCount: z.int(),
        }),
      )
      .describe('Accuracy of the latest attempts, for each confidence that they include'),
    activity: z
      .array(
        z.object({ localDate: localDateSchema, attemptCount: z.int(), flashcardCount: z.int() }),
      )
      .describe('The 13 weeks that end with the latest day of study'),
  })
  .meta({ id: 'Trends' });
export type Trends = z.infer<typeof trendsSchema>;

const mockSummarySchema = sessionSchema
  .pick({ id: true, startedAt: true, sectionCode: true, isShortened: true })
  .extend(sessionResultSchema.pick({ score: true, band: true, scaledScore: true }).shape)
  .meta({ id: 'MockSummary' });
export type MockSummary = z.infer<typeof mockSummarySchema>;

export const mockHistorySchema = z
  .object({ mocks: z.array(mockSummarySchema).describe('Submitted mocks, newest first') })
  .meta({ id: 'MockHistory' });
export type MockHistory = z.infer<typeof mockHistorySchema>;
