/** Half-width of a two-sided 80% interval, in standard deviations. */
export const INTERVAL_Z_SCORE = 1.2816;
/** Absorbs floating-point error in comparisons of shares and weights. */
export const EPSILON = 1e-9;

// Chebyshev fit of the complementary error function; relative error is below 1.2e-7.
const ERFC_COEFFICIENTS = [
  0.17087277, -0.82215223, 1.48851587, -1.13520398, 0.27886807, -0.18628806, 0.09678418, 0.37409196,
  1.00002368, -1.26551223,
];

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  return computeSum(first.map((value, index) => value * (second[index] ?? 0)));
}

export function computeLogit(probability: number): number {
  return Math.log(probability / (1 - probability));
}

export function computeNormalDensity(zScore: number): number {
  return Math.exp(-(zScore * zScore) / 2) / Math.sqrt(2 * Math.PI);
}

export function computeNormalCdf(zScore: number): number {
  const fitVariable = 1 / (1 + Math.abs(zScore) / (2 * Math.SQRT2));
  let polynomial = 0;
  for (const coefficient of ERFC_COEFFICIENTS) {
    polynomial = polynomial * fitVariable + coefficient;
  }
  const tailProbability = (fitVariable * Math.exp(polynomial - (zScore * zScore) / 2)) / 2;
  return zScore >= 0 ? 1 - tailProbability : tailProbability;
}
