import { ApiError, getErrorCode } from '../../services/api/apiError';
import { getProgress } from '../../services/api/progressApi';
import { accountRestored } from '../account/slice';
import { refreshEntitlement, refreshUser } from '../account/thunks';
import { serverChangesReceived } from '../actions';
import { updateClock } from '../clock/thunks';
import { refreshEnrollments } from '../exams/thunks';
import { cacheSavedItems } from '../itemCache/thunks';
import { selectIsOutboxEmpty } from '../outbox/selectors';
import { serverClockMeasured } from '../testRuns/slice';
import { closeFinishedDiagnostics } from '../testRuns/submissionThunks';
import type { AppThunk } from '../types';
import { syncFailed, syncSucceeded } from './slice';

/** Returns false, and changes nothing, if the response may lack a change made on this phone. */
function pullChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient, clock }) => {
    const state = getState();
    if (!selectIsOutboxEmpty(state)) {
      return false;
    }
    const changes = await getProgress(apiClient, state.progress.cursor);
    if (getState().outbox.nextSequence !== state.outbox.nextSequence) {
      return false;
    }
    dispatch(serverChangesReceived(changes));
    dispatch(serverClockMeasured(Date.parse(changes.serverTime) - clock.now()));
    return true;
  };
}

/** Call it through `runFullSync`, which keeps two syncs from overlapping. */
export function exchangeChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runCacheRefill, runOutboxUpload }) => {
    if (getState().auth.status !== 'signedIn') {
      return;
    }
    dispatch(updateClock());
    do {
      await runOutboxUpload();
    } while (!(await dispatch(pullChanges())));
    await Promise.all([
      dispatch(refreshUser()),
      dispatch(refreshEntitlement()),
      dispatch(refreshEnrollments()),
    ]);
    dispatch(accountRestored());
    await Promise.all([
      runCacheRefill(),
      dispatch(cacheSavedItems()),
      dispatch(closeFinishedDiagnostics()),
    ]);
    dispatch(syncSucceeded());
  };
}

/** Records a failure of background work, which starts the retry timer. */
export function recordSyncFailure(error: unknown): AppThunk {
  return (dispatch, getState, { crashReporter }) => {
    if (getState().auth.status !== 'signedIn' || getErrorCode(error) === 'cancelled') {
      return;
    }
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
    dispatch(syncFailed());
  };
}

/** Runs a full sync and resolves to whether it succeeded. A failure is retried with backoff. */
export function synchronize(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { runFullSync }) => {
    try {
      await runFullSync();
      return true;
    } catch (error) {
      dispatch(recordSyncFailure(error));
      return false;
    }
  };
}

/** The sync after each change. It downloads no progress, to save mobile data. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { runCacheRefill, runOutboxUpload }) => {
    try {
      await runOutboxUpload();
      await runCacheRefill();
    } catch (error) {
      // Several changes can await one upload; its failure counts once.
      if (getState().sync.consecutiveFailureCount === 0) {
        dispatch(recordSyncFailure(error));
      }
    }
  };
}
