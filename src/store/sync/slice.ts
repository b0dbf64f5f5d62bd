import { createSlice } from '@reduxjs/toolkit';

import { userStateCleared } from '../actions';

interface SyncState {
  /** What the operating system reports. Requests can fail while it is true. */
  isConnected: boolean;
  consecutiveFailureCount: number;
}

const initialState: SyncState = { isConnected: true, consecutiveFailureCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionLost(state) {
      state.isConnected = false;
    },
    connectionRestored(state) {
      state.isConnected = true;
    },
    syncFailed(state) {
      state.consecutiveFailureCount += 1;
    },
    syncSucceeded(state) {
      state.consecutiveFailureCount = 0;
    },
  },
  extraReducers: builder => {
    builder.addCase(userStateCleared, state => {
      state.consecutiveFailureCount = 0;
    });
  },
});

export const { connectionLost, connectionRestored, syncFailed, syncSucceeded } = syncSlice.actions;
