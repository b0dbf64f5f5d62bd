import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getTrends,
  type HistoryEntry,
  type HistoryPage,
  type HistoryQuery,
  listHistory,
  listMocks,
  type MockSummary,
  type Trends,
} from '../services/api/reportsApi';
import { selectIsPro } from '../store/account/selectors';
import { selectIsOutboxEmpty } from '../store/outbox/selectors';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const REPORTS_KEY = 'reports';

/** Refetches the reports once the answers given on this phone have reached the server. */
function useRefetchAfterUpload(): void {
  const queryClient = useQueryClient();
  const uploadedSequence = useAppSelector(state =>
    selectIsOutboxEmpty(state) ? state.outbox.nextSequence : null,
  );
  useEffect(() => {
    if (uploadedSequence === null) {
      return;
    }
    void queryClient.invalidateQueries({ queryKey: [REPORTS_KEY] }, { cancelRefetch: false });
  }, [queryClient, uploadedSequence]);
}

function joinPages({ pages }: InfiniteData<HistoryPage>): HistoryEntry[] {
  return pages.flatMap(page => page.entries);
}

export function useAnswerHistory(query: HistoryQuery): UseInfiniteQueryResult<HistoryEntry[]> {
  const { apiClient } = useServices();
  useRefetchAfterUpload();
  return useInfiniteQuery({
    queryKey: [REPORTS_KEY, 'history', query],
    queryFn: ({ pageParam: cursor }) => listHistory(apiClient, { ...query, cursor }),
    initialPageParam: query.cursor,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    // A cached list would be refetched page by page, however far it had been scrolled.
    gcTime: 0,
  });
}

export function useTrends(examId: string): UseQueryResult<Trends> {
  const { apiClient } = useServices();
  useRefetchAfterUpload();
  return useQuery({
    queryKey: [REPORTS_KEY, 'trends', examId],
    queryFn: () => getTrends(apiClient, examId),
  });
}

export function useMockHistory(examId: string): UseQueryResult<MockSummary[]> {
  const { apiClient } = useServices();
  useRefetchAfterUpload();
  return useQuery({
    queryKey: [REPORTS_KEY, 'mocks', examId],
    queryFn: () => listMocks(apiClient, examId),
    enabled: useAppSelector(selectIsPro),
  });
}
