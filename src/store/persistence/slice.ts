import { createSlice } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    writeRecovered(state) {
      state.hasWriteFailed = false;
    },
  },
});

export const { writeFailed, writeRecovered } = persistenceSlice.actions;
