import i18next from 'i18next';

import { MIN_LIKELY_PASS_PROBABILITY, type BandLoweredReason } from '../../engine/src/index.ts';
import { convertToPercent } from '../components/atoms/convertToPercent';
import type { Exam } from '../services/api/types';
import { formatPercent } from './formatters';

const t = i18next.getFixedT(null, 'app', 'band');

/** The one line that says why a band is lower than its score suggests. */
export function getLoweredBandMessage(reason: BandLoweredReason): string {
  return t(`lowered.${reason}`, { chance: formatPercent(MIN_LIKELY_PASS_PROBABILITY) });
}

/** "Pass 75", or "Benchmark 58" for an exam without a pass mark. */
export function getPassMarkLabel(exam: Exam, passThreshold = exam.passThreshold): string {
  return t(exam.benchmarkName === null ? 'passMark' : 'benchmarkMark', {
    value: convertToPercent(passThreshold),
  });
}

/** Names what the bands are measured against, or returns null for an official pass mark. */
export function getBandCaption({ benchmarkName, shortName, thresholdBasis }: Exam): string | null {
  if (benchmarkName !== null) return t('benchmarkCaption', { exam: shortName, benchmarkName });
  return thresholdBasis === 'official' ? null : t('estimateCaption', { exam: shortName });
}
