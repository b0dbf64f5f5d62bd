import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { type LocalDate, shiftLocalDate } from '../../../../../../engine/src/index.ts';
import type { Trends } from '../../../../../services/api/reportsApi';
import { splitIntoChunks } from '../../../../../utils/splitIntoChunks';

/** The answers and flashcards that a day needs for levels 1, 2 and 3. */
const LEVEL_THRESHOLDS = [1, 15, 30];

export interface ActivityDay {
  localDate: LocalDate;
  /** 0 for a day without study, up to 3. */
  level: number;
}

/** Returns `weekCount` weeks from Sunday, oldest first. The last one ends on `today`. */
export function buildActivityWeeks(
  activity: Trends['activity'],
  today: LocalDate,
  weekCount: number,
): ActivityDay[][] {
  const countsByDate = new Map(
    activity.map(day => [day.localDate, day.attemptCount + day.flashcardCount]),
  );
  const dayCount = (weekCount - 1) * daysInWeek + parseISO(today).getDay() + 1;
  const days = Array.from({ length: dayCount }, (_, index) => {
    const localDate = shiftLocalDate(today, index + 1 - dayCount);
    const count = countsByDate.get(localDate) ?? 0;
    return { localDate, level: LEVEL_THRESHOLDS.filter(threshold => count >= threshold).length };
  });
  return splitIntoChunks(days, daysInWeek);
}
