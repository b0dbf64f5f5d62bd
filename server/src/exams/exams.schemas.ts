import { z } from 'zod';
import { type BlueprintIssueCode, validateBlueprint } from '../../../engine/src/index.ts';
import { addEngineIssues } from '../common/add-engine-issues.ts';
import { slugSchema } from '../common/common.schemas.ts';

/** The longest name that fits one line on a 320 dp phone. */
const MAX_DOMAIN_SHORT_NAME_LENGTH = 22;

const BLUEPRINT_ISSUE_MESSAGES: Record<BlueprintIssueCode, string> = {
  out_of_range: 'Value must be between 0 and 1',
  weights_must_total_one: 'blueprintWeight values must total 1',
  three_cuts_required: 'bandCuts must have 3 values',
  cuts_must_ascend: 'bandCuts must be in ascending order',
  bottom_cut_above_threshold: 'The first of bandCuts must be at most passThreshold',
  top_cut_below_threshold: 'The last of bandCuts must be at least passThreshold',
};

/** A `superRefine` callback that checks weights, pass threshold and band cuts. */
export function refineBlueprint(
  blueprint: Parameters<typeof validateBlueprint>[0],
  context: z.RefinementCtx,
): void {
  addEngineIssues(context, validateBlueprint(blueprint), BLUEPRINT_ISSUE_MESSAGES);
}

const examSectionSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    itemCount: z.int().positive(),
    minutes: z.int().positive(),
    scaleAnchors: z.array(z.array(z.number())).nullable(),
  })
  .meta({ id: 'ExamSection' });

export const examDomainSchema = z
  .object({
    id: slugSchema,
    code: z.string(),
    name: z.string(),
    shortName: z.string().max(MAX_DOMAIN_SHORT_NAME_LENGTH),
    sectionCode: z.string().nullable(),
    blueprintWeight: z.number(),
    calculator: z.enum(['none', 'basic', 'scientific']),
    topics: z.array(z.string()),
  })
  .meta({ id: 'ExamDomain' });
export type ExamDomain = z.infer<typeof examDomainSchema>;

export const examSchema = z
  .object({
    id: slugSchema,
    code: z.string(),
    name: z.string(),
    shortName: z.string(),
    country: z.enum(['PH', 'US', 'intl']),
    tagline: z.string(),
    field: z.enum([
      'nursing',
      'teaching',
      'government',
      'law',
      'engineering',
      'admission',
      'socialWork',
    ]),
    family: z.object({ name: z.string(), levelName: z.string() }).nullable(),
    authority: z.string(),
    edition: z.string(),
    taglishEligible: z.boolean(),
    itemLanguages: z.array(z.enum(['en', 'fil'])),
    mockItemCount: z.int().positive(),
    mockMinutes: z.int().positive(),
    weightBasis: z.enum(['official', 'derived', 'estimate']),
    passThreshold: z.number(),
    thresholdBasis: z.enum(['official', 'derived', 'estimate', 'benchmark']),
    benchmarkName: z.string().nullable(),
    bandCuts: z.array(z.number()),
    sectionMinimum: z.number().nullable(),
    wrongAnswerPenalty: z.number(),
    hasPartialCredit: z.boolean(),
    scaleAggregation: z.enum(['sum', 'mean']).nullable(),
    scoringSummary: z.string(),
    notes: z.array(z.string()),
    notCovered: z.array(z.string()),
    hasLabValues: z.boolean(),
    contentVersion: z.int().describe('Increases on any blueprint, item or calibration change'),
    publishedItemCount: z.int(),
    sections: z.array(examSectionSchema),
    domains: z.array(examDomainSchema),
  })
  .meta({ id: 'Exam' });
export type Exam = z.infer<typeof examSchema>;

export const examListSchema = z.object({ exams: z.array(examSchema) }).meta({ id: 'ExamList' });
export type ExamList = z.infer<typeof examListSchema>;

const itemSummarySchema = z
  .object({
    id: z.uuid(),
    revision: z.int(),
    domainId: slugSchema,
    difficulty: z.number(),
    passageId: z.string().nullable(),
    isFlashcardEligible: z.boolean(),
  })
  .meta({ id: 'ItemSummary' });

export const itemIndexSchema = z
  .object({
    contentVersion: z.int(),
    downloadBytes: z.int().describe('Size of all published items as uncompressed JSON'),
    items: z.array(itemSummarySchema),
  })
  .meta({ id: 'ItemIndex' });
export type ItemIndex = z.infer<typeof itemIndexSchema>;
