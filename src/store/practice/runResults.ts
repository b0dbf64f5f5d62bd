import type { AnsweredStep, PracticeRun } from './types';

/** The number of answered questions and graded flashcards. */
export function countResults({ answers, grades }: PracticeRun): number {
  return answers.length + grades.length;
}

/** The one-based position of the current step. An ungraded repeat does not advance it. */
export function getStepPosition(run: PracticeRun): number {
  const { step } = run;
  const isCounted = step?.type === 'question' ? step.outcome !== null : step?.isRepeat;
  return countResults(run) + (isCounted ? 0 : 1);
}

export function isCertain({ confidence }: AnsweredStep): boolean {
  return confidence === 'high';
}

/** Wrong answers, those given with high confidence first. */
export function listMistakes({ answers }: PracticeRun): AnsweredStep[] {
  const mistakes = answers.filter(({ outcome }) => !outcome.isCorrect);
  return [...mistakes.filter(isCertain), ...mistakes.filter(step => !isCertain(step))];
}
