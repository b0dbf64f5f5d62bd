import { cacheItems } from '../itemCache/thunks';
import { selectIsServerReachable } from '../sync/selectors';
import { recordSyncFailure } from '../sync/thunks';
import type { AppThunk } from '../types';

/** How long the start of a run waits for a download before it uses what is on the phone. */
const PREFETCH_TIMEOUT_MS = 3_000;

/** Waits briefly for `download`. It never rejects, and the download continues after the timeout. */
export function prefetchForRun(download: () => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsServerReachable(getState())) {
      return;
    }
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, PREFETCH_TIMEOUT_MS);
      download()
        .catch((error: unknown) => dispatch(recordSyncFailure(error)))
        .finally(() => {
          clearTimeout(timer);
          resolve();
        });
    });
  };
}

export function prefetchItems(itemIds: string[]): AppThunk<Promise<void>> {
  return dispatch => dispatch(prefetchForRun(() => dispatch(cacheItems(itemIds))));
}
