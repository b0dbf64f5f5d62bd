import type { Answer } from '../../../../engine/src/index.ts';
import type { ItemContent } from '../../items/items.schemas.ts';

/** Returns the texts of the selected choices, or the value with its unit. */
export function describeAnswer(item: ItemContent, answer: Answer): string[] {
  if (typeof answer === 'number') return [`${answer} ${item.unit ?? ''}`.trim()];
  return item.choices.filter(choice => answer.includes(choice.key)).map(choice => choice.text);
}

export function describeCorrectAnswer(item: ItemContent): string[] {
  return describeAnswer(item, item.numericAnswer ?? item.correctKeys);
}
