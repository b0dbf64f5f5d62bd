import { matchCustomSetItems, shuffleList } from '../../../engine/src/index.ts';
import type { CustomSet } from '../../services/api/types';
import { updateClock } from '../clock/thunks';
import { selectCustomSetPool, selectMaxCustomSetCount } from '../customSets/selectors';
import { selectRemainingAllowance, selectReviewQueue } from '../progress/selectors';
import { selectOpenTestItemIds } from '../testRuns/selectors';
import type { AppThunk } from '../types';
import { prefetchItems } from './prefetchThunks';
import { type StartResult, startRun } from './startRun';
import type { QueueEntry } from './types';

export type CustomSetCriteria = Pick<CustomSet, 'count' | 'domainIds' | 'mode' | 'source'>;

function buildOwnFlashcardEntry(cardId: string): QueueEntry {
  return { type: 'flashcard', cardId, cardSource: 'flashcard', isRepeat: false };
}

function startQueuedRun(kind: 'review' | 'custom', queue: QueueEntry[]): AppThunk<StartResult> {
  return (dispatch, getState) => {
    const state = getState();
    const questions = queue.filter(entry => entry.type === 'question');
    const cachedCount = questions.filter(
      ({ itemId }) => itemId in state.itemCache.itemsById,
    ).length;
    const allowedCount = Math.min(cachedCount, selectRemainingAllowance(state) ?? Infinity);
    const targetCount = queue.length - questions.length + allowedCount;
    return dispatch(startRun({ kind, focusDomainId: null, queue, targetCount }));
  };
}

/** Starts the active exam's review queue: due questions and flashcards, interleaved. */
export function startReview(): AppThunk<Promise<StartResult>> {
  return async (dispatch, getState) => {
    dispatch(updateClock());
    const testItemIds = selectOpenTestItemIds(getState());
    const dueCards = selectReviewQueue(getState()).filter(({ id }) => !testItemIds.has(id));
    await dispatch(
      prefetchItems(dueCards.filter(({ source }) => source === 'item').map(({ id }) => id)),
    );
    const queue = dueCards.map(({ id, source }): QueueEntry =>
      source === 'item' ? { type: 'question', itemId: id } : buildOwnFlashcardEntry(id),
    );
    return dispatch(startQueuedRun('review', queue));
  };
}

/** Starts a run of the learner's own flashcards, in the given order. */
export function startFlashcards(flashcardIds: string[]): AppThunk<Promise<StartResult>> {
  return async dispatch =>
    dispatch(startQueuedRun('custom', flashcardIds.map(buildOwnFlashcardEntry)));
}

/** Starts a run of one cached question of the active exam. */
export function startQuestion(itemId: string): AppThunk<Promise<StartResult>> {
  return async dispatch => dispatch(startQueuedRun('custom', [{ type: 'question', itemId }]));
}

/** Draws a new sample for `criteria`. Offline, it draws from the items on the phone. */
export function startCustomSet(criteria: CustomSetCriteria): AppThunk<Promise<StartResult>> {
  return async (dispatch, getState) => {
    dispatch(updateClock());
    const state = getState();
    const matchingItems = matchCustomSetItems({ ...criteria, ...selectCustomSetPool(state) });
    const itemIds = shuffleList(matchingItems, Math.random).map(({ id }) => id);
    const count = Math.min(criteria.count, selectMaxCustomSetCount(state));
    await dispatch(prefetchItems(itemIds.slice(0, count)));

    const { itemsById } = getState().itemCache;
    const cachedIds = itemIds.filter(itemId => itemId in itemsById);
    if (itemIds.length > 0 && cachedIds.length === 0) {
      return selectRemainingAllowance(state) === 0 ? 'dailyLimit' : 'cacheEmpty';
    }
    const queue = cachedIds
      .slice(0, count)
      .map((itemId): QueueEntry =>
        criteria.mode === 'questions'
          ? { type: 'question', itemId }
          : { type: 'flashcard', cardId: itemId, cardSource: 'item', isRepeat: false },
      );
    return dispatch(startQueuedRun('custom', queue));
  };
}
