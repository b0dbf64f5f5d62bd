import i18next from 'i18next';

import { countDaysBetween, type LocalDate } from '../../../engine/src/index.ts';
import { formatDate } from '../../i18n/formatters';

/** "Exam on Feb 26 · 47 days", or the wording for a missing or past `targetDate`. */
export function formatExamDate(targetDate: LocalDate | null, localDate: LocalDate): string {
  const t = i18next.getFixedT(null, 'exams', 'date');
  if (targetDate === null) {
    return t('none');
  }
  const date = formatDate(targetDate);
  const count = countDaysBetween(localDate, targetDate);
  return count < 0 ? t('passed', { date }) : t('upcoming', { date, count });
}
