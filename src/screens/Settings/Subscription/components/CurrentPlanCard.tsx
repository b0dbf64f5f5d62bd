import Crown from 'lucide-react-native/icons/crown';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_ANSWER_LIMIT } from '../../../../../engine/src/index.ts';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppSelector } from '../../../../hooks/useStore';
import { formatDate } from '../../../../i18n/formatters';
import { useProStatusText } from '../../../Paywall/hooks/useProStatusText';

export function CurrentPlanCard({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'subscription' });
  const navigation = useRootNavigation();
  const proStatusText = useProStatusText();
  const expiresAt = useAppSelector(state => state.account.entitlement?.expiresAt);
  const freeStatusText = expiresAt
    ? t('ended', { date: formatDate(expiresAt, 'PP') })
    : t('freeDetail', { dailyLimit: FREE_DAILY_ANSWER_LIMIT });

  return (
    <Card variant="navy">
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="overline" tone="onNavyAccent">
            {t('currentPlan')}
          </Text>
          <Text role="heading" variant="display" tone="onNavy">
            {t(isPro ? 'pro' : 'free')}
          </Text>
        </Stack>
        <IconTile icon={isPro ? Crown : Sprout} tone={isPro ? 'lime' : 'onNavy'} size="large" />
      </Row>
      <Text tone="onNavyMuted">{isPro ? proStatusText : freeStatusText}</Text>
      {!isPro && (
        <Button
          label={t('seePlans')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </Card>
  );
}
