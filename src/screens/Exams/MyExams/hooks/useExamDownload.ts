import { useMutation, useMutationState } from '@tanstack/react-query';

import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useProGate } from '../../../../hooks/useProGate';
import { useAppDispatch } from '../../../../hooks/useStore';
import { getErrorCode } from '../../../../services/api/apiError';
import { downloadExam } from '../../../../store/itemCache/thunks';

interface ExamDownload {
  /** Resumes after a failure, because items that are on the phone are skipped. */
  startDownload(): void;
  isDownloading: boolean;
  error: Error | null;
}

export function useExamDownload(examId: string): ExamDownload {
  const dispatch = useAppDispatch();
  const runIfPro = useProGate();
  const handleError = useErrorHandler('download');
  const mutationKey = ['downloadExam', examId];
  const { mutate } = useMutation({ mutationKey, mutationFn: () => dispatch(downloadExam(examId)) });
  // The mutation cache outlives the screen, so a download is still shown after coming back.
  const latestState = useMutationState({ filters: { mutationKey } }).at(-1);

  function handlePlanRefusal(error: Error): void {
    if (getErrorCode(error) === 'pro_required') {
      handleError(error);
    }
  }

  return {
    startDownload: () =>
      runIfPro('download', () => mutate(undefined, { onError: handlePlanRefusal })),
    isDownloading: latestState?.status === 'pending',
    error: latestState?.error ?? null,
  };
}
