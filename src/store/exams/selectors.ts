import { createSelector } from '@reduxjs/toolkit';

import type { ExamProgress, ItemSummary } from '../../../engine/src/index.ts';
import type { Domain, Enrollment, Exam } from '../../services/api/types';
import type { RootState } from '../types';

/** Everything that studying one exam needs. */
export interface EnrolledExam {
  exam: Exam;
  enrollment: Enrollment;
  bank: ItemSummary[];
  progress: ExamProgress;
}

/** In order of enrollment. An exam is listed once all of its parts are on the phone. */
export const selectEnrolledExams = createSelector(
  [
    (state: RootState) => state.exams.enrollmentsByExamId,
    (state: RootState) => state.exams.examsById,
    (state: RootState) => state.itemIndexes,
    (state: RootState) => state.progress.byExamId,
  ],
  (enrollmentsByExamId, examsById, itemIndexes, progressByExamId): EnrolledExam[] => {
    const enrolledExams: EnrolledExam[] = [];
    for (const [examId, enrollment] of Object.entries(enrollmentsByExamId)) {
      const exam = examsById[examId];
      const bank = itemIndexes[examId]?.items;
      const progress = progressByExamId[examId];
      if (exam && bank && progress) {
        enrolledExams.push({ exam, enrollment, bank, progress });
      }
    }
    return enrolledExams.sort(
      (first, second) =>
        Date.parse(first.enrollment.createdAt) - Date.parse(second.enrollment.createdAt),
    );
  },
);

export function selectHasEnrollment(state: RootState): boolean {
  return selectEnrolledExams(state).length > 0;
}

export function selectEnrolledExam(
  state: RootState,
  examId: string | null,
): EnrolledExam | undefined {
  return selectEnrolledExams(state).find(({ exam }) => exam.id === examId);
}

/** For screens that are reached from Home, where an enrollment always exists. */
export function selectActiveEnrolledExam(state: RootState): EnrolledExam {
  const enrolledExam =
    selectEnrolledExam(state, state.exams.activeExamId) ?? selectEnrolledExams(state)[0];
  if (!enrolledExam) {
    throw new Error('selectActiveEnrolledExam requires at least one enrollment');
  }
  return enrolledExam;
}

export function selectActiveExam(state: RootState): Exam {
  return selectActiveEnrolledExam(state).exam;
}

/** The domains of every exam on the phone. */
export const selectDomainsById = createSelector(
  [(state: RootState) => state.exams.examsById],
  (examsById): Record<string, Domain> => {
    const domains = Object.values(examsById).flatMap(exam => exam.domains);
    return Object.fromEntries(domains.map(domain => [domain.id, domain]));
  },
);
