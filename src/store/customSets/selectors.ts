import { createSelector } from '@reduxjs/toolkit';

import { MAX_CUSTOM_SET_COUNT, MAX_FREE_CUSTOM_SET_COUNT } from '../../../engine/src/index.ts';
import type { CustomSet } from '../../services/api/types';
import { selectIsPro } from '../account/selectors';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveEnrolledExam, selectActiveExam } from '../exams/selectors';
import { selectOpenTestItemIds } from '../testRuns/selectors';
import type { RootState } from '../types';

export const selectActiveCustomSets = createSelector(
  [(state: RootState) => state.customSets, selectActiveExam],
  listExamRecords<CustomSet>,
);

/** What `matchCustomSetItems` draws from. Items of a running test are left out, to hide their keys. */
export const selectCustomSetPool = createSelector(
  [selectActiveEnrolledExam, selectOpenTestItemIds, (state: RootState) => state.bookmarks],
  ({ bank, progress }, testItemIds, bookmarks) => ({
    bank: bank.filter(({ id }) => !testItemIds.has(id)),
    seenItems: progress.seenItems,
    bookmarkedItemIds: Object.keys(bookmarks),
  }),
);

export function selectMaxCustomSetCount(state: RootState): number {
  return selectIsPro(state) ? MAX_CUSTOM_SET_COUNT : MAX_FREE_CUSTOM_SET_COUNT;
}
