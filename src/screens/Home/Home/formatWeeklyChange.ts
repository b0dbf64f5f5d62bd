import i18next from 'i18next';

import { convertToPercent } from '../../../utils/convertToPercent';

/** "Up 5 points this week", or null when `scoreChange` is missing or rounds to no points. */
export function formatWeeklyChange(scoreChange: number | null | undefined): string | null {
  if (!scoreChange) {
    return null;
  }
  const count = convertToPercent(Math.abs(scoreChange));
  if (count === 0) {
    return null;
  }
  return i18next.t(scoreChange > 0 ? 'weeklyChange.up' : 'weeklyChange.down', {
    ns: 'home',
    count,
  });
}
