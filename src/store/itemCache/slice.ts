import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Item } from '../../services/api/types';
import { enrollmentRemoved, examContentReceived } from '../exams/slice';

interface ItemCacheState {
  /** Current revisions of published items. Answered items stay, so reviews need no download. */
  itemsById: Record<string, Item>;
  /** The order in which each item's choices were last shown. */
  choiceOrdersByItemId: Record<string, string[]>;
}

const initialState: ItemCacheState = { itemsById: {}, choiceOrdersByItemId: {} };

export const itemCacheSlice = createSlice({
  name: 'itemCache',
  initialState,
  reducers: {
    itemsCached(state, { payload: items }: PayloadAction<Item[]>) {
      for (const item of items) {
        state.itemsById[item.id] = item;
      }
    },
    choiceOrdersShown(state, { payload }: PayloadAction<Record<string, string[]>>) {
      Object.assign(state.choiceOrdersByItemId, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(examContentReceived, (state, { payload: { exam, itemIndex } }) => {
      const summariesById = new Map(itemIndex.items.map(summary => [summary.id, summary]));
      for (const item of Object.values(state.itemsById)) {
        if (item.examId !== exam.id) {
          continue;
        }
        const summary = summariesById.get(item.id);
        if (summary?.revision === item.revision) {
          item.difficulty = summary.difficulty;
        } else {
          delete state.itemsById[item.id];
        }
      }
    });
    builder.addCase(enrollmentRemoved, (state, { payload: examId }) => {
      for (const item of Object.values(state.itemsById)) {
        if (item.examId === examId) {
          delete state.itemsById[item.id];
        }
      }
    });
  },
});

export const { choiceOrdersShown, itemsCached } = itemCacheSlice.actions;
