import { createSlice } from '@reduxjs/toolkit';

import type { ItemIndex } from '../../services/api/types';
import { examContentReceived } from '../exams/slice';

/** Keyed by exam id: the id, domain and difficulty of every published item. */
const initialState: Record<string, ItemIndex> = {};

export const itemIndexesSlice = createSlice({
  name: 'itemIndexes',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(examContentReceived, (state, { payload }) => {
      state[payload.exam.id] = payload.itemIndex;
    });
  },
});
