import { z } from 'zod';
import { validateDistinctChoices } from '../../../engine/src/index.ts';
import { addEngineIssues } from '../common/add-engine-issues.ts';
import { examDomainSchema, examSchema, refineBlueprint } from '../exams/exams.schemas.ts';
import { externalIdSchema, itemContentSchema } from '../items/items.schemas.ts';

export const examFileSchema = examSchema
  .omit({ id: true, contentVersion: true, publishedItemCount: true })
  .extend({ sortOrder: z.int(), domains: z.array(examDomainSchema.omit({ id: true })) })
  .superRefine(refineBlueprint);
export type ExamFile = z.infer<typeof examFileSchema>;

/** The content of a revision that is about to be written, from a content file or an editor. */
export const newItemContentSchema = itemContentSchema.superRefine((content, context) =>
  addEngineIssues(context, validateDistinctChoices(content), {
    duplicate_choice: 'choices must have distinct text',
  }),
);

/** The fields that only a file has. `newItemContentSchema` validates the others. */
const itemEntrySchema = z.looseObject({
  externalId: externalIdSchema,
  difficultyRating: z.enum(['easy', 'medium', 'hard']),
  passageExternalId: externalIdSchema.optional(),
});
export type ItemEntry = z.infer<typeof itemEntrySchema>;

export const itemFileSchema = z.object({
  domainCode: z.string(),
  passages: z
    .array(z.object({ externalId: externalIdSchema, title: z.string(), text: z.string() }))
    .default([]),
  items: z.array(itemEntrySchema),
});
export type ItemFile = z.infer<typeof itemFileSchema>;
