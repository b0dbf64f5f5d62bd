import * as v from 'valibot';

import {
  MAX_FLASHCARD_BACK_LENGTH,
  MAX_FLASHCARD_FRONT_LENGTH,
} from '../../../../engine/src/index.ts';

export const CHARACTER_LIMITS = {
  front: MAX_FLASHCARD_FRONT_LENGTH,
  back: MAX_FLASHCARD_BACK_LENGTH,
};

export const flashcardSchema = v.object({
  front: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(CHARACTER_LIMITS.front)),
  back: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(CHARACTER_LIMITS.back)),
  domainId: v.nullable(v.string()),
});

export type FlashcardValues = v.InferOutput<typeof flashcardSchema>;
