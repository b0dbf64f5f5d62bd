import { type Answer, type ItemType, parseNumericAnswer } from '../../engine/src/index.ts';

/** The learner's input for one item before it is submitted. */
export interface AnswerDraft {
  selectedKeys: string[];
  crossedOutKeys: string[];
  numericText: string;
}

export const EMPTY_ANSWER_DRAFT: AnswerDraft = {
  selectedKeys: [],
  crossedOutKeys: [],
  numericText: '',
};

/** Returns the answer that `draft` holds, or null if it cannot be submitted. */
export function parseAnswerDraft(itemType: ItemType, draft: AnswerDraft): Answer | null {
  if (itemType === 'numeric') {
    return parseNumericAnswer(draft.numericText);
  }
  return draft.selectedKeys.length > 0 ? draft.selectedKeys : null;
}

export function createAnswerDraft(answer: Answer | null): AnswerDraft {
  if (answer === null) {
    return EMPTY_ANSWER_DRAFT;
  }
  if (typeof answer === 'number') {
    return { ...EMPTY_ANSWER_DRAFT, numericText: String(answer) };
  }
  return { ...EMPTY_ANSWER_DRAFT, selectedKeys: answer };
}
