import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { useAddPasskey } from '../../hooks/usePasskeys';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { passkeyOfferDismissed } from '../../store/settings/slice';
import { selectIsOffline } from '../../store/sync/selectors';
import { useTheme } from '../../theme';

/** Appears after a sign-in by e-mail, until the learner adds a passkey or declines. */
export function PasskeyOfferCard(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const { spacing } = useTheme();
  const dispatch = useAppDispatch();
  const { passkeyClient } = useServices();
  const isDismissed = useAppSelector(state => state.settings.isPasskeyOfferDismissed);
  const isOffline = useAppSelector(selectIsOffline);
  const addPasskey = useAddPasskey();

  if (isDismissed || isOffline || !passkeyClient.isSupported()) {
    return null;
  }
  return (
    <Card style={{ gap: 0, paddingTop: spacing.xs }}>
      <ListRow
        icon={FingerprintPattern}
        iconTone="info"
        title={t('emptyTitle')}
        subtitle={t('emptyMessage')}
      />
      <Row>
        <Button
          label={t('notNow')}
          variant="outline"
          isCompact
          isFlexible
          onPress={() => dispatch(passkeyOfferDismissed())}
        />
        <Button {...addPasskey} variant="navy" isCompact isFlexible />
      </Row>
    </Card>
  );
}
