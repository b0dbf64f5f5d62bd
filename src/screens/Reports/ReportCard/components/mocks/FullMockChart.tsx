import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../../components/atoms/Card';
import { Divider } from '../../../../../components/atoms/Divider';
import { SectionHeader } from '../../../../../components/molecules/SectionHeader';
import { StatRow } from '../../../../../components/molecules/StatRow';
import { BarChart } from '../../../../../components/organisms/charts/BarChart';
import { formatDate, formatPercent } from '../../../../../i18n/formatters';
import type { MockSummary } from '../../../../../services/api/reportsApi';
import { getBandTone } from '../../../../../theme';
import { ChangeBadge } from '../../../components/ChangeBadge';

const MAX_BAR_COUNT = 5;

/** Single papers are left out: their scores do not compare with a full mock's. */
export function FullMockChart({ mocks }: { mocks: MockSummary[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  const fullMocks = mocks.filter(mock => mock.sectionCode === null);
  const [latestMock, previousMock] = fullMocks;
  if (!latestMock || !previousMock) {
    return null;
  }

  const bars = fullMocks
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(({ startedAt, score, band }) => ({
      label: formatDate(startedAt),
      value: score,
      valueLabel: formatPercent(score),
      tone: getBandTone(band),
    }));
  const values = bars.map(({ label, valueLabel }) => `${label} ${valueLabel}`).join(', ');
  const bestScore = Math.max(...fullMocks.map(mock => mock.score));
  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={t('mocks.chartTitle')}
        trailing={
          <ChangeBadge
            score={latestMock.score}
            previousScore={previousMock.score}
            period={t('report.sinceLastMock')}
          />
        }
      />
      <BarChart
        summary={t('mocks.chartSummary', { values })}
        bars={bars}
        maxValue={1}
        height={110}
      />
      <Divider />
      <StatRow
        stats={[
          { label: t('mocks.latest'), value: formatPercent(latestMock.score) },
          { label: t('mocks.best'), value: formatPercent(bestScore) },
          { label: t('mocks.taken'), value: String(fullMocks.length) },
        ]}
      />
    </Card>
  );
}
