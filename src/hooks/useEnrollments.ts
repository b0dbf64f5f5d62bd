import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalDate } from '../../engine/src/index.ts';
import type { Enrollment } from '../services/api/types';
import { changeTargetDate, removeEnrollment } from '../store/exams/thunks';
import { useErrorHandler } from './useErrorHandler';
import { useAppDispatch } from './useStore';

interface TargetDateChange {
  enrollment: Enrollment;
  targetDate: LocalDate | null;
}

export function useChangeTargetDate(): UseMutationResult<void, unknown, TargetDateChange> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: ({ enrollment, targetDate }) => dispatch(changeTargetDate(enrollment, targetDate)),
    onError: useErrorHandler(),
  });
}

export function useRemoveEnrollment(): UseMutationResult<void, unknown, Enrollment> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: enrollment => dispatch(removeEnrollment(enrollment)),
    onError: useErrorHandler(),
  });
}
