import { useMutation } from '@tanstack/react-query';

import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Session } from '../../../services/api/types';
import { startTest, type TestRequest } from '../../../store/testRuns/thunks';
import { REPORT_ROUTE_NAMES, RUNNER_ROUTE_NAMES } from '../testRouteNames';

interface TestStarter {
  /** Starts or resumes the test, and replaces the current screen with it. */
  openTest(): void;
  isStarting: boolean;
}

export function useStartTest(request: TestRequest): TestStarter {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const handleError = useErrorHandler('mock');
  const { mutate, isPending } = useMutation({ mutationFn: () => dispatch(startTest(request)) });

  function showSession({ id, state }: Session): void {
    const routeNames = state === 'submitted' ? REPORT_ROUTE_NAMES : RUNNER_ROUTE_NAMES;
    navigation.replace(routeNames[request.kind], { sessionId: id });
  }

  return {
    openTest() {
      if (!isPending) {
        mutate(undefined, { onSuccess: showSession, onError: handleError });
      }
    },
    isStarting: isPending,
  };
}
