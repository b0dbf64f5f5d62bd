import type {
  PasskeyCreateRequest,
  PasskeyCreateResult,
  PasskeyGetRequest,
  PasskeyGetResult,
} from 'react-native-passkey';

import type { Timestamp } from '../../engine/src/index.ts';

export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStorage {
  getCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

/** Both requests resolve to null when the learner dismisses the system prompt. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: PasskeyCreateRequest): Promise<PasskeyCreateResult | null>;
  getCredential(options: PasskeyGetRequest): Promise<PasskeyGetResult | null>;
}

export interface Reminder {
  fireAt: Timestamp;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
  triggerEffect(effect: HapticEffect): void;
}

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileExporter {
  /** Writes `file` to the app's cache directory and opens the share sheet. */
  shareFile(file: ExportFile): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  /** Appends the file to a multipart body without reading it into JavaScript memory. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves to a CSV or XLSX file, or to null when the picker is dismissed. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface CrashReporter {
  setEnabled(isEnabled: boolean): void;
  recordError(error: unknown): void;
}

export interface DeviceInfo {
  getAppVersion(): string;
  getModelName(): string;
}

export interface SystemAppearance {
  /** Applies to the surfaces that the operating system draws, such as the share sheet. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
