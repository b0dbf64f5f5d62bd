import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyPlan, LocalDate } from '../../../../../engine/src/index.ts';
import type { Action } from '../../../../components/molecules/Action';
import { Callout } from '../../../../components/molecules/Callout';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import { selectIsPro } from '../../../../store/account/selectors';

interface PlanNoticeProps {
  plan: DailyPlan;
  targetDate: LocalDate | null;
  onEditDate: () => void;
}

/** Explains a target date that has passed or that the daily goal cannot meet. */
export function PlanNotice({ plan, targetDate, onEditDate }: PlanNoticeProps): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'plan' });
  const navigation = useRootNavigation();
  const isPro = useAppSelector(selectIsPro);

  if (targetDate !== null && plan.hasTargetDatePassed) {
    return (
      <Callout
        icon={CalendarCheck}
        title={t('datePassedTitle')}
        message={t('datePassedMessage', { date: formatDate(targetDate) })}
        action={{ label: t('setNewDate'), onPress: onEditDate }}
      />
    );
  }
  if (plan.canCoverUnseenInTime) {
    return null;
  }

  const { unseenCount, requiredDailyCount: requiredCount, goal } = plan;
  const upgradeAction = {
    label: t('liftCap'),
    onPress: () => navigation.navigate('Paywall', { reason: 'upgrade' }),
  } satisfies Action;
  return (
    <Callout
      icon={Gauge}
      title={t('paceTitle')}
      message={t(isPro ? 'proPace' : 'freePace', { unseenCount, requiredCount, goal })}
      action={isPro ? undefined : upgradeAction}
    />
  );
}
