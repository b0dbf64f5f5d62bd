import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  listTutorExchanges,
  type TutorExchange,
  type TutorExchangeList,
} from '../../../services/api/tutorApi';
import { selectUnsentMessage } from '../../../store/tutor/selectors';
import { unsentMessageRemoved } from '../../../store/tutor/slice';
import { FIRST_PAGE_CURSOR, getExchangesQueryKey } from './tutorQueries';

export type ExchangesQuery = UseInfiniteQueryResult<TutorExchange[]>;
type ExchangePages = InfiniteData<TutorExchangeList>;

function listOldestFirst({ pages }: ExchangePages): TutorExchange[] {
  return pages.flatMap(page => page.exchanges).reverse();
}

/** Loads a thread's exchanges, and removes its unsent message once they include the reply to it. */
export function useTutorExchanges(threadId: string, isEnabled = true): ExchangesQuery {
  const { apiClient } = useServices();
  const dispatch = useAppDispatch();
  const unsentId = useAppSelector(state => selectUnsentMessage(state, threadId)?.id);
  const query = useInfiniteQuery({
    queryKey: getExchangesQueryKey(threadId),
    queryFn: ({ pageParam }) => listTutorExchanges(apiClient, threadId, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
    select: listOldestFirst,
    enabled: isEnabled,
  });

  const isAnswered = query.data?.some(({ message }) => message.id === unsentId) ?? false;
  useEffect(() => {
    if (isAnswered) {
      dispatch(unsentMessageRemoved(threadId));
    }
  }, [dispatch, isAnswered, threadId]);

  return query;
}

export async function cacheExchange(
  queryClient: QueryClient,
  threadId: string,
  exchange: TutorExchange,
): Promise<void> {
  const queryKey = getExchangesQueryKey(threadId);
  // A request that started before the exchange was stored would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const cached = queryClient.getQueryData<ExchangePages>(queryKey);
  const [newestPage = { exchanges: [], nextCursor: null }, ...olderPages] = cached?.pages ?? [];
  const otherExchanges = newestPage.exchanges.filter(({ reply }) => reply.id !== exchange.reply.id);
  queryClient.setQueryData<ExchangePages>(queryKey, {
    pages: [{ ...newestPage, exchanges: [exchange, ...otherExchanges] }, ...olderPages],
    pageParams: cached?.pageParams ?? [FIRST_PAGE_CURSOR],
  });
  if (!cached) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
