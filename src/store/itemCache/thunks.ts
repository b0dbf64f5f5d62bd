import { MAX_ITEM_LOOKUP_COUNT, UPCOMING_ITEM_COUNT } from '../../../engine/src/index.ts';
import { getErrorCode } from '../../services/api/apiError';
import { getNextItems, lookUpItems } from '../../services/api/itemsApi';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { selectEnrolledExams } from '../exams/selectors';
import { selectRemainingAllowance } from '../progress/selectors';
import type { AppThunk } from '../types';
import { planUpcomingItems } from './planUpcomingItems';
import { itemsCached } from './slice';

/** During practice, a refill waits until the cache is this many items short, to save requests. */
const PRACTICE_REFILL_DEFICIT = 5;

/** Downloads those of `itemIds` that are not on the phone. */
export function cacheItems(itemIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { clock, itemCache } = getState();
    const missingIds = itemIds.filter(itemId => !(itemId in itemCache.itemsById));
    for (const chunkIds of splitIntoChunks(missingIds, MAX_ITEM_LOOKUP_COUNT)) {
      dispatch(itemsCached(await lookUpItems(apiClient, chunkIds, clock.localDate)));
    }
  };
}

/** Pro only. `selectCachedBank` grows as it proceeds, and a repeat resumes after a failure. */
export function downloadExam(examId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const bank = getState().itemIndexes[examId]?.items ?? [];
    await dispatch(cacheItems(bank.map(({ id }) => id)));
  };
}

/** Downloads the items behind review cards and bookmarks, so that both work offline. */
export function cacheSavedItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const savedItems = selectEnrolledExams(state).flatMap(({ bank, progress }) =>
      bank.filter(({ id }) => id in progress.cards || id in state.bookmarks),
    );
    await dispatch(cacheItems(savedItems.map(({ id }) => id)));
  };
}

/** Tops up each exam's upcoming items. Call it through `runCacheRefill`. */
export function refillUpcomingItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const state = getState();
    if (selectRemainingAllowance(state) === 0) {
      return;
    }
    const minimumDeficit = state.practice.run?.step ? PRACTICE_REFILL_DEFICIT : 1;

    for (const enrolledExam of selectEnrolledExams(state)) {
      const { cachedIds, missingIds } = planUpcomingItems(state, enrolledExam, {
        count: UPCOMING_ITEM_COUNT,
      });
      if (missingIds.length < minimumDeficit) {
        continue;
      }
      try {
        const query = { examId: enrolledExam.exam.id, localDate: state.clock.localDate, cachedIds };
        const { items } = await getNextItems(apiClient, query);
        dispatch(itemsCached(items));
      } catch (error) {
        // Another device may have used the day's allowance.
        if (getErrorCode(error) !== 'daily_limit_reached') {
          throw error;
        }
      }
    }
  };
}
