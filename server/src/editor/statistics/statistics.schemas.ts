import { z } from 'zod';

const answerShareSchema = z
  .object({
    answer: z.string().describe('A choice key, or a value entered for a numeric item'),
    isCorrect: z.boolean(),
    share: z.number(),
    strongShare: z
      .number()
      .nullable()
      .describe('Among the top third by ability. Null with too few attempts'),
  })
  .meta({ id: 'AnswerShare' });
export type AnswerShare = z.infer<typeof answerShareSchema>;

export const itemStatisticsSchema = z
  .object({
    attemptCount: z.int().describe('First attempts at the current stem, choices and key'),
    correctShare: z.number().nullable(),
    calibratedDifficulty: z.number().nullable().describe('Logits'),
    answers: z.array(answerShareSchema),
    suspectedKey: z
      .string()
      .nullable()
      .describe('A wrong answer that strong learners prefer to the key'),
  })
  .meta({ id: 'ItemStatistics' });
export type ItemStatistics = z.infer<typeof itemStatisticsSchema>;
