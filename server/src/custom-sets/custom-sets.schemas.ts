import { z } from 'zod';
import {
  MAX_CUSTOM_SET_COUNT,
  MAX_CUSTOM_SET_NAME_LENGTH,
  MIN_CUSTOM_SET_COUNT,
} from '../../../engine/src/index.ts';
import { dateTimeSchema, slugSchema, uuidSchema } from '../common/common.schemas.ts';

const MAX_DOMAIN_COUNT = 50;

export const customSetSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    name: z.string().trim().min(1).max(MAX_CUSTOM_SET_NAME_LENGTH),
    domainIds: z.array(slugSchema).min(1).max(MAX_DOMAIN_COUNT),
    count: z.int().min(MIN_CUSTOM_SET_COUNT).max(MAX_CUSTOM_SET_COUNT),
    mode: z.enum(['questions', 'flashcards']),
    source: z.enum(['all', 'unseen', 'missed', 'bookmarked']),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'CustomSet' });

export const saveCustomSetSchema = customSetSchema
  .omit({ id: true })
  .meta({ id: 'SaveCustomSetRequest' });
export type SaveCustomSetRequest = z.infer<typeof saveCustomSetSchema>;
