import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/organisms/toast/useToast';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useServices } from '../../../hooks/useServices';
import {
  createItem,
  type EditorItem,
  getItem,
  getItemStatistics,
  type ItemFilter,
  type ItemListEntry,
  type ItemStatistics,
  listItemIds,
  listItems,
  updateItem,
  updateItemStatus,
} from '../../../services/api/editorApi';
import type { Schemas } from '../../../services/api/types';
import { EDITOR_KEY, useInvalidateEditorQueries } from './editorCache';
import { type PagedEntriesQuery, usePagedEntries } from './usePagedEntries';

interface SaveItemRequest extends Omit<Schemas['CreateItemRequest'], 'examId'> {
  /** The version that the edit is based on. Absent for a new item. */
  baseItem?: EditorItem;
}

export interface StatusChange {
  ids: string[];
  status: 'published' | 'retired';
}

export function useItemList(filter: ItemFilter): PagedEntriesQuery<ItemListEntry> {
  const { apiClient } = useServices();
  return usePagedEntries(
    ['items', filter],
    offset => listItems(apiClient, { ...filter, offset }),
    page => page.items,
  );
}

export function useFetchItemIds(): UseMutationResult<string[], unknown, ItemFilter> {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: filter => listItemIds(apiClient, filter),
    onError: useErrorHandler(),
  });
}

export function useEditorItem(itemId: string): UseQueryResult<EditorItem> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [EDITOR_KEY, 'item', itemId],
    queryFn: () => getItem(apiClient, itemId),
    gcTime: 0,
  });
}

export function useFetchLatestItem(): UseMutationResult<EditorItem, unknown, string> {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: itemId => getItem(apiClient, itemId),
    onError: useErrorHandler(),
  });
}

export function useItemStatistics(itemId: string): UseQueryResult<ItemStatistics> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [EDITOR_KEY, 'statistics', itemId],
    queryFn: () => getItemStatistics(apiClient, itemId),
  });
}

export function useSaveItem(examId: string): UseMutationResult<EditorItem, Error, SaveItemRequest> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateEditorQueries();
  return useMutation({
    mutationFn({ baseItem, externalId, ...fields }) {
      if (!baseItem) {
        return createItem(apiClient, { ...fields, examId, externalId });
      }
      return updateItem(apiClient, baseItem.id, {
        ...fields,
        expectedRevision: baseItem.revision,
        expectedStatus: baseItem.status,
      });
    },
    onSuccess: item => queryClient.setQueryData([EDITOR_KEY, 'item', item.id], item),
    onSettled: () => void invalidateQueries(),
  });
}

export function useUpdateItemStatus(): UseMutationResult<number, unknown, StatusChange> {
  const { t } = useTranslation('editor');
  const { apiClient } = useServices();
  const { showToast } = useToast();
  const invalidateQueries = useInvalidateEditorQueries();
  return useMutation({
    mutationFn: request => updateItemStatus(apiClient, request),
    onSuccess(count, { status }) {
      showToast({ tone: 'success', message: t(`statusChange.${status}.done`, { count }) });
      void invalidateQueries();
    },
    onError: useErrorHandler(),
  });
}
