import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../../components/molecules/Callout';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOffline } from '../../../store/sync/selectors';

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation('tutor', { keyPrefix: 'chat' });
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon={CloudOff}
      title={t('offlineTitle')}
      message={t('offlineMessage')}
    />
  );
}
