import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../../hooks/useStore';
import type { RouteProps } from '../../../navigation/types';
import { REPORT_ROUTE_NAMES } from '../testRouteNames';
import { OpenTest } from './components/OpenTest';
import { selectRunnerState } from './runnerState';

/** Runs a diagnostic or a mock, and gives way to its report once it is submitted. */
export function TestRunnerScreen({
  navigation,
  route,
}: RouteProps<'DiagnosticRunner' | 'MockRunner'>): ReactElement | null {
  const { sessionId } = route.params;
  const kind = route.name === 'MockRunner' ? 'mock' : 'diagnostic';
  const run = useAppSelector(state => selectRunnerState(state, sessionId), shallowEqual);
  const shouldShowReport = useIsFocused() && run === null;

  useEffect(() => {
    if (shouldShowReport) {
      navigation.replace(REPORT_ROUTE_NAMES[kind], { sessionId });
    }
  }, [kind, navigation, sessionId, shouldShowReport]);

  return run && <OpenTest kind={kind} run={run} />;
}
