import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadinessForecast } from '../../../../../engine/src/index.ts';
import { Callout } from '../../../../components/molecules/Callout';
import { formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';
import { getSectionName } from '../../../common/examParts';

interface SectionMinimumNoticeProps {
  exam: Exam;
  forecast: ReadinessForecast;
}

export function SectionMinimumNotice({
  exam,
  forecast,
}: SectionMinimumNoticeProps): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'forecast' });
  const names = forecast.sectionCodesBelowMinimum.map(code => getSectionName(exam, code));
  if (exam.sectionMinimum === null || names.length === 0) {
    return null;
  }

  const isEverySection = names.length === exam.sections.length;
  return (
    <Callout
      tone="warning"
      title={isEverySection ? t('allSections') : names.join(', ')}
      message={t('sectionMinimum', {
        count: names.length,
        minimum: formatPercent(exam.sectionMinimum),
      })}
    />
  );
}
