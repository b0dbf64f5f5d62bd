import { useQueryClient } from '@tanstack/react-query';

/** The first element of the key of every editor query. */
export const EDITOR_KEY = 'editor';

/** The pages that have been loaded so far. */
export interface PagedEntries<Entry> {
  entries: Entry[];
  totalCount: number;
}

/** Pages are cut by offset, so an entry repeats when another editor's change shifts them. */
export function joinPages<Page extends { totalCount: number }, Entry extends { id: string }>(
  pages: Page[],
  getEntries: (page: Page) => Entry[],
): PagedEntries<Entry> {
  const entryById = new Map(pages.flatMap(getEntries).map(entry => [entry.id, entry]));
  return { entries: [...entryById.values()], totalCount: pages[0]?.totalCount ?? 0 };
}

/** Any change can affect the counts, lists and badges of the other editor screens. */
export function useInvalidateEditorQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [EDITOR_KEY] });
}
