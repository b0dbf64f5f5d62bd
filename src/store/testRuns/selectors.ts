import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';
import { isTestOpen } from './testRun';
import type { TestKind, TestRun } from './types';

export const selectOpenTestRuns = createSelector(
  [(state: RootState) => state.testRuns],
  (testRuns): TestRun[] => Object.values(testRuns).filter(isTestOpen),
);

/** The exam's diagnostic or mock that can be resumed on this phone. */
export function selectOpenTestRun(
  state: RootState,
  examId: string,
  kind: TestKind,
): TestRun | undefined {
  return selectOpenTestRuns(state).find(
    ({ session }) => session.examId === examId && session.kind === kind,
  );
}

export function selectPendingReportSessionId(state: RootState): string | undefined {
  return Object.values(state.testRuns).find(run => run.isReportPending)?.session.id;
}

export const selectOpenTestItemIds = createSelector(
  [selectOpenTestRuns],
  (runs): Set<string> => new Set(runs.flatMap(({ session }) => session.itemIds)),
);
