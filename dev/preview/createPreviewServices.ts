import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '../../package.json';
import { createApiClient } from '../../src/services/api/apiClient';
import { createQueryClient } from '../../src/services/api/queryClient';
import type { Services } from '../../src/services/types';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeReminderScheduler } from '../fakes/createFakeReminderScheduler';
import { browserFileExporter, browserFilePicker } from './browserFiles';
import { browserPasskeyClient } from './browserPasskeyClient';
import { browserTokenStorage } from './browserTokenStorage';

/** Vite proxies this path to the server. */
const API_PATH = '/api';

export function createPreviewServices(): Services {
  return {
    apiClient: createApiClient(API_PATH),
    billing: createFakeBilling(),
    clock: { now: () => Date.now() },
    crashReporter: consoleCrashReporter,
    deviceInfo: { getAppVersion: () => version, getModelName: () => 'Browser preview' },
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    haptics: { triggerEffect: () => undefined },
    openStorage: createAsyncStorage,
    passkeyClient: browserPasskeyClient,
    queryClient: createQueryClient(),
    reminderScheduler: createFakeReminderScheduler(),
    splashScreen: { hide: async () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    tokenStorage: browserTokenStorage,
  };
}
