import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../../../hooks/useServices';
import { useAppSelector } from '../../../../hooks/useStore';
import { listTutorThreads, type TutorThread } from '../../../../services/api/tutorApi';
import type { UnsentMessage } from '../../../../store/tutor/slice';
import { FIRST_PAGE_CURSOR, THREADS_QUERY_KEY } from '../../hooks/tutorQueries';

interface TutorThreads {
  /** Threads with an unsent message come first, whether or not the server has them. */
  threads: TutorThread[];
  query: UseInfiniteQueryResult;
}

function buildUnsentThread({ context, language, text, createdAt }: UnsentMessage): TutorThread {
  const item = context.question?.item;
  return {
    id: context.threadId,
    examId: context.examId,
    itemId: item?.id ?? null,
    language,
    title: item?.stem ?? text,
    preview: item ? text : '',
    createdAt,
    updatedAt: createdAt,
  };
}

export function useTutorThreads(): TutorThreads {
  const { apiClient } = useServices();
  const unsentByThreadId = useAppSelector(state => state.tutor.unsentByThreadId);
  const query = useInfiniteQuery({
    queryKey: THREADS_QUERY_KEY,
    queryFn: ({ pageParam }) => listTutorThreads(apiClient, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
  });

  const threads = useMemo(() => {
    const storedThreads = query.data?.pages.flatMap(page => page.threads) ?? [];
    const unsentThreads = Object.entries(unsentByThreadId).map(
      ([threadId, message]) =>
        storedThreads.find(({ id }) => id === threadId) ?? buildUnsentThread(message),
    );
    return [...unsentThreads, ...storedThreads.filter(({ id }) => !(id in unsentByThreadId))];
  }, [query.data, unsentByThreadId]);

  return { threads, query };
}
