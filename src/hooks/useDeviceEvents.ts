import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { updateClock } from '../store/clock/thunks';
import { handleAppForeground, handleConnectionChange } from '../store/sync/deviceThunks';
import { useAppDispatch } from './useStore';

/** Bounds how late the daily counter, due reviews and Pro's expiry follow the clock. */
const CLOCK_UPDATE_INTERVAL_MS = 15_000;

// NetInfo's reachability probe would call a third-party host; a failed sync gives the same signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Feeds the clock, the connection state and returns to the foreground into the store. */
export function useDeviceEvents(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const clockTimer = setInterval(() => dispatch(updateClock()), CLOCK_UPDATE_INTERVAL_MS);
    return () => clearInterval(clockTimer);
  }, [dispatch]);

  useEffect(
    () =>
      NetInfo.addEventListener(networkState => {
        // `isConnected` is null while the state is unknown.
        const isConnected = networkState.isConnected !== false;
        onlineManager.setOnline(isConnected);
        dispatch(handleConnectionChange(isConnected));
      }),
    [dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void dispatch(handleAppForeground());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
