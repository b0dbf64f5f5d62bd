import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Enrollment, Exam, ItemIndex } from '../../services/api/types';

interface ExamsState {
  activeExamId: string | null;
  enrollmentsByExamId: Record<string, Enrollment>;
  examsById: Record<string, Exam>;
}

const initialState: ExamsState = { activeExamId: null, enrollmentsByExamId: {}, examsById: {} };

export const examsSlice = createSlice({
  name: 'exams',
  initialState,
  reducers: {
    activeExamChanged(state, { payload: examId }: PayloadAction<string>) {
      state.activeExamId = examId;
    },
    examContentReceived(state, { payload }: PayloadAction<{ exam: Exam; itemIndex: ItemIndex }>) {
      state.examsById[payload.exam.id] = payload.exam;
    },
    enrollmentsReceived(state, { payload: enrollments }: PayloadAction<Enrollment[]>) {
      state.enrollmentsByExamId = Object.fromEntries(
        enrollments.map(enrollment => [enrollment.examId, enrollment]),
      );
    },
    enrollmentChanged(state, { payload }: PayloadAction<Partial<Enrollment> & { examId: string }>) {
      const enrollment = state.enrollmentsByExamId[payload.examId];
      if (enrollment) {
        Object.assign(enrollment, payload);
      }
    },
    enrollmentRemoved(state, { payload: examId }: PayloadAction<string>) {
      delete state.enrollmentsByExamId[examId];
    },
  },
});

export const {
  activeExamChanged,
  enrollmentChanged,
  enrollmentRemoved,
  enrollmentsReceived,
  examContentReceived,
} = examsSlice.actions;
