import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TutorIntent, TutorLanguage, TutorQuestion } from '../../services/api/tutorApi';

/** What a thread is about. The server learns of a thread with its first message. */
export interface ThreadContext {
  threadId: string;
  examId: string;
  question: TutorQuestion | null;
}

/** A message that has no stored reply yet. Every retry sends the same `id`. */
export interface UnsentMessage {
  id: string;
  context: ThreadContext;
  language: TutorLanguage;
  intent: TutorIntent | null;
  text: string;
  createdAt: string;
}

interface TutorState {
  /** The language of a new thread, if its exam is eligible. */
  preferredLanguage: TutorLanguage;
  unsentByThreadId: Record<string, UnsentMessage>;
}

const initialState: TutorState = { preferredLanguage: 'en', unsentByThreadId: {} };

export const tutorSlice = createSlice({
  name: 'tutor',
  initialState,
  reducers: {
    tutorLanguageChanged(state, { payload: language }: PayloadAction<TutorLanguage>) {
      state.preferredLanguage = language;
    },
    unsentMessageSaved(state, { payload: message }: PayloadAction<UnsentMessage>) {
      state.unsentByThreadId[message.context.threadId] = message;
    },
    unsentMessageRemoved(state, { payload: threadId }: PayloadAction<string>) {
      delete state.unsentByThreadId[threadId];
    },
  },
});

export const { tutorLanguageChanged, unsentMessageRemoved, unsentMessageSaved } =
  tutorSlice.actions;
