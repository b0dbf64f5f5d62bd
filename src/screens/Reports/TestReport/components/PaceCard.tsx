import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Text } from '../../../../components/atoms/Text';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StatRow } from '../../../../components/molecules/StatRow';
import { formatDuration } from '../../../../i18n/formatters';
import type { TestReport } from '../hooks/useTestReport';

/** Renders nothing for a test without a time limit. */
export function PaceCard({ session, result }: TestReport): ReactElement | null {
  const { t } = useTranslation('reports', { keyPrefix: 'report.pace' });
  const { startedAt, endsAt, submittedAt } = session;
  if (endsAt === null || submittedAt === null) {
    return null;
  }

  const limitMs = Date.parse(endsAt) - Date.parse(startedAt);
  const usedMs = Date.parse(submittedAt) - Date.parse(startedAt);
  const answeredCount = result.itemCount - result.unansweredCount;
  const timeUsed = t('timeUsed', { used: formatDuration(usedMs), limit: formatDuration(limitMs) });
  const stats = [
    {
      label: t('perAnswer'),
      value: answeredCount > 0 ? formatDuration(usedMs / answeredCount) : '–',
    },
    { label: t('allowed'), value: formatDuration(limitMs / result.itemCount) },
  ];
  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={t('title')}
        trailing={<Text variant="caption">{timeUsed}</Text>}
      />
      <ProgressBar label={timeUsed} value={usedMs / limitMs} tone="neutral" />
      <StatRow stats={stats} />
    </Card>
  );
}
