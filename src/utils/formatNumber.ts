const SIGNIFICANT_DIGIT_COUNT = 10;

/** Formats `value` without floating-point noise: 0.1 + 0.2 reads "0.3" and 1e-9 reads "1×10^−9". */
export function formatNumber(value: number): string {
  const roundedValue = Number.isSafeInteger(value)
    ? value
    : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return String(roundedValue).replace(/e\+?/, '×10^').replace(/-/g, '−');
}

/** "75 mL/hr", "7%" or "30°". */
export function formatQuantity(value: number, unit: string | null): string {
  const separator = unit && unit !== '%' && unit !== '°' ? ' ' : '';
  return formatNumber(value) + separator + (unit ?? '');
}
