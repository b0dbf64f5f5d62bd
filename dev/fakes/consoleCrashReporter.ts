import type { CrashReporter } from '../../src/services/deviceTypes';

export const consoleCrashReporter: CrashReporter = {
  setEnabled: () => undefined,
  recordError: error => console.error(error),
};
