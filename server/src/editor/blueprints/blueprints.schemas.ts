import { z } from 'zod';
import { slugSchema } from '../../common/common.schemas.ts';
import { refineBlueprint } from '../../exams/exams.schemas.ts';

const MAX_VERSION_LENGTH = 100;

const domainWeightSchema = z.object({ id: slugSchema, blueprintWeight: z.number() });

const blueprintFields = {
  version: z
    .string()
    .max(MAX_VERSION_LENGTH)
    .describe('Identifies the values that were read. A stale one is refused with 409'),
  passThreshold: z.number(),
  bandCuts: z.array(z.number()),
};

export const blueprintSchema = z
  .object({
    ...blueprintFields,
    mockItemCount: z.int(),
    domains: z.array(domainWeightSchema.extend({ name: z.string(), publishedItemCount: z.int() })),
  })
  .meta({ id: 'Blueprint' });
export type Blueprint = z.infer<typeof blueprintSchema>;

export const saveBlueprintSchema = z
  .object({ ...blueprintFields, domains: z.array(domainWeightSchema) })
  .superRefine(refineBlueprint)
  .meta({ id: 'SaveBlueprintRequest' });
export type SaveBlueprintRequest = z.infer<typeof saveBlueprintSchema>;
