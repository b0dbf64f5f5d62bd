import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createApiClient } from '../api/apiClient';
import { createQueryClient } from '../api/queryClient';
import type { Clock, Services } from '../types';
import { createBilling } from './billing';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { fileExporter } from './fileExporter';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { passkeyClient } from './passkeyClient';
import { createReminderScheduler } from './reminderScheduler';
import NativeBuildSettings from './specs/NativeBuildSettings';
import { splashScreen } from './splashScreen';
import { systemAppearance } from './systemAppearance';
import { tokenStorage } from './tokenStorage';

const clock: Clock = { now: () => Date.now() };

/** A service that is passed in is never created here, so its global handlers are not installed. */
export function createNativeServices({
  crashReporter = createCrashReporter(),
  billing = createBilling(),
}: Partial<Pick<Services, 'billing' | 'crashReporter'>> = {}): Services {
  return {
    apiClient: createApiClient(NativeBuildSettings.getApiUrl()),
    billing,
    clock,
    crashReporter,
    deviceInfo,
    fileExporter,
    filePicker,
    haptics,
    openStorage: createAsyncStorage,
    passkeyClient,
    queryClient: createQueryClient(),
    reminderScheduler: createReminderScheduler(clock),
    splashScreen,
    systemAppearance,
    tokenStorage,
  };
}
