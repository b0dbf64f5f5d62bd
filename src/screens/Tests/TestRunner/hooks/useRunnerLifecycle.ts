import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useToast } from '../../../../components/organisms/toast/useToast';
import { useRootNavigation } from '../../../../hooks/useRootNavigation';
import { useAppDispatch } from '../../../../hooks/useStore';
import {
  requestServerDrafts,
  saveTestDrafts,
  showTestItem,
} from '../../../../store/testRuns/thunks';
import type { TestKind } from '../../../../store/testRuns/types';
import type { RunnerState } from '../runnerState';

/** Exchanges drafts when the runner is shown or hidden, and excludes hidden time from `msTaken`. */
export function useRunnerLifecycle(kind: TestKind, run: RunnerState): void {
  const { t } = useTranslation('tests');
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const sessionId = run.session.id;

  const restartItemTimer = useEffectEvent(() =>
    dispatch(showTestItem(sessionId, run.currentItemIndex)),
  );
  const handleExit = useEffectEvent(() => {
    dispatch(saveTestDrafts(sessionId));
    showToast({ tone: 'info', message: t(`runner.saved.${kind}`) });
  });

  useEffect(() => navigation.addListener('beforeRemove', () => handleExit()), [navigation]);

  useEffect(() => {
    function resumeTest(): void {
      restartItemTimer();
      dispatch(requestServerDrafts(sessionId));
    }

    resumeTest();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        resumeTest();
      }
      if (appState === 'background') {
        dispatch(saveTestDrafts(sessionId));
      }
    });
    return () => subscription.remove();
  }, [dispatch, sessionId]);
}
