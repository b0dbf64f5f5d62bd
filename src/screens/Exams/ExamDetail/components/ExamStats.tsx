import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { StatRow } from '../../../../components/molecules/StatRow';
import { formatPercent } from '../../../../i18n/formatters';
import type { Exam } from '../../../../services/api/types';
import type { EnrolledExam } from '../../../../store/exams/selectors';

interface ExamStatsProps {
  exam: Exam;
  enrolledExam: EnrolledExam | undefined;
}

function countUnseenItems({ bank, progress }: EnrolledExam): number {
  return bank.filter(({ id }) => !(id in progress.seenItems)).length;
}

export function ExamStats({ exam, enrolledExam }: ExamStatsProps): ReactElement {
  const { t } = useTranslation('exams', { keyPrefix: 'detail' });
  const unseenCount = enrolledExam ? countUnseenItems(enrolledExam) : exam.publishedItemCount;

  function getThresholdLabel(): string {
    if (exam.benchmarkName !== null) {
      return t('benchmark');
    }
    return t(exam.thresholdBasis === 'official' ? 'passMark' : 'estimatedPassMark');
  }

  return (
    <Card>
      <StatRow
        stats={[
          { label: t('questionCount'), value: String(exam.publishedItemCount) },
          { label: t('unseenCount'), value: String(unseenCount) },
          { label: getThresholdLabel(), value: formatPercent(exam.passThreshold) },
        ]}
      />
    </Card>
  );
}
