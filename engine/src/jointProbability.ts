import { getElement } from './collections.ts';
import { computeNormalCdf, computeNormalDensity, EPSILON } from './math.ts';

/**
 * The probability that every component of a multivariate normal vector is at least 0, by the
 * Mendell-Elston approximation: condition on the least likely component, treat the rest as normal
 * again, and recurse. It is exact for one component.
 */
export function computeOrthantProbability(means: number[], covariance: number[][]): number {
  if (means.length === 0) {
    return 1;
  }
  const deviations = covariance.map((row, index) =>
    Math.sqrt(Math.max(getElement(row, index), EPSILON)),
  );
  const zScores = means.map((mean, index) => mean / getElement(deviations, index));
  const zScore = Math.min(...zScores);
  const probability = computeNormalCdf(zScore);
  if (probability < EPSILON) {
    return probability;
  }

  const pivotIndex = zScores.indexOf(zScore);
  const loadings = getElement(covariance, pivotIndex).map(
    value => value / getElement(deviations, pivotIndex),
  );
  const meanShift = computeNormalDensity(zScore) / probability;
  const varianceReduction = meanShift * (meanShift + zScore);
  const omitPivot = <T>(list: T[]): T[] => list.filter((_, index) => index !== pivotIndex);
  const conditionalMeans = means.map(
    (mean, index) => mean + getElement(loadings, index) * meanShift,
  );
  const conditionalCovariance = covariance.map((row, rowIndex) => {
    const rowFactor = varianceReduction * getElement(loadings, rowIndex);
    return omitPivot(row.map((value, index) => value - rowFactor * getElement(loadings, index)));
  });
  return (
    probability *
    computeOrthantProbability(omitPivot(conditionalMeans), omitPivot(conditionalCovariance))
  );
}
