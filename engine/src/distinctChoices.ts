import type { ItemContent } from './itemValidation.ts';
import type { ValidationIssue } from './types.ts';

/** Characters that a learner cannot tell apart, and the one that each is compared as. */
const LOOKALIKE_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[\u00ad\u200b\u2060\ufeff]/g, ''],
  [/\s+/g, ' '],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/[\u2010\u2011\u2212]/g, '-'],
  [/\u00b5/g, '\u03bc'],
];

/** Keeps case, punctuation and emphasis, which can be what an item tests: `Aa` is not `aa`. */
function normalizeChoiceText(text: string): string {
  let normalizedText = text.normalize('NFC');
  for (const [pattern, replacement] of LOOKALIKE_REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.trim();
}

/** Returns an issue for each choice that reads the same as an earlier one. */
export function validateDistinctChoices({
  choices,
}: Pick<ItemContent, 'choices'>): ValidationIssue<'duplicate_choice'>[] {
  const texts = choices.map(choice => normalizeChoiceText(choice.text));
  return texts.flatMap((text, index) =>
    text !== '' && texts.indexOf(text) < index
      ? [{ path: ['choices', index, 'text'], code: 'duplicate_choice' }]
      : [],
  );
}
