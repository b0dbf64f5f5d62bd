import { useMutation } from '@tanstack/react-query';

import { synchronize } from '../store/sync/thunks';
import { useAppDispatch } from './useStore';

/** Returns the pull-to-refresh props of a screen that shows synced data. */
export function usePullToSync(): { isRefreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const { mutate, isPending } = useMutation({ mutationFn: () => dispatch(synchronize()) });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
