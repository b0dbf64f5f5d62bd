import { getElement } from './collections.ts';
import { clampValue, computeSum, INTERVAL_Z_SCORE } from './math.ts';
import type { Blueprint } from './types.ts';

/** A score with the bounds of its 80% interval. */
export interface ScoreRange {
  score: number;
  lowerBound: number;
  upperBound: number;
}

type ScaleAggregation = NonNullable<Blueprint['scaleAggregation']>;

/** A summed scale (SAT) is reported in steps of 10 and an averaged one (ACT) in whole points. */
const SCALE_STEPS: Record<ScaleAggregation, number> = { sum: 10, mean: 1 };

function mapRange(range: ScoreRange, convertScore: (score: number) => number): ScoreRange {
  return {
    score: convertScore(range.score),
    lowerBound: convertScore(range.lowerBound),
    upperBound: convertScore(range.upperBound),
  };
}

function roundRange(range: ScoreRange, aggregation: ScaleAggregation): ScoreRange {
  const step = SCALE_STEPS[aggregation];
  return mapRange(range, score => Math.round(score / step) * step);
}

/** The share correct with its Wilson interval, which keeps a width at 0% and 100%. */
export function computeShareRange(correctCount: number, itemCount: number): ScoreRange {
  if (itemCount === 0) {
    return { score: 0, lowerBound: 0, upperBound: 1 };
  }
  const score = correctCount / itemCount;
  const zSquared = INTERVAL_Z_SCORE ** 2;
  const center = (correctCount + zSquared / 2) / (itemCount + zSquared);
  const margin =
    (INTERVAL_Z_SCORE * Math.sqrt(correctCount * (1 - score) + zSquared / 4)) /
    (itemCount + zSquared);
  return {
    score,
    lowerBound: clampValue(center - margin, 0, score),
    upperBound: clampValue(center + margin, score, 1),
  };
}

function interpolateAnchors(share: number, scaleAnchors: number[][]): number {
  const anchors = scaleAnchors.map(pair => ({
    share: getElement(pair, 0),
    score: getElement(pair, 1),
  }));
  let lower = getElement(anchors, 0);
  if (share <= lower.share) {
    return lower.score;
  }
  for (const upper of anchors) {
    if (share <= upper.share) {
      const fraction = (share - lower.share) / (upper.share - lower.share);
      return lower.score + fraction * (upper.score - lower.score);
    }
    lower = upper;
  }
  return lower.score;
}

export function scaleShareRange(
  shareRange: ScoreRange,
  scaleAnchors: number[][],
  aggregation: ScaleAggregation,
): ScoreRange {
  const scaledRange = mapRange(shareRange, share => interpolateAnchors(share, scaleAnchors));
  return roundRange(scaledRange, aggregation);
}

/** The sections' sampling errors are independent, so their margins add in quadrature. */
export function combineScaledRanges(
  ranges: ScoreRange[],
  aggregation: ScaleAggregation,
): ScoreRange {
  const score = computeSum(ranges.map(range => range.score));
  const total = {
    score,
    lowerBound: score - Math.hypot(...ranges.map(range => range.score - range.lowerBound)),
    upperBound: score + Math.hypot(...ranges.map(range => range.upperBound - range.score)),
  };
  const divisor = aggregation === 'mean' ? ranges.length : 1;
  const combinedRange = mapRange(total, value => value / divisor);
  return roundRange(combinedRange, aggregation);
}
