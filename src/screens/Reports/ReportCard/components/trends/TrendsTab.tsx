import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../../../components/organisms/StateView';
import { TabScrollView } from '../../../../../components/templates/TabScrollView';
import { usePullToRefetch } from '../../../../../hooks/usePullToRefetch';
import { useTrends } from '../../../../../hooks/useReports';
import { useStartPracticeAction } from '../../../../../hooks/useStartPracticeAction';
import { useAppSelector } from '../../../../../hooks/useStore';
import type { Trends } from '../../../../../services/api/reportsApi';
import { selectActiveExam } from '../../../../../store/exams/selectors';
import { QueryFallback } from '../../../../common/QueryFallback';
import { ReportSkeleton } from '../../../components/ReportSkeleton';
import { usePaywallOnRefusal } from '../../hooks/usePaywallOnRefusal';
import { ActivityCard } from './ActivityCard';
import { ConfidenceCard } from './ConfidenceCard';
import { DecayCard } from './DecayCard';
import { ScoreTrendCard } from './ScoreTrendCard';

function TrendCards({ scores, confidence, activity }: Trends): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'trends' });
  const practiceAction = useStartPracticeAction();
  if (activity.length === 0) {
    return (
      <StateView
        illustration="chart"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={practiceAction}
      />
    );
  }
  return (
    <>
      <ScoreTrendCard scores={scores} />
      <DecayCard />
      <ConfidenceCard counts={confidence} />
      <ActivityCard activity={activity} />
    </>
  );
}

export function TrendsTab(): ReactElement {
  const exam = useAppSelector(selectActiveExam);
  const query = useTrends(exam.id);
  const refreshProps = usePullToRefetch(query.refetch);
  usePaywallOnRefusal(query);
  return (
    <TabScrollView {...refreshProps}>
      {query.data ? (
        <TrendCards {...query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<ReportSkeleton />} />
      )}
    </TabScrollView>
  );
}
