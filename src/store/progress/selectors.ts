import { createSelector } from '@reduxjs/toolkit';

import {
  computeDailyPlan,
  computeReadiness,
  computeStreak,
  type DailyPlan,
  FREE_DAILY_ANSWER_LIMIT,
  listReviewQueue,
  previewRefit,
  type Readiness,
  type ReviewQueueInput,
} from '../../../engine/src/index.ts';
import { selectIsPro } from '../account/selectors';
import { selectLocalDate, selectNow } from '../clock/selectors';
import { selectActiveEnrolledExam } from '../exams/selectors';
import { selectActiveFlashcards } from '../flashcards/selectors';
import { selectActivePracticeBank } from '../itemCache/selectors';
import type { RootState } from '../types';

/** Today's answers that count toward the free cap, across all exams. */
export function selectTodayAnswerCount({ clock, progress }: RootState): number {
  let answerCount = 0;
  for (const { days } of Object.values(progress.byExamId)) {
    answerCount += days[clock.localDate]?.practiceCount ?? 0;
  }
  return answerCount;
}

/** Free answers left today, or null for Pro. */
export function selectRemainingAllowance(state: RootState): number | null {
  if (selectIsPro(state)) {
    return null;
  }
  return Math.max(0, FREE_DAILY_ANSWER_LIMIT - selectTodayAnswerCount(state));
}

/** Consecutive days of study, across all exams. */
export const selectStreak = createSelector(
  [(state: RootState) => state.progress.byExamId, selectLocalDate],
  (progressByExamId, localDate): number => {
    const activeDates = Object.values(progressByExamId).flatMap(({ days }) => Object.keys(days));
    return computeStreak(activeDates, localDate);
  },
);

// The selectors below describe the active exam.

export const selectReadiness = createSelector(
  [selectActiveEnrolledExam, selectNow],
  ({ exam, bank, progress }, now): Readiness =>
    computeReadiness({ blueprint: exam, bank, progress, now }),
);

/** Includes today's refit, so that the due cards do not change with the day's first answer. */
export const selectRefittedProgress = createSelector(
  [(state: RootState) => selectActiveEnrolledExam(state).progress, selectLocalDate],
  previewRefit,
);

export const selectReviewQueueInput = createSelector(
  [
    selectActiveEnrolledExam,
    selectRefittedProgress,
    selectActiveFlashcards,
    selectNow,
    selectLocalDate,
  ],
  ({ enrollment, bank }, progress, flashcards, now, localDate): ReviewQueueInput => ({
    bank,
    progress,
    flashcards: flashcards.map(({ id, domainId, createdAt }) => ({
      id,
      domainId,
      createdAt: Date.parse(createdAt),
    })),
    now,
    localDate,
    targetDate: enrollment.targetDate,
  }),
);

export const selectReviewQueue = createSelector([selectReviewQueueInput], listReviewQueue);

export const selectDailyPlan = createSelector(
  [
    selectActiveEnrolledExam,
    selectRefittedProgress,
    selectActivePracticeBank,
    selectNow,
    selectLocalDate,
    selectRemainingAllowance,
  ],
  ({ enrollment: { targetDate } }, progress, bank, now, localDate, remainingAllowance): DailyPlan =>
    computeDailyPlan({ bank, progress, now, localDate, targetDate, remainingAllowance }),
);
