import { createAction } from '@reduxjs/toolkit';

import type { ProgressChanges } from '../services/api/types';
import type { StateTree } from '../services/storage/stateRows';

// Actions that several slices handle.

export const storedStateLoaded = createAction<StateTree>('root/storedStateLoaded');
export const userStateCleared = createAction('root/userStateCleared');
export const serverChangesReceived = createAction<ProgressChanges>('root/serverChangesReceived');
