export function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

export function toPercent(share: number): number {
  return roundNumber(share * 100, 1);
}
