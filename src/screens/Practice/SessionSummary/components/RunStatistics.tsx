import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timestamp } from '../../../../../engine/src/index.ts';
import { Card } from '../../../../components/atoms/Card';
import { StatRow } from '../../../../components/molecules/StatRow';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDuration } from '../../../../i18n/formatters';
import type { PracticeRun } from '../../../../store/practice/types';
import { selectStreak } from '../../../../store/progress/selectors';

interface RunStatisticsProps {
  run: PracticeRun;
  endedAt: Timestamp;
}

export function RunStatistics({ run, endedAt }: RunStatisticsProps): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'summary' });
  const streakDayCount = useAppSelector(selectStreak);
  const { answers, grades } = run;
  const durationMs = Math.max(0, endedAt - run.startedAt);
  const answeringMs = answers.reduce((sum, { outcome }) => sum + outcome.msTaken, 0);
  const averageDuration =
    answers.length > 0
      ? { label: t('perQuestion'), value: formatDuration(answeringMs / answers.length) }
      : { label: t('perCard'), value: formatDuration(durationMs / grades.length) };

  return (
    <Card>
      <StatRow
        stats={[
          { label: t('time'), value: formatDuration(durationMs) },
          averageDuration,
          { label: t('streak'), value: t('streakDays', { count: streakDayCount }) },
        ]}
      />
    </Card>
  );
}
