import Crown from 'lucide-react-native/icons/crown';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_ANSWER_LIMIT } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { IconTile } from '../../../../components/atoms/IconTile';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { useProStatusText } from '../../../../hooks/useProStatusText';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';

export function CurrentPlanCard({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const navigation = useRootNavigation();
  const proStatusText = useProStatusText();
  const expiresAt = useAppSelector(state => state.account.entitlement?.expiresAt);
  const freeStatusText = expiresAt
    ? t('ended', { date: formatDate(expiresAt, 'PP') })
    : t('freeDetail', { dailyLimit: FREE_DAILY_ANSWER_LIMIT });

  return (
    <HeroCard
      overline={t('currentPlan')}
      title={t(isPro ? 'pro' : 'free')}
      message={isPro ? proStatusText : freeStatusText}
      trailing={
        <IconTile icon={isPro ? Crown : Sprout} tone={isPro ? 'lime' : 'onNavy'} size="large" />
      }
    >
      {!isPro && (
        <Button
          label={t('seePlans')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </HeroCard>
  );
}
