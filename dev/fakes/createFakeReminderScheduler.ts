import type { ReminderScheduler } from '../../src/services/deviceTypes';

export function createFakeReminderScheduler(): ReminderScheduler {
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    replaceReminders: async () => undefined,
    openNotificationSettings: async () => undefined,
  };
}
