import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import type { NewEnrollment } from '../services/api/enrollmentsApi';
import { selectEnrolledExam } from '../store/exams/selectors';
import { activeExamChanged } from '../store/exams/slice';
import { enrollInExams } from '../store/exams/thunks';
import type { RootState } from '../store/types';
import { useErrorHandler } from './useErrorHandler';
import { useRootNavigation } from './useRootNavigation';
import { useAppDispatch } from './useStore';

const FIRST_RUN_MUTATION_KEY = ['saveFirstExams'];

interface ExamSaver {
  /** Enrolls, makes the first exam active and opens its diagnostic unless that is done. */
  saveExams(newEnrollments: NewEnrollment[]): void;
  isSaving: boolean;
}

/** True until the first-run picker navigates, which is after its exams have reached the store. */
export function useIsSavingFirstExams(): boolean {
  return useIsMutating({ mutationKey: FIRST_RUN_MUTATION_KEY }) > 0;
}

export function useSaveExams(isFirstRun: boolean): ExamSaver {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useRootNavigation();
  const { mutate, isPending } = useMutation({
    mutationKey: isFirstRun ? FIRST_RUN_MUTATION_KEY : undefined,
    mutationFn: (newEnrollments: NewEnrollment[]) => dispatch(enrollInExams(newEnrollments)),
    onError: useErrorHandler(),
  });

  function openExam(examId: string): void {
    dispatch(activeExamChanged(examId));
    const enrollment = selectEnrolledExam(store.getState(), examId)?.enrollment;
    if (enrollment?.diagnosticState === 'done') {
      navigation.reset({ routes: [{ name: 'Main' }] });
    } else {
      navigation.reset({ routes: [{ name: 'Main' }, { name: 'DiagnosticIntro' }] });
    }
  }

  return {
    saveExams(newEnrollments) {
      const [firstEnrollment] = newEnrollments;
      if (!firstEnrollment) {
        return;
      }
      mutate(newEnrollments, { onSuccess: () => openExam(firstEnrollment.examId) });
    },
    isSaving: isPending,
  };
}
