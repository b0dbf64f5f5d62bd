import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectPendingAnswerCount,
  selectPendingEntries,
  selectRejectedEntries,
} from '../../store/outbox/selectors';
import { selectIsServerReachable } from '../../store/sync/selectors';

function StatusLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row>
      <Icon icon={icon} size={16} tone="onNavyMuted" />
      <Text variant="caption" tone="onNavyMuted" style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

function UploadStatus(): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'syncStatus' });
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const answerCount = useAppSelector(selectPendingAnswerCount);
  const entryCount = useAppSelector(state => selectPendingEntries(state).length);
  const hasRejectedEntry = useAppSelector(state => selectRejectedEntries(state).length > 0);
  const status =
    answerCount > 0
      ? t('answersWaiting', { count: answerCount })
      : t('changesWaiting', { count: entryCount });

  if (!isServerReachable) {
    const text = entryCount > 0 ? t('offlineWaiting', { status }) : t('offline');
    return <StatusLine icon={CloudOff} text={text} />;
  }
  if (entryCount > 0) {
    return <StatusLine icon={CloudUpload} text={status} />;
  }
  return hasRejectedEntry ? null : <StatusLine icon={CloudCheck} text={t('synced')} />;
}

export function SyncStatus(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'syncStatus' });
  const rejectedCount = useAppSelector(state => selectRejectedEntries(state).length);
  return (
    <Stack gap="xs">
      <UploadStatus />
      {rejectedCount > 0 && (
        <StatusLine icon={TriangleAlert} text={t('rejected', { count: rejectedCount })} />
      )}
    </Stack>
  );
}
