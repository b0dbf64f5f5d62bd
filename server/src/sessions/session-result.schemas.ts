import { z } from 'zod';
import type { TestResult } from '../../../engine/src/index.ts';
import { slugSchema } from '../common/common.schemas.ts';

export const bandSchema = z.enum(['wellBelow', 'borderline', 'nearPassing', 'likelyPassing']);

const scoreRangeSchema = z.object({
  score: z.number(),
  lowerBound: z.number(),
  upperBound: z.number(),
});

const scoreFields = { itemCount: z.int(), correctCount: z.int(), score: z.number() };

export const sessionResultSchema = z
  .object({
    ...scoreRangeSchema.shape,
    ...scoreFields,
    band: bandSchema.nullable(),
    loweredReason: z
      .enum(['lowerForecast', 'sectionBelowMinimum', 'lowPassProbability', 'noForecast'])
      .nullable(),
    wrongCount: z.int(),
    unansweredCount: z.int(),
    passThreshold: z.number(),
    bandCuts: z.array(z.number()),
    sectionMinimum: z.number().nullable(),
    domains: z.array(
      z.object({ domainId: slugSchema, ...scoreFields, band: bandSchema.nullable() }),
    ),
    sections: z.array(
      z.object({
        code: z.string(),
        ...scoreFields,
        isBelowMinimum: z.boolean(),
        scaledScore: scoreRangeSchema.nullable(),
      }),
    ),
    adjustedScore: z
      .object({ rule: z.enum(['partialCredit', 'penalty']), points: z.number(), score: z.number() })
      .nullable(),
    scaledScore: scoreRangeSchema.nullable(),
    estimatedScore: z.number().nullable(),
  })
  .meta({ id: 'SessionResult' }) satisfies z.ZodType<TestResult>;
export type SessionResult = z.infer<typeof sessionResultSchema>;
