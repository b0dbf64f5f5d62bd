import { useEffect } from 'react';

import { loadStoredState } from '../store/auth/thunks';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Loads the stored state behind the splash screen, then applies the crash-report setting. */
export function useAppLaunch(): void {
  const dispatch = useAppDispatch();
  const { crashReporter, splashScreen } = useServices();
  const status = useAppSelector(state => state.auth.status);
  const isCrashReportingEnabled = useAppSelector(state => state.settings.isCrashReportingEnabled);
  const isLoading = status === 'loading';
  const areSettingsLoaded = !isLoading && status !== 'storageError';

  useEffect(() => {
    if (isLoading) {
      void dispatch(loadStoredState());
    } else {
      void splashScreen.hide();
    }
  }, [dispatch, isLoading, splashScreen]);

  useEffect(() => {
    if (areSettingsLoaded) {
      crashReporter.setEnabled(isCrashReportingEnabled);
    }
  }, [areSettingsLoaded, crashReporter, isCrashReportingEnabled]);
}
