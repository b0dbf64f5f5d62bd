import type { LocalDate, Timestamp } from './types.ts';

export const MS_PER_DAY = 86_400_000;

/** Never negative: a clock that was set back yields 0. */
export function computeElapsedDays(since: Timestamp, now: Timestamp): number {
  return Math.max(0, (now - since) / MS_PER_DAY);
}

// A date-only string parses as UTC midnight, so daylight saving cannot affect this arithmetic.
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function shiftLocalDate(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}
