import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewQueueEntry } from '../../../../../engine/src/index.ts';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Callout } from '../../../../components/molecules/Callout';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatMinutes } from '../../../../i18n/formatters';
import { selectActiveExam } from '../../../../store/exams/selectors';
import { selectRemainingAllowance } from '../../../../store/progress/selectors';
import { selectUpcomingReviewDays } from '../selectors';
import { UpcomingReviewsChart } from './UpcomingReviewsChart';

const MINUTES_PER_FLASHCARD = 0.25;

export function DueSummaryCard({ queue }: { queue: ReviewQueueEntry[] }): ReactElement {
  const { t } = useTranslation('review');
  const exam = useAppSelector(selectActiveExam);
  const remainingAllowance = useAppSelector(selectRemainingAllowance);
  const [today] = useAppSelector(selectUpcomingReviewDays);
  const laterTodayCount = today ? today.dueCount - queue.length : 0;
  const questionCount = queue.filter(({ source }) => source === 'item').length;
  const flashcardCount = queue.length - questionCount;
  const minutesPerQuestion = exam.mockMinutes / exam.mockItemCount;
  const minutes = questionCount * minutesPerQuestion + flashcardCount * MINUTES_PER_FLASHCARD;

  const contents: string[] = [];
  if (questionCount > 0) {
    contents.push(t('questions', { count: questionCount }));
  }
  if (flashcardCount > 0) {
    contents.push(t('flashcards', { count: flashcardCount }));
  }

  return (
    <Card>
      <Row accessible gap="md">
        <Text variant="figure">{queue.length}</Text>
        <Stack gap="none" isFlexible>
          <Text variant="heading">{t('dueNow')}</Text>
          <Text variant="caption">
            {t('dueDetails', {
              contents: contents.join(', '),
              time: formatMinutes(Math.ceil(minutes)),
            })}
          </Text>
        </Stack>
      </Row>
      <UpcomingReviewsChart />
      {laterTodayCount > 0 && (
        <Text variant="caption">{t('laterToday', { count: laterTodayCount })}</Text>
      )}
      {remainingAllowance !== null && questionCount > remainingAllowance && (
        <Callout message={t('allowance', { count: remainingAllowance })} />
      )}
    </Card>
  );
}
