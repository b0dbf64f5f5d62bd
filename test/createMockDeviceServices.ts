import { createFakeBilling } from '../dev/fakes/createFakeBilling';

export function createMockDeviceServices() {
  return {
    billing: createFakeBilling(),
    crashReporter: { setEnabled: jest.fn(), recordError: jest.fn() },
    deviceInfo: { getAppVersion: () => '1.0.0', getModelName: () => 'Pixel 9' },
    fileExporter: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    filePicker: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    haptics: { triggerEffect: jest.fn() },
    passkeyClient: {
      isSupported: jest.fn().mockReturnValue(true),
      createCredential: jest.fn().mockResolvedValue(null),
      getCredential: jest.fn().mockResolvedValue(null),
    },
    reminderScheduler: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      replaceReminders: jest.fn().mockResolvedValue(undefined),
      openNotificationSettings: jest.fn().mockResolvedValue(undefined),
    },
    splashScreen: { hide: jest.fn().mockResolvedValue(undefined) },
    systemAppearance: { setAppearance: jest.fn() },
  };
}
