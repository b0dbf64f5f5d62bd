import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../../../components/molecules/ListSkeleton';
import { ErrorState } from '../../../../components/organisms/ErrorState';
import { OfflineState } from '../../../../components/organisms/OfflineState';
import type { BookmarkedItems } from '../hooks/useBookmarkedItems';

const MAX_SKELETON_ROW_COUNT = 6;

/** The download state of the bookmarked items that are not cached. */
export function DownloadStatus({
  missingCount,
  downloadState,
  retryDownload,
}: Omit<BookmarkedItems, 'items'>): ReactElement {
  const { t } = useTranslation('library');
  const message = t('bookmarks.missing', { count: missingCount });
  switch (downloadState) {
    case 'loading':
      return (
        <ListSkeleton rowCount={Math.min(missingCount, MAX_SKELETON_ROW_COUNT)} hasIcons={false} />
      );
    case 'offline':
      return <OfflineState message={message} />;
    case 'failed':
      return <ErrorState message={message} onRetry={retryDownload} />;
  }
}
