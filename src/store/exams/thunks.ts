import type { LocalDate } from '../../../engine/src/index.ts';
import {
  createEnrollment,
  deleteEnrollment,
  listEnrollments,
  type NewEnrollment,
  updateEnrollment,
} from '../../services/api/enrollmentsApi';
import { getExam, getItemIndex } from '../../services/api/examsApi';
import type { Enrollment } from '../../services/api/types';
import type { AppThunk } from '../types';
import {
  enrollmentChanged,
  enrollmentRemoved,
  enrollmentsReceived,
  examContentReceived,
} from './slice';

function refreshExamContent(examId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const [exam, itemIndex] = await Promise.all([
      getExam(apiClient, examId),
      getItemIndex(apiClient, examId),
    ]);
    dispatch(examContentReceived({ exam, itemIndex }));
  };
}

/** Downloads the enrollments, and the blueprint and item index of each exam that has changed. */
export function refreshEnrollments(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const enrollments = await listEnrollments(apiClient);
    const { itemIndexes } = getState();
    await Promise.all(
      enrollments
        .filter(
          ({ examId, contentVersion }) => itemIndexes[examId]?.contentVersion !== contentVersion,
        )
        .map(({ examId }) => dispatch(refreshExamContent(examId))),
    );
    dispatch(enrollmentsReceived(enrollments));
  };
}

/** Resolves when the exams can be studied. Repeating it after a failure is safe. */
export function enrollInExams(newEnrollments: NewEnrollment[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient, runFullSync }) => {
    for (const newEnrollment of newEnrollments) {
      await createEnrollment(apiClient, newEnrollment);
    }
    await runFullSync();
  };
}

export function changeTargetDate(
  { id, examId }: Enrollment,
  targetDate: LocalDate | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    await updateEnrollment(apiClient, id, targetDate);
    dispatch(enrollmentChanged({ examId, targetDate }));
  };
}

export function removeEnrollment({ id, examId }: Enrollment): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, runOutboxUpload }) => {
    await runOutboxUpload();
    await deleteEnrollment(apiClient, id);
    dispatch(enrollmentRemoved(examId));
  };
}
