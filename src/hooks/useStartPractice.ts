import { useMutation } from '@tanstack/react-query';

import type { StartResult } from '../store/practice/startRun';
import type { AppThunk } from '../store/types';
import { useErrorHandler } from './useErrorHandler';
import { useRootNavigation } from './useRootNavigation';
import { useAppDispatch } from './useStore';

type StartThunk = AppThunk<Promise<StartResult>>;

interface PracticeStarter {
  /** Takes a thunk such as `startReview()`, and opens the run or the reason that there is none. */
  startPractice(startThunk: StartThunk): void;
  isStarting: boolean;
}

export function useStartPractice({ shouldReplaceScreen = false } = {}): PracticeStarter {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const handleError = useErrorHandler();

  function showResult(result: StartResult): void {
    if (result === 'dailyLimit') {
      navigation.navigate('Paywall', { reason: result });
    } else if (result !== 'started') {
      navigation.navigate('PracticeUnavailable', { reason: result });
    } else if (shouldReplaceScreen) {
      navigation.replace('Practice');
    } else {
      navigation.navigate('Practice');
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (startThunk: StartThunk) => dispatch(startThunk),
  });
  return {
    startPractice(startThunk) {
      if (!isPending) {
        mutate(startThunk, { onSuccess: showResult, onError: handleError });
      }
    },
    isStarting: isPending,
  };
}
