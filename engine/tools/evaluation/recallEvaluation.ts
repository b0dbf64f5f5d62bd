import { computeRecallProbability } from '../../src/forgettingCurve.ts';
import {
  applyStudyEvent,
  DEFAULT_BASE_STABILITY_DAYS,
  type FlashcardGradeEvent,
} from '../../src/index.ts';
import { computeMean } from '../../src/math.ts';
import { buildProgress } from '../../test/builders.ts';
import { InputError } from './table.ts';

export interface RecallEvaluation {
  predictionCount: number;
  baseStabilityDays: number;
  fittedLogLoss: number;
  /** The same schedule, predicted with the default base stability. */
  defaultLogLoss: number;
  /** Predicting the learner's share correct so far, whatever the elapsed time. */
  percentCorrectLogLoss: number;
}

function computeLogLoss(probability: number, isCorrect: boolean): number {
  return -Math.log(isCorrect ? probability : 1 - probability);
}

/** Predicts each card's first review of a day, from a fit to earlier days only. */
export function evaluateRecall(events: FlashcardGradeEvent[]): RecallEvaluation {
  const progress = buildProgress();
  const fittedLosses = [];
  const defaultLosses = [];
  const percentCorrectLosses = [];
  let correctCount = 0;
  for (const event of events) {
    const previousDate = progress.cards[event.cardId]?.lastLocalDate ?? event.localDate;
    applyStudyEvent(progress, event);
    const review = progress.days[event.localDate]?.reviews.at(-1);
    if (previousDate === event.localDate || !review) {
      continue;
    }

    const fittedProbability = computeRecallProbability(review, progress.summary.baseStabilityDays);
    const defaultProbability = computeRecallProbability(review, DEFAULT_BASE_STABILITY_DAYS);
    const smoothedShareCorrect = (correctCount + 1) / (fittedLosses.length + 2);
    fittedLosses.push(computeLogLoss(fittedProbability, review.isCorrect));
    defaultLosses.push(computeLogLoss(defaultProbability, review.isCorrect));
    percentCorrectLosses.push(computeLogLoss(smoothedShareCorrect, review.isCorrect));
    correctCount += Number(review.isCorrect);
  }
  if (fittedLosses.length === 0) {
    throw new InputError('no card is reviewed on two different days');
  }
  return {
    predictionCount: fittedLosses.length,
    baseStabilityDays: progress.summary.baseStabilityDays,
    fittedLogLoss: computeMean(fittedLosses),
    defaultLogLoss: computeMean(defaultLosses),
    percentCorrectLogLoss: computeMean(percentCorrectLosses),
  };
}
