import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { getErrorCode } from '../../../services/api/apiError';
import { type EditorBlueprint, getBlueprint, saveBlueprint } from '../../../services/api/editorApi';
import type { Schemas } from '../../../services/api/types';
import { EDITOR_KEY, useInvalidateEditorQueries } from './editorCache';

export function useBlueprint(examId: string): UseQueryResult<EditorBlueprint> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [EDITOR_KEY, 'blueprint', examId],
    queryFn: () => getBlueprint(apiClient, examId),
    // The form must start from current values.
    gcTime: 0,
  });
}

export function useSaveBlueprint(
  examId: string,
): UseMutationResult<void, Error, Schemas['SaveBlueprintRequest']> {
  const { apiClient } = useServices();
  const invalidateQueries = useInvalidateEditorQueries();
  return useMutation({
    mutationFn: request => saveBlueprint(apiClient, examId, request),
    onSuccess: () => void invalidateQueries(),
    // The caller's own handler runs afterwards, when the other editor's version has been loaded.
    onError: error => (getErrorCode(error) === 'conflict' ? invalidateQueries() : undefined),
  });
}
