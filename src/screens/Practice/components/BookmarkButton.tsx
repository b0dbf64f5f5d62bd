import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/atoms/IconButton';
import { useHaptics } from '../../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { Item } from '../../../services/api/types';
import { toggleBookmark } from '../../../store/bookmarks/thunks';

export const BookmarkButton = memo(function BookmarkButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();
  const isBookmarked = useAppSelector(state => item.id in state.bookmarks);

  function handlePress(): void {
    triggerHaptic('selection');
    dispatch(toggleBookmark(item.id, item.examId));
  }

  return (
    <IconButton
      icon={Bookmark}
      label={t(isBookmarked ? 'actions.removeBookmark' : 'actions.bookmark')}
      tone={isBookmarked ? 'link' : 'heading'}
      isFilled={isBookmarked}
      onPress={handlePress}
    />
  );
});
