import { createSelector } from '@reduxjs/toolkit';

import { isAnswerCleared } from '../../../engine/src/index.ts';
import type { RootState } from '../types';
import type { OutboxEntry, RejectedEntry } from './types';

export const selectPendingEntries = createSelector(
  [(state: RootState) => state.outbox.pendingEntries],
  (pendingEntries): OutboxEntry[] => Object.values(pendingEntries),
);

export const selectRejectedEntries = createSelector(
  [(state: RootState) => state.outbox.rejectedEntries],
  (rejectedEntries): RejectedEntry[] => Object.values(rejectedEntries),
);

export function selectIsOutboxEmpty(state: RootState): boolean {
  return selectPendingEntries(state).length === 0;
}

/** Answers and flashcard grades that exist only on this phone. */
export const selectPendingAnswerCount = createSelector(
  [selectPendingEntries],
  (entries): number => {
    // A paused test enqueues the same answers again when it is submitted.
    const answerIds = new Set<string>();
    for (const { mutation } of entries) {
      if (mutation.kind === 'attempt') {
        answerIds.add(mutation.attempt.id);
      }
      if (mutation.kind === 'flashcardGrade') {
        answerIds.add(mutation.grade.id);
      }
      if (mutation.kind === 'undoFlashcardGrade') {
        answerIds.delete(mutation.gradeId);
      }
      if (mutation.kind === 'updateSession') {
        for (const answer of mutation.update.answers ?? []) {
          if (isAnswerCleared(answer)) {
            answerIds.delete(answer.id);
          } else {
            answerIds.add(answer.id);
          }
        }
      }
    }
    return answerIds.size;
  },
);
