import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

import type { Timestamp } from '../../engine/src/index.ts';
import { convertToPercent } from '../utils/convertToPercent';

const MS_PER_SECOND = 1_000;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_MONTH = 30;
/** Longer durations read better in minutes. */
const MAX_DISPLAYED_SECONDS = 120;

const t = i18next.getFixedT(null, 'app', 'units');

/** 0.714 becomes "71%". */
export function formatPercent(share: number): string {
  return i18next.t('percent', { value: convertToPercent(share) });
}

/** Formats a timestamp, an ISO time or a `LocalDate` in the device's time zone: "Feb 26". */
export function formatDate(date: Timestamp | string, pattern = 'MMM d'): string {
  return format(typeof date === 'string' ? parseISO(date) : date, pattern);
}

/** "45 min", "2 h" or "2 h 14 min". */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('minutes', { minutes });
  }
  return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
}

/** "54 s", or as `formatMinutes` from two minutes on. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / MS_PER_SECOND);
  return seconds < MAX_DISPLAYED_SECONDS
    ? t('seconds', { seconds })
    : formatMinutes(seconds / SECONDS_PER_MINUTE);
}

/** Formats a review interval: "4 hours", "2 days" or "3 months". */
export function formatInterval(intervalDays: number): string {
  const hourCount = Math.max(1, Math.round(intervalDays * HOURS_PER_DAY));
  if (hourCount < HOURS_PER_DAY) {
    return t('hour', { count: hourCount });
  }
  if (intervalDays < 2 * DAYS_PER_MONTH) {
    return t('day', { count: Math.round(intervalDays) });
  }
  return t('month', { count: Math.round(intervalDays / DAYS_PER_MONTH) });
}

/** Adds a zero-width space before the "@", so that a long address wraps there and not inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
