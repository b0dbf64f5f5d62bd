import i18next from 'i18next';

import {
  type BandLoweredReason,
  type BandResult,
  getBand,
  MIN_LIKELY_PASS_PROBABILITY,
} from '../../engine/src/index.ts';
import type { Exam } from '../services/api/types';
import { convertToPercent } from '../utils/convertToPercent';
import { formatPercent } from './formatters';

const t = i18next.getFixedT(null, 'app', 'band');

/** The one line that says why a band is lower than its score suggests. */
export function getLoweredBandMessage(reason: BandLoweredReason): string {
  return t(`lowered.${reason}`, { chance: formatPercent(MIN_LIKELY_PASS_PROBABILITY) });
}

/** Says why `band` is lower than the band of `forecastScore`, or returns null if it is not. */
export function getForecastBandMessage(
  { band, loweredReason }: BandResult,
  forecastScore: number,
  bandCuts: number[],
): string | null {
  if (band === null || band === getBand(forecastScore, bandCuts)) {
    return null;
  }
  // `loweredReason` is relative to mastery, so it is null when mastery itself sets the band.
  return loweredReason === null ? t('lowered.lowerMastery') : getLoweredBandMessage(loweredReason);
}

/** "Pass 75", or "Benchmark 58" for an exam without a pass mark. */
export function getPassMarkLabel(exam: Exam, passThreshold = exam.passThreshold): string {
  return t(exam.benchmarkName === null ? 'passMark' : 'benchmarkMark', {
    value: convertToPercent(passThreshold),
  });
}

/** Names what the bands are measured against, or returns null for an official pass mark. */
export function getBandCaption({ benchmarkName, shortName, thresholdBasis }: Exam): string | null {
  if (benchmarkName === null) {
    return thresholdBasis === 'official' ? null : t('estimateCaption', { exam: shortName });
  }
  return thresholdBasis === 'estimate'
    ? t('estimatedBenchmarkCaption', { exam: shortName, benchmarkName })
    : t('benchmarkCaption', { exam: shortName, benchmarkName: benchmarkName.toLowerCase() });
}
