import { useMutation } from '@tanstack/react-query';

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Unlike the query's `isRefetching`, `isRefreshing` is false during a background refetch. */
export function usePullToRefetch(refetch: () => Promise<unknown>): RefreshProps {
  const { mutate, isPending } = useMutation({ mutationFn: () => refetch() });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
