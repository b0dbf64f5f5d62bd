import { z } from 'zod';
import {
  MAX_FLASHCARD_BACK_LENGTH,
  MAX_FLASHCARD_FRONT_LENGTH,
} from '../../../engine/src/index.ts';
import { dateTimeSchema, slugSchema, uuidSchema } from '../common/common.schemas.ts';

export const flashcardSchema = z
  .object({
    id: uuidSchema,
    examId: slugSchema,
    domainId: slugSchema.nullable(),
    front: z.string().trim().min(1).max(MAX_FLASHCARD_FRONT_LENGTH),
    back: z.string().trim().min(1).max(MAX_FLASHCARD_BACK_LENGTH),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'Flashcard' });

export const saveFlashcardSchema = flashcardSchema
  .omit({ id: true })
  .meta({ id: 'SaveFlashcardRequest' });
export type SaveFlashcardRequest = z.infer<typeof saveFlashcardSchema>;
