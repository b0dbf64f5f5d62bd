import type { ItemType } from './types.ts';

const CHOICE_REFERENCE_PATTERNS = [
  /\b(of|among) (the following|these)\b/i,
  /\b(select|choose|pick) (the|all)\b/i,
  /\b(EXCEPT|NOT|Whose)\b/,
  /\b(alin|sumusunod|maliban|piliin)\b/i,
  // Before a capitalized name, "Aling" is a title and not "which".
  /\b[Aa]ling [a-z]/,
];

// A period inside a number or a quotation does not end the question.
const WHICH_QUESTION_PATTERN = /\bwhich\b([^.?]|\.\S)*\?/i;

// "Which law" asks for a name that can be recalled; "which statement" asks to compare choices.
const NAMED_ANSWER_NOUNS = [
  'agency|antidote|approach|complication|concept|condition|crime|disease|disorder|doctrine|drug',
  'equation|fallacy|hormone|kind|law|level|mechanism|medication|method|model|movement|number',
  'offense|phase|philosophy|position|principle|process|right|stage|technique|term|test|theory',
  'type|vaccine|vitamin',
].join('|');
const NAMED_ANSWER_PATTERN = new RegExp(
  `\\bwhich ([\\w-]+ )?(${NAMED_ANSWER_NOUNS})\\b[^.?]*\\?`,
  'i',
);

export interface FlashcardCandidate {
  type: ItemType;
  stem: string;
  passageId: string | null;
}

/** Whether the stem can be answered without choices or a passage. A doubtful item is left out. */
export function isFlashcardEligible({ type, stem, passageId }: FlashcardCandidate): boolean {
  if (passageId !== null || type === 'multi') {
    return false;
  }
  if (type === 'numeric') {
    return true;
  }
  if (CHOICE_REFERENCE_PATTERNS.some(pattern => pattern.test(stem))) {
    return false;
  }
  return !WHICH_QUESTION_PATTERN.test(stem) || NAMED_ANSWER_PATTERN.test(stem);
}
