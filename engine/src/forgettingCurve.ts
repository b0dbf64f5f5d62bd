import { findMaximumIndex, getElement } from './collections.ts';
import { computeIntervalDays, computeRetrievability, updateStability } from './stability.ts';
import type { ReviewObservation } from './types.ts';

export const DEFAULT_BASE_STABILITY_DAYS = 30;
export const MIN_FIT_REVIEW_COUNT = 20;
export const MAX_FIT_REVIEW_COUNT = 1_000;

const MIN_CANDIDATE_DAYS = 15;
const MAX_CANDIDATE_DAYS = 240;
const CANDIDATE_COUNT = 41;
const CANDIDATE_STABILITY_DAYS = Array.from({ length: CANDIDATE_COUNT }, (_, index) => {
  const exponent = index / (CANDIDATE_COUNT - 1);
  return MIN_CANDIDATE_DAYS * (MAX_CANDIDATE_DAYS / MIN_CANDIDATE_DAYS) ** exponent;
});
const PRIOR_LOG_DEVIATION = 0.7;
// These keep the recall probability away from 0 and 1, so that no single review dominates the fit.
const RECALL_OFFSET = 0.001;
const RECALL_CEILING = 0.98;

const CURVE_REVIEW_COUNT = 3;
const CURVE_STEPS_PER_INTERVAL = 12;

export interface ForgettingCurve {
  /** Ascending by `day`. A review day has two points: before and after the review. */
  points: { day: number; retrievability: number }[];
  /** Fractional days from the wrong answer to each review. */
  reviewDays: number[];
}

export function computeRecallProbability(
  review: ReviewObservation,
  baseStabilityDays: number,
): number {
  const retrievability = computeRetrievability(review.relativeElapsed, baseStabilityDays);
  return review.guessRate + RECALL_OFFSET + (RECALL_CEILING - review.guessRate) * retrievability;
}

function computeLogPosterior(reviews: readonly ReviewObservation[], stabilityDays: number): number {
  const priorZScore = Math.log(stabilityDays / DEFAULT_BASE_STABILITY_DAYS) / PRIOR_LOG_DEVIATION;
  let logPosterior = -(priorZScore * priorZScore) / 2;
  for (const review of reviews) {
    const recallProbability = computeRecallProbability(review, stabilityDays);
    logPosterior += Math.log(review.isCorrect ? recallProbability : 1 - recallProbability);
  }
  return logPosterior;
}

/** Returns the most probable base stability in days, given `reviews` in chronological order. */
export function fitBaseStability(reviews: readonly ReviewObservation[]): number {
  if (reviews.length < MIN_FIT_REVIEW_COUNT) {
    return DEFAULT_BASE_STABILITY_DAYS;
  }
  const latestReviews = reviews.slice(-MAX_FIT_REVIEW_COUNT);
  const logPosteriors = CANDIDATE_STABILITY_DAYS.map(stabilityDays =>
    computeLogPosterior(latestReviews, stabilityDays),
  );
  return getElement(CANDIDATE_STABILITY_DAYS, findMaximumIndex(logPosteriors));
}

/** The curve of an item that is missed once and then answered correctly whenever it falls due. */
export function buildForgettingCurve(baseStabilityDays: number): ForgettingCurve {
  const curve: ForgettingCurve = { points: [], reviewDays: [] };
  let stabilityDays = updateStability(baseStabilityDays, 'again');
  let startDay = 0;
  while (curve.reviewDays.length < CURVE_REVIEW_COUNT) {
    const intervalDays = computeIntervalDays(stabilityDays);
    for (let step = 0; step <= CURVE_STEPS_PER_INTERVAL; step += 1) {
      const elapsedDays = intervalDays * (step / CURVE_STEPS_PER_INTERVAL);
      const retrievability = computeRetrievability(elapsedDays, stabilityDays);
      curve.points.push({ day: startDay + elapsedDays, retrievability });
    }
    startDay += intervalDays;
    curve.reviewDays.push(startDay);
    stabilityDays = updateStability(stabilityDays, 'good');
  }
  return curve;
}
