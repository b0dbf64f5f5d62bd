import { getElement } from './collections.ts';
import { EPSILON } from './math.ts';
import type { Band } from './types.ts';

export const MIN_BAND_ATTEMPT_COUNT = 5;
export const MIN_LIKELY_PASS_PROBABILITY = 0.85;

const ASCENDING_BANDS: Band[] = ['wellBelow', 'borderline', 'nearPassing', 'likelyPassing'];

export type BandLoweredReason =
  'lowerForecast' | 'sectionBelowMinimum' | 'lowPassProbability' | 'noForecast';

export interface BandResult {
  /** Null while there is not enough data. */
  band: Band | null;
  /** Why `band` is lower than the band of the score shown beside it, or null if it is not. */
  loweredReason: BandLoweredReason | null;
}

export const NO_BAND: BandResult = { band: null, loweredReason: null };

export function isBelowMinimum(score: number, minimum: number | null): boolean {
  return minimum !== null && score < minimum - EPSILON;
}

/** Each of `bandCuts` is an inclusive lower bound. */
export function getBand(score: number, bandCuts: readonly number[]): Band {
  return getElement(ASCENDING_BANDS, bandCuts.filter(cut => !isBelowMinimum(score, cut)).length);
}

/** Returns the band of the lower of `score` and `forecastScore`. */
export function getLowerBand(
  score: number,
  forecastScore: number,
  bandCuts: readonly number[],
): BandResult {
  const band = getBand(Math.min(score, forecastScore), bandCuts);
  return { band, loweredReason: band === getBand(score, bandCuts) ? null : 'lowerForecast' };
}

/** Lowers an overall `likelyPassing` that the sections or the pass probability do not support. */
export function applyLikelyPassingRule(
  result: BandResult,
  passProbability: number | null,
  hasSectionBelowMinimum: boolean,
): BandResult {
  if (result.band !== 'likelyPassing') {
    return result;
  }
  if (hasSectionBelowMinimum) {
    return { band: 'nearPassing', loweredReason: 'sectionBelowMinimum' };
  }
  if (passProbability === null) {
    return { band: 'nearPassing', loweredReason: 'noForecast' };
  }
  if (passProbability >= MIN_LIKELY_PASS_PROBABILITY) {
    return result;
  }
  return { band: 'nearPassing', loweredReason: 'lowPassProbability' };
}
