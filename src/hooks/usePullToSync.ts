import { synchronize } from '../store/sync/thunks';
import { type RefreshProps, usePullToRefetch } from './usePullToRefetch';
import { useAppDispatch } from './useStore';

/** Returns the pull-to-refresh props of a screen that shows synced data. */
export function usePullToSync(): RefreshProps {
  const dispatch = useAppDispatch();
  return usePullToRefetch(() => dispatch(synchronize()));
}
