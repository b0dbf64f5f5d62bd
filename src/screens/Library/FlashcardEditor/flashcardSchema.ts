import { z } from 'zod';

import {
  MAX_FLASHCARD_BACK_LENGTH,
  MAX_FLASHCARD_FRONT_LENGTH,
} from '../../../../engine/src/index.ts';

export const CHARACTER_LIMITS = {
  front: MAX_FLASHCARD_FRONT_LENGTH,
  back: MAX_FLASHCARD_BACK_LENGTH,
};

export const flashcardSchema = z.object({
  front: z.string().trim().min(1).max(CHARACTER_LIMITS.front),
  back: z.string().trim().min(1).max(CHARACTER_LIMITS.back),
  domainId: z.string().nullable(),
});

export type FlashcardValues = z.infer<typeof flashcardSchema>;
