import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useServices } from '../../../hooks/useServices';
import {
  type InboxFilter,
  type InboxReport,
  listInboxReports,
  updateInboxReport,
} from '../../../services/api/editorApi';
import {
  EDITOR_KEY,
  joinPages,
  type PagedEntries,
  useInvalidateEditorQueries,
} from './editorCache';

export function useInboxReports(
  filter: InboxFilter,
): UseInfiniteQueryResult<PagedEntries<InboxReport>> {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [EDITOR_KEY, 'reports', filter],
    queryFn: ({ pageParam: offset }) => listInboxReports(apiClient, { ...filter, offset }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: ({ pages }) => joinPages(pages, page => page.reports),
    gcTime: 0,
  });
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
