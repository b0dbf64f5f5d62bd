import { isWithinTolerance } from './numericAnswer.ts';
import type { Answer, AnswerKey } from './types.ts';

/** Whether `answer` can be submitted for `key`. An invalid answer is rejected, not marked wrong. */
export function isAnswerValid(key: AnswerKey, answer: Answer): boolean {
  if (typeof answer === 'number') {
    return key.type === 'numeric' && Number.isFinite(answer);
  }
  if (key.type === 'numeric' || answer.length === 0) {
    return false;
  }
  if (key.type === 'single' && answer.length > 1) {
    return false;
  }
  const selectedChoices = key.choices.filter(choice => answer.includes(choice.key));
  return selectedChoices.length === answer.length;
}

/** Returns whether `answer` is correct. Multiple-select items are all-or-nothing. */
export function gradeAnswer(key: AnswerKey, answer: Answer): boolean {
  if (!isAnswerValid(key, answer)) {
    return false;
  }
  if (typeof answer === 'number') {
    if (key.numericAnswer === null) {
      return false;
    }
    return isWithinTolerance(answer, key.numericAnswer, key.tolerance ?? 0);
  }
  return (
    answer.length === key.correctKeys.length &&
    key.correctKeys.every(correctKey => answer.includes(correctKey))
  );
}

/** Credit from 0 to 1. A multiple-select item earns +1 per correct and -1 per wrong selection. */
export function computePartialCredit(key: AnswerKey, answer: Answer): number {
  if (key.type !== 'multi' || typeof answer === 'number') {
    return Number(gradeAnswer(key, answer));
  }
  const correctCount = key.correctKeys.filter(correctKey => answer.includes(correctKey)).length;
  const wrongCount = answer.length - correctCount;
  return Math.max(0, correctCount - wrongCount) / key.correctKeys.length;
}

/** The probability that a random guess is correct. */
export function computeGuessRate(key: Pick<AnswerKey, 'type' | 'choices'>): number {
  return key.type === 'single' ? 1 / key.choices.length : 0;
}
