import i18next from 'i18next';

import type { ReadinessForecast } from '../../../../engine/src/index.ts';
import { formatPercent } from '../../../i18n/formatters';

/** A probability outside the displayed range reads "<5%" or ">95%". */
export function formatPassChance({
  passProbability,
  displayedPassProbability,
}: Pick<ReadinessForecast, 'passProbability' | 'displayedPassProbability'>): string {
  const chance = formatPercent(displayedPassProbability);
  if (passProbability < displayedPassProbability) {
    return i18next.t('home:forecast.belowChance', { chance });
  }
  if (passProbability > displayedPassProbability) {
    return i18next.t('home:forecast.aboveChance', { chance });
  }
  return chance;
}
