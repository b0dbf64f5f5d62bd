import { MAX_DIFFICULTY } from './limits.ts';
import { computeCorrectProbability } from './mastery.ts';

export const MIN_CALIBRATION_RESPONSE_COUNT = 30;
const PRIOR_VARIANCE = 0.9 ** 2;
/** Logits. */
const DIFFICULTY_PRECISION = 1e-4;

/** A first attempt, with the `ability` that `applyStudyEvent` returned for it. */
export interface CalibrationResponse {
  ability: number;
  isCorrect: boolean;
}

/** Returns an item's most probable difficulty in logits, or null with too few `responses`. */
export function calibrateDifficulty(
  authoredDifficulty: number,
  responses: readonly CalibrationResponse[],
): number | null {
  if (responses.length < MIN_CALIBRATION_RESPONSE_COUNT) {
    return null;
  }
  // The log posterior is concave, so bisection on its derivative always converges.
  let lowerBound = -MAX_DIFFICULTY;
  let upperBound = MAX_DIFFICULTY;
  while (upperBound - lowerBound > DIFFICULTY_PRECISION) {
    const difficulty = (lowerBound + upperBound) / 2;
    let derivative = (authoredDifficulty - difficulty) / PRIOR_VARIANCE;
    for (const { ability, isCorrect } of responses) {
      derivative += computeCorrectProbability(ability, difficulty) - Number(isCorrect);
    }
    if (derivative > 0) {
      lowerBound = difficulty;
    } else {
      upperBound = difficulty;
    }
  }
  return (lowerBound + upperBound) / 2;
}
