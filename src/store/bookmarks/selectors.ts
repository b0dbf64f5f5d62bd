import { createSelector } from '@reduxjs/toolkit';

import type { Bookmark } from '../../services/api/types';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveEnrolledExam, selectActiveExam } from '../exams/selectors';
import type { RootState } from '../types';

const selectActiveBookmarks = createSelector(
  [(state: RootState) => state.bookmarks, selectActiveExam],
  listExamRecords<Bookmark>,
);

/** The active exam's bookmarked items, newest first, without those that were retired. */
export const selectBookmarkedItemIds = createSelector(
  [selectActiveBookmarks, (state: RootState) => selectActiveEnrolledExam(state).bank],
  (bookmarks, bank): string[] => {
    const publishedIds = new Set(bank.map(({ id }) => id));
    return bookmarks.map(({ itemId }) => itemId).filter(itemId => publishedIds.has(itemId));
  },
);
