import { getNextUpdateTime } from '../../utils/getNextUpdateTime';
import { mutationEnqueued } from '../outbox/slice';
import type { AppThunk } from '../types';
import { bookmarkAdded, bookmarkRemoved } from './slice';

export function toggleBookmark(itemId: string, examId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const previousVersion = getState().bookmarks[itemId];
    const isBookmarked = previousVersion === undefined;
    const updatedAt = getNextUpdateTime(clock.now(), previousVersion);
    dispatch(isBookmarked ? bookmarkAdded({ itemId, examId, updatedAt }) : bookmarkRemoved(itemId));
    dispatch(
      mutationEnqueued({ kind: 'saveBookmark', itemId, update: { isBookmarked, updatedAt } }),
    );
  };
}
