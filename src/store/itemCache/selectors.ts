import { createSelector } from '@reduxjs/toolkit';

import type { ItemSummary } from '../../../engine/src/index.ts';
import { selectOpenTestItemIds } from '../testRuns/selectors';
import type { RootState } from '../types';

/** The exam's published items that are on the phone. */
export const selectCachedBank = createSelector(
  [
    (state: RootState, examId: string) => state.itemIndexes[examId]?.items,
    (state: RootState) => state.itemCache.itemsById,
  ],
  (bank, itemsById): ItemSummary[] => bank?.filter(({ id }) => id in itemsById) ?? [],
);

/** The cached items that practice may show. It must not reveal the key of a running test. */
export const selectPracticeCandidates = createSelector(
  [selectCachedBank, selectOpenTestItemIds],
  (cachedBank, testItemIds): ItemSummary[] => cachedBank.filter(({ id }) => !testItemIds.has(id)),
);

export const selectUnseenCachedIds = createSelector(
  [
    selectCachedBank,
    (state: RootState, examId: string) => state.progress.byExamId[examId]?.seenItems,
  ],
  (cachedBank, seenItems): string[] =>
    cachedBank.map(({ id }) => id).filter(id => !seenItems?.[id]),
);
