import type { Store } from '@reduxjs/toolkit';

import type { StateTree } from '../../services/storage/stateRows';
import {
  openStateStorage,
  type StateStorage,
  type StorageFormat,
} from '../../services/storage/stateStorage';
import type { Services } from '../../services/types';
import { createSerialTask } from '../../utils/createSerialTask';
import { storedStateLoaded } from '../actions';
import { writeFailed, writeRecovered } from './slice';

const WRITE_RETRY_DELAY_MS = 5_000;

export interface Persistor {
  /** Loads the database into the store, then writes every later change to it. */
  open(databaseName: string): Promise<void>;
  /** Stops at the current state, and resolves when that state has been written. */
  close(): Promise<void>;
}

/** Writes the store's changes to `stateStorage`. Returns the function that stops it. */
function startWriter(
  store: Store<StateTree>,
  stateStorage: StateStorage,
  { crashReporter }: Services,
): () => Promise<void> {
  let latestState = store.getState();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;

  const writeLatestState = createSerialTask(async () => {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    try {
      await stateStorage.saveTree(latestState);
      if (hasFailed) {
        store.dispatch(writeRecovered());
      }
      hasFailed = false;
    } catch (error) {
      scheduleWrite(WRITE_RETRY_DELAY_MS);
      if (!hasFailed) {
        crashReporter.recordError(error);
      }
      hasFailed = true;
      store.dispatch(writeFailed());
    }
  });

  function scheduleWrite(delayMs: number): void {
    writeTimer ??= setTimeout(writeLatestState, delayMs);
  }

  // The timer puts all actions of one event handler into one transaction, after the render.
  const unsubscribe = store.subscribe(() => {
    latestState = store.getState();
    scheduleWrite(0);
  });

  return () => {
    unsubscribe();
    return writeLatestState();
  };
}

export function createPersistor(
  getStore: () => Store<StateTree>,
  services: Services,
  format: StorageFormat,
): Persistor {
  let stopWriter: (() => Promise<void>) | null = null;

  async function close(): Promise<void> {
    const finalWrite = stopWriter?.();
    stopWriter = null;
    await finalWrite;
  }

  async function open(databaseName: string): Promise<void> {
    await close();
    const stateStorage = await openStateStorage(services.openStorage(databaseName), format);
    getStore().dispatch(storedStateLoaded(stateStorage.initialTree));
    stopWriter = startWriter(getStore(), stateStorage, services);
  }

  return { open, close };
}
