import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import type { Persistor } from './persistence/createPersistor';
import type { RootState } from './rootReducer';

export interface ThunkContext extends Services {
  devicePersistor: Persistor;
  userPersistor: Persistor;
  /** Uploads the outbox until it is empty. Runs never overlap. */
  runOutboxUpload(): Promise<void>;
  /** Tops up the cache of upcoming items. Runs never overlap. */
  runCacheRefill(): Promise<void>;
  /** Uploads the outbox, then downloads the server's changes. Runs never overlap. */
  runFullSync(): Promise<void>;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
