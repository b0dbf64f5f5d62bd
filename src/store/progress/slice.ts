import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyStudyEvent, type ExamProgress, type StudyEvent } from '../../../engine/src/index.ts';
import { serverChangesReceived } from '../actions';
import { type CardSnapshot, restoreCardSnapshot } from './cardSnapshot';

interface ProgressState {
  /** The server version that was last downloaded; 0 requests the whole state. */
  cursor: number;
  byExamId: Record<string, ExamProgress>;
}

const initialState: ProgressState = { cursor: 0, byExamId: {} };

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    studyEventsRecorded(
      state,
      { payload }: PayloadAction<{ examId: string; events: StudyEvent[] }>,
    ) {
      const progress = state.byExamId[payload.examId];
      if (!progress) {
        return;
      }
      for (const event of payload.events) {
        applyStudyEvent(progress, event);
      }
    },
    cardSnapshotRestored(
      state,
      { payload }: PayloadAction<{ examId: string; snapshot: CardSnapshot }>,
    ) {
      const progress = state.byExamId[payload.examId];
      if (progress) {
        restoreCardSnapshot(progress, payload.snapshot);
      }
    },
    /** The phone may have applied events that the server did not store. No delta repairs that. */
    progressDiverged(state) {
      state.cursor = 0;
    },
  },
  extraReducers: builder => {
    builder.addCase(serverChangesReceived, (state, { payload }) => {
      state.cursor = payload.cursor;
      for (const { examId, isComplete, ...changes } of payload.exams) {
        const progress = state.byExamId[examId];
        if (isComplete || !progress) {
          state.byExamId[examId] = changes;
          continue;
        }
        progress.summary = changes.summary;
        Object.assign(progress.seenItems, changes.seenItems);
        Object.assign(progress.cards, changes.cards);
        Object.assign(progress.days, changes.days);
      }
    });
  },
});

export const { cardSnapshotRestored, progressDiverged, studyEventsRecorded } =
  progressSlice.actions;
