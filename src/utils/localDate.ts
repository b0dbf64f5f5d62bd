import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate, Timestamp } from '../../engine/src/index.ts';

/** Returns the calendar date of `time` in the device's current time zone. */
export function getLocalDate(time: Timestamp | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function formatIsoTime(time: Timestamp): string {
  return new Date(time).toISOString();
}
