import { createSelector } from '@reduxjs/toolkit';

import { computeWeeklyChange, type TrendScores } from '../../../../engine/src/index.ts';
import type { Session } from '../../../services/api/types';
import { selectLocalDate } from '../../../store/clock/selectors';
import { selectActiveEnrolledExam, selectActiveExam } from '../../../store/exams/selectors';
import type { RootState } from '../../../store/types';
import { getLocalDate } from '../../../utils/localDate';

export const selectWeeklyChange = createSelector(
  [selectActiveEnrolledExam, selectLocalDate],
  ({ exam, bank, progress }, localDate): TrendScores | null =>
    computeWeeklyChange({ blueprint: exam, bank, progress, localDate }),
);

/** The active exam's mock that was submitted today on this phone. */
export function selectMockSubmittedToday(state: RootState): Session | undefined {
  const activeExamId = selectActiveExam(state).id;
  return Object.values(state.testRuns)
    .map(run => run.session)
    .filter(({ examId, kind }) => examId === activeExamId && kind === 'mock')
    .find(
      ({ submittedAt }) =>
        submittedAt !== null && getLocalDate(Date.parse(submittedAt)) === selectLocalDate(state),
    );
}
