import { updateClock } from '../clock/thunks';
import { selectActiveEnrolledExam } from '../exams/selectors';
import { planUpcomingItems } from '../itemCache/planUpcomingItems';
import { selectUnseenCachedIds } from '../itemCache/selectors';
import { selectDailyPlan, selectRemainingAllowance } from '../progress/selectors';
import { selectOpenTestItemIds } from '../testRuns/selectors';
import type { AppThunk, RootState } from '../types';
import { prefetchForRun, prefetchItems } from './prefetchThunks';
import { runResumed } from './slice';
import { type StartResult, startRun } from './startRun';

const FOCUS_RUN_LENGTH = 10;
/** The length of a run that starts after the daily goal was met. */
const EXTRA_RUN_LENGTH = 20;

function limitToAllowance(state: RootState, questionCount: number): number {
  return Math.min(questionCount, selectRemainingAllowance(state) ?? Infinity);
}

/** Whether the app was closed today in the middle of the active exam's daily run. */
function hasResumableRun(state: RootState): boolean {
  const { run } = state.practice;
  if (run?.kind !== 'adaptive' || run.ending || run.focusDomainId !== null) {
    return false;
  }
  // A test that started since then may contain the current question.
  if (run.step?.type === 'question' && selectOpenTestItemIds(state).has(run.step.item.id)) {
    return false;
  }
  const { exam } = selectActiveEnrolledExam(state);
  return run.examId === exam.id && run.localDate === state.clock.localDate;
}

/** Starts, or resumes, the rest of today's plan. */
export function startAdaptivePractice(): AppThunk<Promise<StartResult>> {
  return async (dispatch, getState, { runCacheRefill }) => {
    const { now } = dispatch(updateClock());
    const state = getState();
    if (selectRemainingAllowance(state) === 0) {
      return 'dailyLimit';
    }
    if (hasResumableRun(state)) {
      dispatch(runResumed(now));
      return 'started';
    }

    const plan = selectDailyPlan(state);
    const { exam } = selectActiveEnrolledExam(state);
    if (selectUnseenCachedIds(state, exam.id).length === 0) {
      await dispatch(prefetchForRun(runCacheRefill));
    }

    const plannedCount =
      plan.remainingReviewCount + plan.remainingNewCount + plan.remainingRepeatCount;
    const targetCount = limitToAllowance(state, plannedCount > 0 ? plannedCount : EXTRA_RUN_LENGTH);
    return dispatch(startRun({ kind: 'adaptive', focusDomainId: null, queue: [], targetCount }));
  };
}

/** Starts a short adaptive run in one domain of the active exam. */
export function startDomainPractice(domainId: string): AppThunk<Promise<StartResult>> {
  return async (dispatch, getState) => {
    dispatch(updateClock());
    const state = getState();
    const targetCount = limitToAllowance(state, FOCUS_RUN_LENGTH);
    if (targetCount === 0) {
      return 'dailyLimit';
    }

    const { cachedIds, missingIds } = planUpcomingItems(state, selectActiveEnrolledExam(state), {
      count: targetCount,
      domainId,
    });
    const prefetch = dispatch(prefetchItems(missingIds));
    if (cachedIds.length === 0) {
      await prefetch;
    }
    return dispatch(
      startRun({ kind: 'adaptive', focusDomainId: domainId, queue: [], targetCount }),
    );
  };
}
