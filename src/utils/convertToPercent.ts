/** Converts a `fraction` to a whole percentage, limited to the range 0 to 100. */
export function convertToPercent(fraction: number): number {
  if (Number.isNaN(fraction)) {
    return 0;
  }
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}
