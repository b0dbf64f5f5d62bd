import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { AppRegistry } from 'react-native';

import type { CrashReporter } from '../deviceTypes';
import { FatalErrorBoundary } from './FatalErrorBoundary';
import { sanitizeError } from './sanitizeError';

// React Native's types declare this global without its members.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

const unconfiguredCrashReporter: CrashReporter = {
  setEnabled: () => undefined,
  recordError: () => undefined,
};

/** Also routes uncaught errors and unhandled rejections through `sanitizeError`. */
export function createCrashReporter(): CrashReporter {
  const hasFirebaseConfig = getApps().length > 0;
  if (!hasFirebaseConfig) {
    return unconfiguredCrashReporter;
  }

  // Read first: getCrashlytics() installs a global handler that reports unfiltered messages.
  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();

  function recordSanitizedError(error: unknown): void {
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      recordError(crashlytics, sanitizeError(error));
    }
  }

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler turns a fatal error into a native crash, which Crashlytics records.
    if (isFatal) {
      defaultErrorHandler(sanitizeError(error), true);
    } else {
      recordSanitizedError(error);
    }
  });
  AppRegistry.setWrapperComponentProvider(() => FatalErrorBoundary);
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => recordSanitizedError(reason),
  });

  return {
    setEnabled(isEnabled) {
      // Crashlytics stores crashes while collection is off and would upload them once it is on.
      if (!crashlytics.isCrashlyticsCollectionEnabled) {
        void deleteUnsentReports(crashlytics);
      }
      void setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError: recordSanitizedError,
  };
}
