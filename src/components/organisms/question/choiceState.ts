import type { ItemType } from '../../../../engine/src/index.ts';
import type { AnswerDraft } from '../../../utils/answerDraft';

export type ChoiceState = 'idle' | 'selected' | 'crossedOut' | 'correct' | 'wrong' | 'missed';

export function getDraftChoiceState(draft: AnswerDraft, key: string): ChoiceState {
  if (draft.selectedKeys.includes(key)) {
    return 'selected';
  }
  return draft.crossedOutKeys.includes(key) ? 'crossedOut' : 'idle';
}

export function getGradedChoiceState(
  itemType: ItemType,
  isCorrect: boolean,
  isSelected: boolean,
): ChoiceState {
  if (!isCorrect) {
    return isSelected ? 'wrong' : 'idle';
  }
  return isSelected || itemType === 'single' ? 'correct' : 'missed';
}

function removeKey(keys: string[], key: string): string[] {
  return keys.filter(otherKey => otherKey !== key);
}

function toggleKey(keys: string[], key: string): string[] {
  return keys.includes(key) ? removeKey(keys, key) : [...keys, key];
}

export function selectChoice(draft: AnswerDraft, key: string, itemType: ItemType): AnswerDraft {
  return {
    ...draft,
    selectedKeys: itemType === 'multi' ? toggleKey(draft.selectedKeys, key) : [key],
    crossedOutKeys: removeKey(draft.crossedOutKeys, key),
  };
}

export function toggleCrossOut(draft: AnswerDraft, key: string): AnswerDraft {
  return {
    ...draft,
    selectedKeys: removeKey(draft.selectedKeys, key),
    crossedOutKeys: toggleKey(draft.crossedOutKeys, key),
  };
}
