import { configureStore, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { createSerialTask } from '../utils/createSerialTask';
import { handleUnauthorized } from './auth/thunks';
import { refillUpcomingItems } from './itemCache/thunks';
import { uploadPendingEntries } from './outbox/thunks';
import { createPersistor } from './persistence/createPersistor';
import { DEVICE_STORAGE_FORMAT, USER_STORAGE_FORMAT } from './persistence/storageFormats';
import { rootReducer } from './rootReducer';
import { createSyncMiddleware } from './sync/middleware';
import { exchangeChanges } from './sync/thunks';
import type { AppDispatch, RootState, ThunkContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const context: ThunkContext = {
    ...services,
    devicePersistor: createPersistor(() => store, services, DEVICE_STORAGE_FORMAT),
    userPersistor: createPersistor(() => store, services, USER_STORAGE_FORMAT),
    runOutboxUpload: createSerialTask(() => store.dispatch(uploadPendingEntries())),
    runCacheRefill: createSerialTask(() => store.dispatch(refillUpcomingItems())),
    runFullSync: createSerialTask(() => store.dispatch(exchangeChanges())),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createSyncMiddleware()),
  });

  services.apiClient.onUnauthorized(() => void store.dispatch(handleUnauthorized()));
  return store;
}
