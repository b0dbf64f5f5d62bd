const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const RELATIVE_ROUNDING_ERROR = 4 * Number.EPSILON;

/** Returns NaN unless `text` is a decimal number. */
function parseDecimal(text: string): number {
  if (THOUSANDS_PATTERN.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  return NaN;
}

/**
 * Parses a decimal or a fraction, or returns null. A comma separates thousands where it groups
 * three digits (`1,500`) and is the decimal mark otherwise (`2,5`).
 */
export function parseNumericAnswer(text: string): number | null {
  const parts = text.replace(/−/g, '-').split('/');
  if (parts.length > 2) {
    return null;
  }
  const [numerator = '', denominator = '1'] = parts;
  const value = parseDecimal(numerator.trim()) / parseDecimal(denominator.trim());
  return Number.isFinite(value) ? value : null;
}

/** Inclusive. Allows for rounding error: in floating point, |2.4 - 2.5| exceeds 0.1. */
export function isWithinTolerance(
  answer: number,
  expectedAnswer: number,
  tolerance: number,
): boolean {
  const roundingError = RELATIVE_ROUNDING_ERROR * (Math.abs(expectedAnswer) + tolerance);
  return Math.abs(answer - expectedAnswer) <= tolerance + roundingError;
}
