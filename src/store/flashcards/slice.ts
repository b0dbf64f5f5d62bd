import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Flashcard } from '../../services/api/types';
import { serverChangesReceived } from '../actions';

/** Keyed by flashcard id. */
const initialState: Record<string, Flashcard> = {};

export const flashcardsSlice = createSlice({
  name: 'flashcards',
  initialState,
  reducers: {
    flashcardSaved(state, { payload: flashcard }: PayloadAction<Flashcard>) {
      state[flashcard.id] = flashcard;
    },
    flashcardDeleted(state, { payload: flashcardId }: PayloadAction<string>) {
      delete state[flashcardId];
    },
  },
  extraReducers: builder => {
    builder.addCase(serverChangesReceived, (state, { payload }) => {
      for (const flashcard of payload.flashcards) {
        state[flashcard.id] = flashcard;
      }
      for (const flashcardId of payload.deletedFlashcardIds) {
        delete state[flashcardId];
      }
    });
  },
});

export const { flashcardDeleted, flashcardSaved } = flashcardsSlice.actions;
