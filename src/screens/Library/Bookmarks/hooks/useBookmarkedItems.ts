import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import type { Item } from '../../../../services/api/types';
import { selectBookmarkedItemIds } from '../../../../store/bookmarks/selectors';
import { cacheItems } from '../../../../store/itemCache/thunks';
import { selectIsOffline } from '../../../../store/sync/selectors';

export interface BookmarkedItems {
  /** The bookmarked items that are on the phone. */
  items: Item[];
  missingCount: number;
  /** The state of the download of the missing items. */
  downloadState: 'loading' | 'offline' | 'failed';
  retryDownload(): void;
}

export function useBookmarkedItems(): BookmarkedItems {
  const dispatch = useAppDispatch();
  const itemIds = useAppSelector(selectBookmarkedItemIds);
  const itemsById = useAppSelector(state => state.itemCache.itemsById);
  const isOffline = useAppSelector(selectIsOffline);
  const items = itemIds.flatMap(itemId => itemsById[itemId] ?? []);
  const missingCount = itemIds.length - items.length;
  const shouldDownload = missingCount > 0 && !isOffline;
  const {
    mutate: downloadItems,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: () => dispatch(cacheItems(itemIds)) });

  useEffect(() => {
    if (shouldDownload) {
      downloadItems();
    }
  }, [downloadItems, shouldDownload]);

  const onlineState = isIdle || isPending ? 'loading' : 'failed';
  return {
    items,
    missingCount,
    downloadState: isOffline ? 'offline' : onlineState,
    retryDownload: () => downloadItems(),
  };
}
