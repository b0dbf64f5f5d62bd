import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useServices } from '../../../hooks/useServices';
import {
  type InboxFilter,
  type InboxReport,
  listInboxReports,
  updateInboxReport,
} from '../../../services/api/editorApi';
import { useInvalidateEditorQueries } from './editorCache';
import { type PagedEntriesQuery, usePagedEntries } from './usePagedEntries';

export function useInboxReports(filter: InboxFilter): PagedEntriesQuery<InboxReport> {
  const { apiClient } = useServices();
  return usePagedEntries(
    ['reports', filter],
    offset => listInboxReports(apiClient, { ...filter, offset }),
    page => page.reports,
  );
}

/** Resolves an open report, or reopens a resolved one. */
export function useToggleResolution(): UseMutationResult<void, unknown, InboxReport> {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: ({ id, kind, resolvedAt }) =>
      updateInboxReport(apiClient, id, { kind, isResolved: resolvedAt === null }),
    onSuccess: useInvalidateEditorQueries(),
    onError: useErrorHandler(),
  });
}
