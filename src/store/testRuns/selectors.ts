import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';
import { isTestOpen } from './testRun';
import type { TestRun } from './types';

export const selectOpenTestRuns = createSelector(
  [(state: RootState) => state.testRuns],
  (testRuns): TestRun[] => Object.values(testRuns).filter(isTestOpen),
);

/** The exam's diagnostic or mock that can be resumed on this phone. */
export function selectOpenTestRun(
  state: RootState,
  examId: string,
  kind: 'diagnostic' | 'mock',
): TestRun | undefined {
  return selectOpenTestRuns(state).find(
    ({ session }) => session.examId === examId && session.kind === kind,
  );
}

export const selectOpenTestItemIds = createSelector(
  [selectOpenTestRuns],
  (runs): Set<string> => new Set(runs.flatMap(({ session }) => session.itemIds)),
);
