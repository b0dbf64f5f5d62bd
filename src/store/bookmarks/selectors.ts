import { createSelector } from '@reduxjs/toolkit';

import type { Bookmark } from '../../services/api/types';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveExam } from '../exams/selectors';
import type { RootState } from '../types';

export const selectActiveBookmarks = createSelector(
  [(state: RootState) => state.bookmarks, selectActiveExam],
  listExamRecords<Bookmark>,
);
