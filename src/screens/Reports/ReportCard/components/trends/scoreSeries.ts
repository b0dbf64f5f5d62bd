import { countDaysBetween, type LocalDate } from '../../../../../../engine/src/index.ts';
import type { Trends } from '../../../../../services/api/reportsApi';

const TENTHS_PER_UNIT = 10;

interface SeriesPoint {
  /** Days from today; negative in the past. */
  x: number;
  /** A score from 0 to 1. */
  y: number;
}

/** Returns one domain's mastery, or the overall forecast when `domainId` is null. */
export function buildScoreSeries(
  scores: Trends['scores'],
  domainId: string | null,
  today: LocalDate,
): SeriesPoint[] {
  return scores.flatMap(({ localDate, forecastScore, masteryByDomainId }) => {
    const y = domainId === null ? forecastScore : (masteryByDomainId[domainId] ?? null);
    return y === null ? [] : { x: countDaysBetween(today, localDate), y };
  });
}

/** Returns the multiples of 0.1 that enclose `scores`, and their midpoint. */
export function listScoreTicks(scores: number[]): number[] {
  const upperTenths = Math.min(
    Math.floor(Math.max(...scores) * TENTHS_PER_UNIT) + 1,
    TENTHS_PER_UNIT,
  );
  const lowerTenths = Math.max(Math.ceil(Math.min(...scores) * TENTHS_PER_UNIT) - 1, 0);
  const middleTenths = (lowerTenths + upperTenths) / 2;
  return [lowerTenths, middleTenths, upperTenths].map(tenths => tenths / TENTHS_PER_UNIT);
}

export function listDayTicks(firstDay: number, lastDay: number): number[] {
  return [...new Set([firstDay, Math.floor((firstDay + lastDay) / 2), lastDay])];
}
