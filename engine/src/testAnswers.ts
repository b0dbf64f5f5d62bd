import type { Answer } from './types.ts';

interface TestAnswer {
  itemId: string;
  answer: Answer;
  /** An ISO time. */
  answeredAt: string;
}

/** A draft without a selected key records that the learner removed an earlier answer. */
export function isAnswerCleared({ answer }: TestAnswer): boolean {
  return typeof answer !== 'number' && answer.length === 0;
}

/** Keeps the later answer to each item, so that a stale device cannot erase another's drafts. */
export function mergeTestAnswers<Entry extends TestAnswer>(
  storedAnswers: readonly Entry[],
  uploadedAnswers: readonly Entry[],
): Entry[] {
  const answersByItemId = new Map(storedAnswers.map(answer => [answer.itemId, answer]));
  for (const answer of uploadedAnswers) {
    const storedAnswer = answersByItemId.get(answer.itemId);
    if (!storedAnswer || Date.parse(answer.answeredAt) >= Date.parse(storedAnswer.answeredAt)) {
      answersByItemId.set(answer.itemId, answer);
    }
  }
  return [...answersByItemId.values()];
}
