import type { Answer } from '../../engine/src/index.ts';
import type { Item } from '../services/api/types';
import { formatQuantity } from './formatNumber';

/** Returns `answer` as the learner reads it: the texts of the choices, or the value and its unit. */
export function formatAnswer(item: Item, answer: Answer): string {
  if (typeof answer === 'number') {
    return formatQuantity(answer, item.unit);
  }
  return item.choices
    .filter(({ key }) => answer.includes(key))
    .map(({ text }) => text)
    .join('; ');
}

export function formatCorrectAnswer(item: Item): string {
  return formatAnswer(item, item.numericAnswer ?? item.correctKeys);
}
