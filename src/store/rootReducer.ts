import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { accountSlice } from './account/slice';
import { accountDeletionSlice } from './accountDeletion/slice';
import { storedStateLoaded, userStateCleared } from './actions';
import { authSlice } from './auth/slice';
import { bookmarksSlice } from './bookmarks/slice';
import { clockSlice } from './clock/slice';
import { customSetsSlice } from './customSets/slice';
import { examsSlice } from './exams/slice';
import { flashcardsSlice } from './flashcards/slice';
import { itemCacheSlice } from './itemCache/slice';
import { itemIndexesSlice } from './itemIndexes/slice';
import { outboxSlice } from './outbox/slice';
import { persistenceSlice } from './persistence/slice';
import { USER_STORAGE_FORMAT } from './persistence/storageFormats';
import { practiceSlice } from './practice/slice';
import { progressSlice } from './progress/slice';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';
import { testRunsSlice } from './testRuns/slice';
import { tutorSlice } from './tutor/slice';

const combinedReducer = combineSlices(
  accountSlice,
  accountDeletionSlice,
  authSlice,
  bookmarksSlice,
  clockSlice,
  customSetsSlice,
  examsSlice,
  flashcardsSlice,
  itemCacheSlice,
  itemIndexesSlice,
  outboxSlice,
  persistenceSlice,
  practiceSlice,
  progressSlice,
  settingsSlice,
  syncSlice,
  testRunsSlice,
  tutorSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

function omitUserSlices(state: Partial<RootState>): Partial<RootState> {
  return Object.fromEntries(
    Object.entries(state).filter(([sliceName]) => !(sliceName in USER_STORAGE_FORMAT.splitDepths)),
  );
}

export function rootReducer(state: Partial<RootState> = {}, action: UnknownAction): RootState {
  if (storedStateLoaded.match(action)) {
    return combinedReducer({ ...state, ...action.payload }, action);
  }
  if (userStateCleared.match(action)) {
    return combinedReducer(omitUserSlices(state), action);
  }
  return combinedReducer(state, action);
}
