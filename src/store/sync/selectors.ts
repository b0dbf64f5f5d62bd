import type { RootState } from '../types';

/** The phone has no network. Features that need the server show "You're offline". */
export function selectIsOffline(state: RootState): boolean {
  return !state.sync.isConnected;
}

/** False also when the phone has a network but the last sync failed. */
export function selectIsServerReachable({ sync }: RootState): boolean {
  return sync.isConnected && sync.consecutiveFailureCount === 0;
}
