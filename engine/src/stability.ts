import { clampValue } from './math.ts';
import type { Grade } from './types.ts';

/** A card falls due when its retrievability drops below this value. */
export const DUE_RETRIEVABILITY = 0.85;
export const STABILITY_MULTIPLIERS: Record<Grade, number> = {
  again: 0.5,
  hard: 1.2,
  good: 2.5,
  easy: 3.5,
};

const MIN_STABILITY_DAYS = 1;
const MAX_STABILITY_DAYS = 3_650;

export function clampStability(stabilityDays: number): number {
  return clampValue(stabilityDays, MIN_STABILITY_DAYS, MAX_STABILITY_DAYS);
}

export function getAnswerGrade(isCorrect: boolean): Grade {
  return isCorrect ? 'good' : 'again';
}

export function updateStability(stabilityDays: number, grade: Grade): number {
  return clampStability(stabilityDays * STABILITY_MULTIPLIERS[grade]);
}

export function computeRetrievability(elapsedDays: number, stabilityDays: number): number {
  return Math.exp(-Math.max(0, elapsedDays) / stabilityDays);
}

/** Days from a review until retrievability reaches `DUE_RETRIEVABILITY`. */
export function computeIntervalDays(stabilityDays: number): number {
  return -Math.log(DUE_RETRIEVABILITY) * stabilityDays;
}
