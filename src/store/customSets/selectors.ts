import { createSelector } from '@reduxjs/toolkit';

import { MAX_CUSTOM_SET_COUNT, MAX_FREE_CUSTOM_SET_COUNT } from '../../../engine/src/index.ts';
import type { CustomSet } from '../../services/api/types';
import { selectIsPro } from '../account/selectors';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveEnrolledExam, selectActiveExam } from '../exams/selectors';
import { selectActivePracticeBank } from '../itemCache/selectors';
import type { RootState } from '../types';

export const selectActiveCustomSets = createSelector(
  [(state: RootState) => state.customSets, selectActiveExam],
  listExamRecords<CustomSet>,
);

/** What `matchCustomSetItems` draws from. */
export const selectCustomSetPool = createSelector(
  [selectActiveEnrolledExam, selectActivePracticeBank, (state: RootState) => state.bookmarks],
  ({ progress }, bank, bookmarks) => ({
    bank,
    seenItems: progress.seenItems,
    bookmarkedItemIds: Object.keys(bookmarks),
  }),
);

export function selectMaxCustomSetCount(state: RootState): number {
  return selectIsPro(state) ? MAX_CUSTOM_SET_COUNT : MAX_FREE_CUSTOM_SET_COUNT;
}
