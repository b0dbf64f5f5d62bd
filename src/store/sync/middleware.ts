import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { userStateCleared } from '../actions';
import { signedIn } from '../auth/slice';
import { selectIsOutboxEmpty } from '../outbox/selectors';
import { mutationEnqueued } from '../outbox/slice';
import { runEnded } from '../practice/slice';
import { progressDiverged } from '../progress/slice';
import type { AppDispatch, RootState } from '../types';
import { connectionRestored, syncFailed, syncSucceeded } from './slice';
import { flushOutbox, synchronize } from './thunks';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Exponential backoff with jitter, so that phones do not retry together after an outage. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Decides when the phone talks to the server. */
export function createSyncMiddleware(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    // A change can be enqueued during a retry, after that retry's upload.
    matcher: isAnyOf(mutationEnqueued, syncSucceeded),
    effect: async (_action, { dispatch, getState }) => {
      const isRetryScheduled = getState().sync.consecutiveFailureCount > 0;
      if (!isRetryScheduled && !selectIsOutboxEmpty(getState())) {
        await dispatch(flushOutbox());
      }
    },
  });

  startListening({
    matcher: isAnyOf(signedIn, connectionRestored, runEnded, progressDiverged),
    effect: async (_action, { dispatch }) => {
      await dispatch(synchronize());
    },
  });

  startListening({
    matcher: isAnyOf(syncFailed, syncSucceeded, userStateCleared),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (!syncFailed.match(action)) {
        return;
      }
      await delay(computeRetryDelayMs(getState().sync.consecutiveFailureCount));
      await dispatch(synchronize());
    },
  });

  return middleware;
}
