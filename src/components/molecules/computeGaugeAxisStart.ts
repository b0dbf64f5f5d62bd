const DEFAULT_AXIS_START = 40;
const AXIS_STEP = 10;
const MIN_MARGIN = 5;

/** Returns the start of an axis that ends at 100 and leaves a margin below all `percents`. */
export function computeGaugeAxisStart(percents: number[]): number {
  const roundedStart = Math.floor((Math.min(...percents) - MIN_MARGIN) / AXIS_STEP) * AXIS_STEP;
  return Math.max(0, Math.min(DEFAULT_AXIS_START, roundedStart));
}
