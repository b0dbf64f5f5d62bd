import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Bookmark } from '../../services/api/types';
import { serverChangesReceived } from '../actions';

/** Keyed by item id. */
const initialState: Record<string, Bookmark> = {};

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    bookmarkAdded(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      state[bookmark.itemId] = bookmark;
    },
    bookmarkRemoved(state, { payload: itemId }: PayloadAction<string>) {
      delete state[itemId];
    },
  },
  extraReducers: builder => {
    builder.addCase(serverChangesReceived, (state, { payload }) => {
      for (const bookmark of payload.bookmarks) {
        state[bookmark.itemId] = bookmark;
      }
      for (const itemId of payload.deletedBookmarkItemIds) {
        delete state[itemId];
      }
    });
  },
});

export const { bookmarkAdded, bookmarkRemoved } = bookmarksSlice.actions;
