import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Confidence } from '../../../../../../engine/src/index.ts';
import { Card } from '../../../../../components/atoms/Card';
import { Callout } from '../../../../../components/molecules/Callout';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { type Bar, BarChart } from '../../../../../components/organisms/charts/BarChart';
import { formatPercent } from '../../../../../i18n/formatters';
import type { Trends } from '../../../../../services/api/reportsApi';

const CONFIDENCE_LEVELS: Confidence[] = ['low', 'mid', 'high'];

export function ConfidenceCard({ counts }: { counts: Trends['confidence'] }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'trends' });
  const certainCounts = counts.find(({ confidence }) => confidence === 'high');
  const bars = CONFIDENCE_LEVELS.flatMap((level): Bar[] => {
    const levelCounts = counts.find(({ confidence }) => confidence === level);
    if (!levelCounts) {
      return [];
    }
    const value = levelCounts.correctCount / levelCounts.attemptCount;
    return [
      { label: t(`confidence.${level}`), value, valueLabel: formatPercent(value), tone: 'neutral' },
    ];
  });
  const values = bars.map(({ label, valueLabel }) => `${label} ${valueLabel}`).join(', ');

  return (
    <Card>
      <SectionHeader title={t('confidence.title')} subtitle={t('confidence.subtitle')} />
      {bars.length === 0 ? (
        <Callout
          tone="neutral"
          title={t('notEnoughData')}
          message={t('confidence.notEnoughData')}
        />
      ) : (
        <BarChart
          summary={t('confidence.summary', { values })}
          bars={bars}
          maxValue={1}
          height={96}
        />
      )}
      {certainCounts && certainCounts.correctCount < certainCounts.attemptCount && (
        <Callout
          message={t('confidence.certainMisses', {
            missCount: certainCounts.attemptCount - certainCounts.correctCount,
            attemptCount: certainCounts.attemptCount,
          })}
        />
      )}
    </Card>
  );
}
