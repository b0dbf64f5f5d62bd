import { createSelector } from '@reduxjs/toolkit';

import type { ItemSummary } from '../../../engine/src/index.ts';
import { selectActiveExam } from '../exams/selectors';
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

/** The exam's items that practice may show. It must not reveal the key of a running test. */
export const selectPracticeBank = createSelector(
  [(state: RootState, examId: string) => state.itemIndexes[examId]?.items, selectOpenTestItemIds],
  (bank, testItemIds): ItemSummary[] => bank?.filter(({ id }) => !testItemIds.has(id)) ?? [],
);

/** The part of `selectPracticeBank` that is on the phone. */
export const selectPracticeCandidates = createSelector(
  [selectPracticeBank, (state: RootState) => state.itemCache.itemsById],
  (bank, itemsById): ItemSummary[] => bank.filter(({ id }) => id in itemsById),
);

export const selectUnseenCachedIds = createSelector(
  [
    selectPracticeCandidates,
    (state: RootState, examId: string) => state.progress.byExamId[examId]?.seenItems,
  ],
  (candidates, seenItems): string[] =>
    candidates.map(({ id }) => id).filter(id => !seenItems?.[id]),
);

export function selectActivePracticeBank(state: RootState): ItemSummary[] {
  return selectPracticeBank(state, selectActiveExam(state).id);
}
