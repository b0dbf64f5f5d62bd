import type { ItemType } from './types.ts';

// A stem that matches asks the learner to compare choices, which a flashcard does not show.
const CHOICE_REFERENCE_PATTERNS = [
  /\b(of|among) (the following|these)\b/i,
  /\b(choices?|options?|select all)\b/i,
  /\b(EXCEPT|NOT)\b/,
  /\bwhich (\w+ ){0,2}(statement|sentence|pair|word|client|patient|finding|response)s?\b/i,
  /\b(alin|aling|sumusunod|maliban|piliin)\b/i,
];

export interface FlashcardCandidate {
  type: ItemType;
  stem: string;
  passageId: string | null;
}

/** Whether the stem can be answered without its choices or a passage. */
export function isFlashcardEligible({ type, stem, passageId }: FlashcardCandidate): boolean {
  if (passageId !== null || type === 'multi') return false;
  return type === 'numeric' || !CHOICE_REFERENCE_PATTERNS.some(pattern => pattern.test(stem));
}
