import type { Answer } from '../../../engine/src/index.ts';
import type { Item } from '../../src/items/items.schemas.ts';

export function buildCorrectAnswer(item: Item): Answer {
  return item.numericAnswer ?? item.correctKeys;
}

export function buildWrongAnswer({ numericAnswer, tolerance, choices, correctKeys }: Item): Answer {
  if (numericAnswer !== null) return Math.ceil(numericAnswer + (tolerance ?? 0)) + 1;
  const distractor = choices.find(choice => !correctKeys.includes(choice.key));
  return distractor ? [distractor.key] : correctKeys.slice(1);
}
