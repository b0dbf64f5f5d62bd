import { z } from 'zod';
import {
  type ItemIssueCode,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_KEY_LENGTH,
  MAX_ITEM_LOOKUP_COUNT,
  MIN_CHOICE_COUNT,
  validateItemContent,
} from '../../../engine/src/index.ts';
import { addEngineIssues } from '../common/add-engine-issues.ts';
import {
  createUuidListSchema,
  localDateSchema,
  slugSchema,
  uuidSchema,
} from '../common/common.schemas.ts';

const MAX_EXTERNAL_ID_LENGTH = 120;
/** Keeps the URL under the 8 kB that proxies accept. */
const MAX_CACHED_ID_COUNT = 200;

const ITEM_ISSUE_MESSAGES: Record<ItemIssueCode, string> = {
  required: 'Value is required',
  too_long: 'Text exceeds the maximum length',
  out_of_range: 'Value is out of range',
  too_few_choices: `choices must have at least ${MIN_CHOICE_COUNT} entries`,
  too_many_choices: `choices must have at most ${MAX_CHOICE_COUNT} entries`,
  duplicate_key: 'Keys must be unique',
  key_not_among_choices: 'correctKeys must be a subset of the choice keys',
  exactly_one_key_required: 'A single-choice item must have exactly 1 correct key',
  key_required: 'A multiple-select item must have at least 1 correct key',
  choices_not_allowed: 'A numeric item must have no choices or correct keys',
};

export const externalIdSchema = z.string().min(1).max(MAX_EXTERNAL_ID_LENGTH);
export const itemRevisionSchema = z.int32().positive();
export const itemStatusSchema = z
  .enum(['draft', 'published', 'retired'])
  .meta({ id: 'ItemStatus' });
export type ItemStatus = z.infer<typeof itemStatusSchema>;

export const answerSchema = z
  .union([z.array(z.string().max(MAX_CHOICE_KEY_LENGTH)).max(MAX_CHOICE_COUNT), z.number()])
  .meta({ id: 'Answer' });

const choiceSchema = z
  .object({ key: z.string(), text: z.string(), explanation: z.string() })
  .meta({ id: 'Choice' });

const itemContentFields = {
  domainId: slugSchema,
  type: z.enum(['single', 'multi', 'numeric']),
  topic: z.string(),
  stem: z.string(),
  passage: z.object({ id: externalIdSchema, title: z.string(), text: z.string() }).nullable(),
  choices: z.array(choiceSchema),
  correctKeys: z.array(z.string()),
  numericAnswer: z.number().nullable(),
  tolerance: z.number().nullable(),
  unit: z.string().nullable(),
  rationale: z.string(),
  difficulty: z.number().describe('Logits'),
};

/** What one revision stores. Content files and editor input are both validated with it. */
export const itemContentSchema = z
  .object(itemContentFields)
  .superRefine((content, context) =>
    addEngineIssues(context, validateItemContent(content), ITEM_ISSUE_MESSAGES),
  )
  .meta({ id: 'ItemContent' });
export type ItemContent = z.infer<typeof itemContentSchema>;

export const itemSchema = z
  .object({
    id: uuidSchema,
    revision: itemRevisionSchema,
    examId: slugSchema,
    ...itemContentFields,
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

export const nextItemsQuerySchema = z.object({
  examId: slugSchema,
  localDate: localDateSchema.optional(),
  cachedIds: createUuidListSchema(MAX_CACHED_ID_COUNT).optional(),
});
export type NextItemsQuery = z.infer<typeof nextItemsQuerySchema>;

export const nextItemsSchema = z
  .object({
    itemIds: z.array(uuidSchema),
    items: z.array(itemSchema).describe('The items of itemIds that are not in cachedIds'),
  })
  .meta({ id: 'NextItems' });
export type NextItems = z.infer<typeof nextItemsSchema>;

export const itemLookupQuerySchema = z.object({
  ids: createUuidListSchema(MAX_ITEM_LOOKUP_COUNT),
  localDate: localDateSchema.optional(),
});
export type ItemLookupQuery = z.infer<typeof itemLookupQuerySchema>;

export const itemListSchema = z.object({ items: z.array(itemSchema) }).meta({ id: 'ItemList' });
export type ItemList = z.infer<typeof itemListSchema>;
