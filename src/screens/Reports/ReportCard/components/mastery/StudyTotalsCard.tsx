import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyDay } from '../../../../../../engine/src/index.ts';
import { Card } from '../../../../../components/atoms/Card';
import { StatRow } from '../../../../../components/molecules/StatRow';
import { formatPercent } from '../../../../../i18n/formatters';

export function StudyTotalsCard({ days }: { days: StudyDay[] }): ReactElement | null {
  const { t } = useTranslation('reports', { keyPrefix: 'mastery' });
  const attemptCount = days.reduce((sum, day) => sum + day.attemptCount, 0);
  const correctCount = days.reduce((sum, day) => sum + day.correctCount, 0);
  if (attemptCount === 0) {
    return null;
  }
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('answers', { count: attemptCount }), value: String(attemptCount) },
          { label: t('accuracy'), value: formatPercent(correctCount / attemptCount) },
          { label: t('studyDays', { count: days.length }), value: String(days.length) },
        ]}
      />
    </Card>
  );
}
