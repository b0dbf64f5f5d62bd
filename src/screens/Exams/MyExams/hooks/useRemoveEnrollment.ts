import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useAppDispatch } from '../../../../hooks/useStore';
import type { Enrollment } from '../../../../services/api/types';
import { removeEnrollment } from '../../../../store/exams/thunks';

export function useRemoveEnrollment(): UseMutationResult<void, unknown, Enrollment> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: enrollment => dispatch(removeEnrollment(enrollment)),
    onError: useErrorHandler(),
  });
}
