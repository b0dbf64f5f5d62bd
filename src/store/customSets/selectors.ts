import { createSelector } from '@reduxjs/toolkit';

import type { CustomSet } from '../../services/api/types';
import { listExamRecords } from '../exams/listExamRecords';
import { selectActiveExam } from '../exams/selectors';
import type { RootState } from '../types';

export const selectActiveCustomSets = createSelector(
  [(state: RootState) => state.customSets, selectActiveExam],
  listExamRecords<CustomSet>,
);
