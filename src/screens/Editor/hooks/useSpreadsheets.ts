import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useServices } from '../../../hooks/useServices';
import {
  downloadSpreadsheet,
  type ExportQuery,
  importItems,
  type ImportRequest,
  type ImportResult,
} from '../../../services/api/editorApi';
import { useInvalidateEditorQueries } from './editorCache';

export function useImportItems(): UseMutationResult<ImportResult, Error, ImportRequest> {
  const { apiClient } = useServices();
  const invalidateQueries = useInvalidateEditorQueries();
  return useMutation({
    mutationFn: request => importItems(apiClient, request),
    onSuccess(_result, { isDryRun }) {
      if (!isDryRun) {
        void invalidateQueries();
      }
    },
  });
}

export function useShareSpreadsheet(
  kind: 'export' | 'template',
): UseMutationResult<void, unknown, ExportQuery> {
  const { apiClient, fileExporter } = useServices();
  return useMutation({
    async mutationFn(query) {
      const file = await downloadSpreadsheet(apiClient, kind, query);
      await fileExporter.shareFile({ ...file, encoding: 'base64' });
    },
    onError: useErrorHandler(),
  });
}
