import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/atoms/Card';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';
import { StateView } from '../../../../components/organisms/StateView';
import { useStartPracticeAction } from '../../../../hooks/useStartPracticeAction';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import { selectActiveEnrolledExam } from '../../../../store/exams/selectors';
import { selectUnseenCachedIds } from '../../../../store/itemCache/selectors';
import { selectIsServerReachable } from '../../../../store/sync/selectors';
import { selectUpcomingReviewDays, type UpcomingReviewDay } from '../selectors';
import { UpcomingReviewsChart } from './UpcomingReviewsChart';

export function EmptyQueue(): ReactElement {
  const { t } = useTranslation('review');
  const { exam, progress } = useAppSelector(selectActiveEnrolledExam);
  const upcomingDays = useAppSelector(selectUpcomingReviewDays);
  const unseenCachedCount = useAppSelector(state => selectUnseenCachedIds(state, exam.id).length);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const practiceAction = useStartPracticeAction(t('empty.action'));
  const nextReviewDay = upcomingDays.find(({ dueCount }) => dueCount > 0);

  function formatDay(day: UpcomingReviewDay): string {
    const [today, tomorrow] = upcomingDays;
    if (day === today) {
      return t('empty.laterToday');
    }
    if (day === tomorrow) {
      return t('empty.tomorrow');
    }
    return t('empty.onWeekday', { weekday: formatDate(day.endsAt, 'EEEE') });
  }

  function getScheduleText(): string {
    if (nextReviewDay) {
      return t('empty.next', { count: nextReviewDay.dueCount, when: formatDay(nextReviewDay) });
    }
    return t(Object.keys(progress.cards).length > 0 ? 'empty.nothingThisWeek' : 'empty.noCards');
  }

  const sentences = [getScheduleText()];
  if (!isServerReachable && unseenCachedCount > 0) {
    sentences.push(t('empty.readyOffline', { count: unseenCachedCount }));
  }

  return (
    <>
      <StateView
        illustration="caughtUp"
        title={t('empty.title')}
        message={sentences.join(' ')}
        action={practiceAction}
      />
      {nextReviewDay && (
        <Card>
          <SectionHeader title={t('week.title')} />
          <UpcomingReviewsChart />
        </Card>
      )}
    </>
  );
}
