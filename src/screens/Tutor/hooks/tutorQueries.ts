export const FIRST_PAGE_CURSOR: number | null = null;

export const QUOTA_QUERY_KEY = ['tutor', 'quota'];
export const THREADS_QUERY_KEY = ['tutor', 'threads'];

/** A prefix of `getExchangesQueryKey`, so removing it removes the thread's messages too. */
export function getThreadQueryKey(threadId: string): string[] {
  return ['tutor', 'thread', threadId];
}

export function getExchangesQueryKey(threadId: string): string[] {
  return [...getThreadQueryKey(threadId), 'exchanges'];
}
