import { set } from 'date-fns/set';

import { formatDate } from '../../i18n/formatters';
import type { ReminderTime } from '../../store/settings/slice';

/** "7:00 PM". */
export function formatReminderTime({ hour, minute }: ReminderTime): string {
  return formatDate(set(0, { hours: hour, minutes: minute }).getTime(), 'p');
}
