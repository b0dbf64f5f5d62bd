import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomSet } from '../../services/api/types';
import { serverChangesReceived } from '../actions';

/** Keyed by custom set id. */
const initialState: Record<string, CustomSet> = {};

export const customSetsSlice = createSlice({
  name: 'customSets',
  initialState,
  reducers: {
    customSetSaved(state, { payload: customSet }: PayloadAction<CustomSet>) {
      state[customSet.id] = customSet;
    },
    customSetDeleted(state, { payload: customSetId }: PayloadAction<string>) {
      delete state[customSetId];
    },
  },
  extraReducers: builder => {
    builder.addCase(serverChangesReceived, (state, { payload }) => {
      for (const customSet of payload.customSets) {
        state[customSet.id] = customSet;
      }
      for (const customSetId of payload.deletedCustomSetIds) {
        delete state[customSetId];
      }
    });
  },
});

export const { customSetDeleted, customSetSaved } = customSetsSlice.actions;
