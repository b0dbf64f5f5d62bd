import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { IconTile, type IconTileProps } from '../../../../components/atoms/IconTile';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import type { FailureReason, PendingExchange } from '../hooks/useChat';

const FAILURE_TILES: Record<FailureReason, IconTileProps> = {
  unavailable: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: CloudOff, tone: 'warning' },
  limitReached: { icon: Hourglass, tone: 'neutral' },
  testInProgress: { icon: Timer, tone: 'warning' },
};

export function FailureCard({ exchange }: { exchange: PendingExchange }): ReactElement {
  const { t } = useTranslation(['tutor', 'common']);
  const { failureReason, retryMessage, editMessage } = exchange;
  const canRetry = failureReason === 'unavailable' || failureReason === 'testInProgress';
  return (
    <Card>
      <Row gap="md">
        <IconTile {...FAILURE_TILES[failureReason]} />
        <Stack accessible role="alert" aria-live="polite" gap="none" isFlexible>
          <Text variant="bodyStrong">{t(`failure.${failureReason}.title`)}</Text>
          <Text variant="caption">{t(`failure.${failureReason}.message`)}</Text>
        </Stack>
      </Row>
      <Row align="stretch">
        <Button
          label={t('common:edit')}
          variant="outline"
          isCompact
          isFlexible
          onPress={editMessage}
        />
        {canRetry && (
          <Button
            label={t('common:retry')}
            icon={RotateCw}
            variant="navy"
            isCompact
            isFlexible
            onPress={retryMessage}
          />
        )}
      </Row>
    </Card>
  );
}
