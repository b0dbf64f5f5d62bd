import { useEffect } from 'react';

import { selectOpenTestRuns } from '../store/testRuns/selectors';
import { enforceMockDeadlines } from '../store/testRuns/submissionThunks';
import { useAppDispatch, useAppSelector } from './useStore';

const DEADLINE_CHECK_INTERVAL_MS = 1_000;

/** Submits a mock when its time runs out, whichever screen is open. */
export function useMockDeadlines(): void {
  const dispatch = useAppDispatch();
  const hasOpenMock = useAppSelector(state =>
    selectOpenTestRuns(state).some(({ session }) => session.kind === 'mock'),
  );

  useEffect(() => {
    if (!hasOpenMock) return;
    dispatch(enforceMockDeadlines());
    const timer = setInterval(() => dispatch(enforceMockDeadlines()), DEADLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasOpenMock]);
}
