import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../../components/atoms/Badge';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Stack } from '../../../../components/atoms/Stack';
import { Callout } from '../../../../components/molecules/Callout';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useAppSelector } from '../../../../hooks/useStore';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { selectIsPro } from '../../../../store/account/selectors';
import { selectCachedBank } from '../../../../store/itemCache/selectors';
import { useTheme } from '../../../../theme';
import { formatByteCount } from '../formatByteCount';
import { useExamDownload } from '../hooks/useExamDownload';
import { RowIcon } from './RowIcon';

export function DownloadRow({ examId }: { examId: string }): ReactElement | null {
  const { t } = useTranslation(['exams', 'common']);
  const { spacing } = useTheme();
  const isPro = useAppSelector(selectIsPro);
  const itemIndex = useAppSelector(state => state.itemIndexes[examId]);
  const cachedCount = useAppSelector(state => selectCachedBank(state, examId).length);
  const { startDownload, isDownloading, error } = useExamDownload(examId);
  if (!itemIndex) {
    return null;
  }

  const count = itemIndex.items.length;
  const size = formatByteCount(itemIndex.downloadBytes);

  if (cachedCount === count) {
    return (
      <ListRow
        leading={<RowIcon icon={CircleCheck} tone="success" />}
        title={t('download.complete')}
        subtitle={t('download.size', { count, size })}
      />
    );
  }
  if (!isDownloading && !error) {
    return (
      <ListRow
        leading={<RowIcon icon={Download} />}
        title={t('download.title')}
        subtitle={t('download.size', { count, size })}
        trailing={!isPro && <Badge icon={Lock} label={t('common:pro')} />}
        hasChevron={isPro}
        onPress={startDownload}
      />
    );
  }
  return (
    <View style={{ paddingBottom: spacing.lg }}>
      <ListRow
        leading={<RowIcon icon={Download} />}
        title={t(error ? 'download.failed' : 'download.downloading')}
        subtitle={t('download.progress', { cachedCount, count, size })}
      />
      <Stack>
        <ProgressBar label={t('download.progressLabel')} value={cachedCount / count} />
        {error && (
          <Callout
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: t('download.resume'), onPress: startDownload }}
          />
        )}
      </Stack>
    </View>
  );
}
