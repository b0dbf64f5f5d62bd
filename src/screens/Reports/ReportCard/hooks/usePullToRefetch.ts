import { useMutation } from '@tanstack/react-query';

/** Unlike the query's `isRefetching`, `isRefreshing` is false during a background refetch. */
export function usePullToRefetch(refetch: () => Promise<unknown>): {
  isRefreshing: boolean;
  onRefresh: () => void;
} {
  const { mutate, isPending } = useMutation({ mutationFn: () => refetch() });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
