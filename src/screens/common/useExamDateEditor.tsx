import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { LocalDate } from '../../../engine/src/index.ts';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useAppDispatch } from '../../hooks/useStore';
import type { Enrollment, Exam } from '../../services/api/types';
import { changeTargetDate } from '../../store/exams/thunks';
import { ExamDateSheet } from './ExamDateSheet';

interface ExamDateEditor {
  /** The caller renders this sheet. */
  dateSheet: ReactElement;
  openDateSheet(): void;
  isSaving: boolean;
}

/** Lets the learner pick the target date of `enrollment`, and saves it. */
export function useExamDateEditor(exam: Exam, enrollment: Enrollment): ExamDateEditor {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (targetDate: LocalDate | null) =>
      dispatch(changeTargetDate(enrollment, targetDate)),
    onError: useErrorHandler(),
  });

  const dateSheet = (
    <ExamDateSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      exam={exam}
      value={enrollment.targetDate}
      onChange={mutate}
    />
  );

  return { dateSheet, openDateSheet: () => setIsOpen(true), isSaving: isPending };
}
