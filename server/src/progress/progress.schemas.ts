import { z } from 'zod';
import type { ExamProgress } from '../../../engine/src/index.ts';
import { bookmarkSchema } from '../bookmarks/bookmarks.schemas.ts';
import {
  dateTimeSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../common/common.schemas.ts';
import { customSetSchema } from '../custom-sets/custom-sets.schemas.ts';
import { cardSourceSchema } from '../flashcard-grades/flashcard-grades.schemas.ts';
import { flashcardSchema } from '../flashcards/flashcards.schemas.ts';

const MAX_CURSOR = 2 ** 31 - 1;

const timestampSchema = z.number().describe('Milliseconds since the Unix epoch');

const domainMasterySchema = z.object({
  theta: z.number(),
  stabilityDays: z.number(),
  lastPracticedAt: timestampSchema,
  attemptCount: z.int(),
  currentDay: z.object({
    localDate: localDateSchema,
    initialStabilityDays: z.number(),
    attemptCount: z.int(),
    correctCount: z.int(),
  }),
});

const progressSummarySchema = z.object({
  masteryByDomainId: z.record(z.string(), domainMasterySchema),
  forecast: z.object({
    priorMean: z.number(),
    domainIds: z.array(z.string()),
    means: z.array(z.number()),
    covariance: z.array(z.array(z.number())),
    firstAttemptCounts: z.array(z.int()),
  }),
  baseStabilityDays: z.number(),
  fittedReviewCount: z.int(),
  totalReviewCount: z.int(),
  latestLocalDate: localDateSchema.nullable(),
});

const reviewCardSchema = z.object({
  source: cardSourceSchema,
  stabilityDays: z.number(),
  baseStabilityDays: z.number(),
  lapses: z.int(),
  lastReviewedAt: timestampSchema,
  lastLocalDate: localDateSchema,
});

const studyDaySchema = z.object({
  attemptCount: z.int(),
  correctCount: z.int(),
  practiceCount: z.int(),
  reviewCount: z.int(),
  flashcardCount: z.int(),
  thetaByDomainId: z.record(z.string(), z.number()),
  forecastMeans: z.array(z.number()),
  reviews: z.array(
    z.object({ relativeElapsed: z.number(), guessRate: z.number(), isCorrect: z.boolean() }),
  ),
});

const examProgressChangeSchema = z
  .object({
    examId: slugSchema,
    isComplete: z.boolean().describe('True: replace the stored progress. False: merge into it'),
    summary: progressSummarySchema,
    seenItems: z.record(
      z.string(),
      z.object({ lastSeenAt: timestampSchema, isMissed: z.boolean() }),
    ),
    cards: z.record(z.string(), reviewCardSchema),
    days: z.record(z.string(), studyDaySchema),
  })
  .meta({ id: 'ExamProgressChange' }) satisfies z.ZodType<ExamProgress>;

export const progressQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).max(MAX_CURSOR).default(0),
});
export type ProgressQuery = z.infer<typeof progressQuerySchema>;

export const progressChangesSchema = z
  .object({
    cursor: z.int(),
    serverTime: dateTimeSchema,
    exams: z.array(examProgressChangeSchema),
    flashcards: z.array(flashcardSchema),
    deletedFlashcardIds: z.array(uuidSchema),
    customSets: z.array(customSetSchema),
    deletedCustomSetIds: z.array(uuidSchema),
    bookmarks: z.array(bookmarkSchema),
    deletedBookmarkItemIds: z.array(uuidSchema),
  })
  .meta({ id: 'ProgressChanges' });
export type ProgressChanges = z.infer<typeof progressChangesSchema>;
