import { parseISO } from 'date-fns/parseISO';

import { type LocalDate, shiftLocalDate } from '../../../../../../engine/src/index.ts';
import type { HistoryQuery } from '../../../../../services/api/reportsApi';

export type Period = 'today' | 'week' | 'month';

export interface HistoryFilters extends Pick<HistoryQuery, 'domainId' | 'result' | 'sessionKind'> {
  period?: Period;
  /** One day, instead of a `period`. */
  day?: LocalDate;
}

const DAY_COUNTS_BY_PERIOD: Record<Period, number> = { today: 1, week: 7, month: 30 };

/** Returns the device's midnight at the start of `localDate`. */
function getStartTime(localDate: LocalDate): string {
  return parseISO(localDate).toISOString();
}

export function hasFilter(filters: HistoryFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function buildHistoryQuery(
  examId: string,
  { period, day, ...filters }: HistoryFilters,
  today: LocalDate,
): HistoryQuery {
  const query = { examId, ...filters };
  if (day) {
    return {
      ...query,
      startTime: getStartTime(day),
      endTime: getStartTime(shiftLocalDate(day, 1)),
    };
  }
  if (!period) {
    return query;
  }
  const firstDate = shiftLocalDate(today, 1 - DAY_COUNTS_BY_PERIOD[period]);
  return { ...query, startTime: getStartTime(firstDate) };
}
