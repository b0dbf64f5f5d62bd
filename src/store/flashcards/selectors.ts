import { createSelector } from '@reduxjs/toolkit';

import type { Flashcard } from '../../services/api/types';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveExam } from '../exams/selectors';
import type { RootState } from '../types';

export const selectActiveFlashcards = createSelector(
  [(state: RootState) => state.flashcards, selectActiveExam],
  listExamRecords<Flashcard>,
);
