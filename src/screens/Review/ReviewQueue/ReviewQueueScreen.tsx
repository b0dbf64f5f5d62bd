import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Deferred } from '../../../components/atoms/Deferred';
import { Screen } from '../../../components/templates/Screen';
import { usePullToSync } from '../../../hooks/usePullToSync';
import { useStartPractice } from '../../../hooks/useStartPractice';
import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { startReview } from '../../../store/practice/queueThunks';
import { selectReviewQueue } from '../../../store/progress/selectors';
import { SyncBanner } from '../../common/SyncBanner';
import { DueList } from './components/DueList';
import { DueSummaryCard } from './components/DueSummaryCard';
import { EmptyQueue } from './components/EmptyQueue';
import { ForgettingCurveCard } from './components/ForgettingCurveCard';

export function ReviewQueueScreen({ navigation }: RouteProps<'ReviewQueue'>): ReactElement {
  const { t } = useTranslation('review');
  const refreshProps = usePullToSync();
  const queue = useAppSelector(selectReviewQueue);
  const { startPractice, isStarting } = useStartPractice();
  const hasDueCards = queue.length > 0;

  return (
    <Screen
      {...refreshProps}
      title={t('title')}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      footer={
        hasDueCards && (
          <Button
            label={t('start')}
            isLoading={isStarting}
            onPress={() => startPractice(startReview())}
          />
        )
      }
    >
      {hasDueCards ? <DueSummaryCard queue={queue} /> : <EmptyQueue />}
      <Deferred>
        <ForgettingCurveCard />
        {hasDueCards && <DueList queue={queue} />}
      </Deferred>
    </Screen>
  );
}
