import { type LocalDate, shiftLocalDate } from '../../../engine/src/index.ts';

/** A phone's chart is about 300 dp wide, so more points would not be visible. */
const MAX_SCORE_DAY_COUNT = 30;
/** The 13 weeks of the app's activity calendar. */
const ACTIVITY_DAY_COUNT = 91;

/** Returns evenly spaced entries of `sortedDates`, including the first and the last. */
export function selectScoreDates(sortedDates: LocalDate[]): LocalDate[] {
  if (sortedDates.length <= MAX_SCORE_DAY_COUNT) return sortedDates;
  const step = (sortedDates.length - 1) / (MAX_SCORE_DAY_COUNT - 1);
  const indexes = Array.from({ length: MAX_SCORE_DAY_COUNT }, (_, index) =>
    Math.round(index * step),
  );
  return sortedDates.filter((_, index) => indexes.includes(index));
}

/** Returns the entries of `sortedDates` in the 13 weeks that end with the last one. */
export function selectActivityDates(sortedDates: LocalDate[]): LocalDate[] {
  const lastDate = sortedDates.at(-1);
  if (!lastDate) return [];
  const firstDate = shiftLocalDate(lastDate, 1 - ACTIVITY_DAY_COUNT);
  return sortedDates.filter(date => date >= firstDate);
}
