import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { Timestamp } from '../../engine/src/index.ts';
import type { ApiClient } from './api/apiClient';
import type { Billing } from './billingTypes';
import type {
  CrashReporter,
  DeviceInfo,
  FileExporter,
  FilePicker,
  Haptics,
  PasskeyClient,
  ReminderScheduler,
  SplashScreen,
  SystemAppearance,
  TokenStorage,
} from './deviceTypes';

export interface Clock {
  now(): Timestamp;
}

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

/** Everything outside the JavaScript runtime that the app uses. An entry point builds one. */
export interface Services {
  apiClient: ApiClient;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  haptics: Haptics;
  openStorage(databaseName: string): KeyValueStorage;
  passkeyClient: PasskeyClient;
  queryClient: QueryClient;
  reminderScheduler: ReminderScheduler;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  tokenStorage: TokenStorage;
}
