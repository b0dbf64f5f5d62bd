import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { RootStackParamList } from '../navigation/types';
import { selectHasEnrollment } from '../store/exams/selectors';
import { selectOpenTestRuns, selectPendingReportSessionId } from '../store/testRuns/selectors';
import { pendingReportOpened } from '../store/testRuns/slice';
import { enforceMockDeadlines } from '../store/testRuns/submissionThunks';
import { useAppDispatch, useAppSelector } from './useStore';

const DEADLINE_CHECK_INTERVAL_MS = 1_000;

/** A report waits while one of these is on the stack. A mock's own runner opens its report itself. */
const UNINTERRUPTIBLE_ROUTE_NAMES: string[] = [
  'Practice',
  'SessionSummary',
  'DiagnosticRunner',
  'MockRunner',
] satisfies (keyof RootStackParamList)[];

function useDeadlineTimer(): void {
  const dispatch = useAppDispatch();
  const hasOpenMock = useAppSelector(state =>
    selectOpenTestRuns(state).some(({ session }) => session.kind === 'mock'),
  );

  useEffect(() => {
    if (!hasOpenMock) {
      return;
    }
    dispatch(enforceMockDeadlines());
    const timer = setInterval(() => dispatch(enforceMockDeadlines()), DEADLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasOpenMock]);
}

function usePendingReport(): void {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  const sessionId = useAppSelector(selectPendingReportSessionId);
  const hasEnrollment = useAppSelector(selectHasEnrollment);

  useEffect(() => {
    if (!navigation || !sessionId || !hasEnrollment) {
      return;
    }
    const openReport = (): void => {
      if (!navigation.isReady()) {
        return;
      }
      const routes = navigation.getRootState()?.routes ?? [];
      if (routes.some(({ name }) => UNINTERRUPTIBLE_ROUTE_NAMES.includes(name))) {
        return;
      }
      dispatch(pendingReportOpened(sessionId));
      navigation.navigate('ScoreReport', { sessionId });
    };
    openReport();
    return navigation.addListener('state', openReport);
  }, [dispatch, hasEnrollment, navigation, sessionId]);
}

/** Submits a mock when its time runs out, whichever screen is open, and shows its report. */
export function useMockDeadlines(): void {
  useDeadlineTimer();
  usePendingReport();
}
