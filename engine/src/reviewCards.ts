import { previewRefit } from './refit.ts';
import { clampStability, computeIntervalDays, updateStability } from './stability.ts';
import { computeElapsedDays, MS_PER_DAY } from './time.ts';
import type {
  CardSource,
  ExamProgress,
  Grade,
  LocalDate,
  ReviewCard,
  ReviewObservation,
  StoredReviewCard,
  Timestamp,
} from './types.ts';

export type CardProgress = Pick<ExamProgress, 'summary' | 'cards'>;

export interface CardReviewInput {
  progress: CardProgress;
  cardId: string;
  now: Timestamp;
  localDate: LocalDate;
}

/** Returns the card under the learner's current base stability, or null if there is none. */
export function getReviewCard(progress: CardProgress, cardId: string): ReviewCard | null {
  const storedCard = progress.cards[cardId];
  if (!storedCard) {
    return null;
  }
  const { source, lapses, lastReviewedAt } = storedCard;
  const scaleFactor = progress.summary.baseStabilityDays / storedCard.baseStabilityDays;
  const stabilityDays = clampStability(storedCard.stabilityDays * scaleFactor);
  const dueAt = lastReviewedAt + Math.ceil(computeIntervalDays(stabilityDays) * MS_PER_DAY);
  return { id: cardId, source, stabilityDays, lapses, lastReviewedAt, dueAt };
}

/** Whether the card was already reviewed on `localDate` and has not fallen due since. */
function isEarlyRepeat(card: ReviewCard, { progress, now, localDate }: CardReviewInput): boolean {
  return progress.cards[card.id]?.lastLocalDate === localDate && now < card.dueAt;
}

function computeNextStability(input: CardReviewInput, grade: Grade): number {
  const card = getReviewCard(input.progress, input.cardId);
  if (!card) {
    return updateStability(input.progress.summary.baseStabilityDays, grade);
  }
  if (grade !== 'again' && isEarlyRepeat(card, input)) {
    return card.stabilityDays;
  }
  return updateStability(card.stabilityDays, grade);
}

/** Returns the card to store after `grade`. */
export function buildGradedCard(
  input: CardReviewInput,
  source: CardSource,
  grade: Grade,
): StoredReviewCard {
  const storedCard = input.progress.cards[input.cardId];
  return {
    source,
    stabilityDays: computeNextStability(input, grade),
    baseStabilityDays: input.progress.summary.baseStabilityDays,
    lapses: (storedCard?.lapses ?? 0) + Number(grade === 'again'),
    lastReviewedAt: Math.max(storedCard?.lastReviewedAt ?? 0, input.now),
    lastLocalDate: input.localDate,
  };
}

/** Returns null for a new card or an early repeat, which say nothing about forgetting. */
export function buildReviewObservation(
  input: CardReviewInput,
  grade: Grade,
  guessRate: number,
): ReviewObservation | null {
  const card = getReviewCard(input.progress, input.cardId);
  if (!card || isEarlyRepeat(card, input)) {
    return null;
  }
  const elapsedDays = computeElapsedDays(card.lastReviewedAt, input.now);
  return {
    relativeElapsed: (elapsedDays * input.progress.summary.baseStabilityDays) / card.stabilityDays,
    guessRate,
    isCorrect: grade !== 'again',
  };
}

/** Fractional days until the card would fall due after each grade. */
export function previewGradeIntervals(
  input: CardReviewInput & { progress: ExamProgress },
): Record<Grade, number> {
  const refittedInput = { ...input, progress: previewRefit(input.progress, input.localDate) };
  const previewInterval = (grade: Grade): number =>
    computeIntervalDays(computeNextStability(refittedInput, grade));
  return {
    again: previewInterval('again'),
    hard: previewInterval('hard'),
    good: previewInterval('good'),
    easy: previewInterval('easy'),
  };
}
