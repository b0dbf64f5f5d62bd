import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countUpcomingReviews,
  FREE_DAILY_ANSWER_LIMIT,
  MS_PER_DAY,
} from '../../../../../engine/src/index.ts';
import { ListGroup } from '../../../../components/molecules/ListGroup';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useStartPractice } from '../../../../hooks/useStartPractice';
import { useAppSelector } from '../../../../hooks/useStore';
import { startAdaptivePractice } from '../../../../store/practice/adaptiveThunks';
import type { EndReason } from '../../../../store/practice/types';
import {
  selectRemainingAllowance,
  selectReviewQueueInput,
} from '../../../../store/progress/selectors';
import { selectIsServerReachable } from '../../../../store/sync/selectors';

const UPCOMING_PERIOD_MS = 7 * MS_PER_DAY;

export function NextActions({ endReason }: { endReason: EndReason }): ReactElement {
  const { t } = useTranslation('practice', { keyPrefix: 'summary.next' });
  const navigation = useRootNavigation();
  const { startPractice, isStarting } = useStartPractice({ shouldReplaceScreen: true });
  const allowance = useAppSelector(selectRemainingAllowance);
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const queueInput = useAppSelector(selectReviewQueueInput);
  const [dueCount = 0, upcomingCount = 0] = countUpcomingReviews({
    ...queueInput,
    dayEnds: [queueInput.now, queueInput.now + UPCOMING_PERIOD_MS],
  });
  const isConnectionRequired = endReason === 'cacheEmpty' && !isServerReachable;
  const canPractice = allowance !== 0 && endReason !== 'nothingLeft' && !isConnectionRequired;

  return (
    <ListGroup title={t('title')}>
      {allowance === 0 && (
        <ListRow
          icon={InfinityIcon}
          iconTone="tutor"
          title={t('dailyLimit')}
          subtitle={t('dailyLimitHint', { limit: FREE_DAILY_ANSWER_LIMIT })}
          onPress={() => navigation.navigate('Paywall', { reason: 'dailyLimit' })}
        />
      )}
      {isConnectionRequired && (
        <ListRow
          icon={CloudOff}
          iconTone="warning"
          title={t('cacheEmpty')}
          subtitle={t('cacheEmptyHint')}
        />
      )}
      {canPractice && (
        <ListRow
          icon={Play}
          iconTone="success"
          title={t('practice')}
          subtitle={
            allowance === null ? t('practiceHint') : t('allowanceHint', { count: allowance })
          }
          isDisabled={isStarting}
          onPress={() => startPractice(startAdaptivePractice())}
        />
      )}
      <ListRow
        icon={CalendarClock}
        iconTone="info"
        title={
          dueCount > 0
            ? t('dueNow', { count: dueCount })
            : t('dueThisWeek', { count: upcomingCount })
        }
        subtitle={t('reviewHint')}
        onPress={() => navigation.popTo('ReviewQueue')}
      />
    </ListGroup>
  );
}
