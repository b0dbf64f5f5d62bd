import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { EDITOR_KEY } from './editorCache';

interface OffsetPage {
  totalCount: number;
  nextOffset: number | null;
}

/** The pages that have been loaded so far. */
export type PagedEntriesQuery<Entry> = UseInfiniteQueryResult<{
  entries: Entry[];
  totalCount: number;
}>;

export function usePagedEntries<Page extends OffsetPage, Entry extends { id: string }>(
  queryKey: unknown[],
  fetchPage: (offset: number) => Promise<Page>,
  getEntries: (page: Page) => Entry[],
): PagedEntriesQuery<Entry> {
  return useInfiniteQuery({
    queryKey: [EDITOR_KEY, ...queryKey],
    queryFn: ({ pageParam: offset }) => fetchPage(offset),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select({ pages }) {
      // Pages are cut by offset, so an entry repeats when another editor's change shifts them.
      const entryById = new Map(pages.flatMap(getEntries).map(entry => [entry.id, entry]));
      return { entries: [...entryById.values()], totalCount: pages[0]?.totalCount ?? 0 };
    },
    gcTime: 0,
  });
}
