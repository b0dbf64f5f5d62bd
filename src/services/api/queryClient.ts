import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default timer, a second tap can arrive before a pending mutation disables its button.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request already waits 15 s, so a failure is shown at once with a retry button.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
