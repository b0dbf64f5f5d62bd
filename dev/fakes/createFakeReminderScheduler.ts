import type { Reminder, ReminderScheduler } from '../../src/services/deviceTypes';

interface FakeReminderScheduler extends ReminderScheduler {
  listReminders(): Reminder[];
  setPermission(isGranted: boolean): void;
}

declare global {
  /** For the debugger's console and the end-to-end tests. */
  var fakeReminderScheduler: FakeReminderScheduler;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  let scheduledReminders: Reminder[] = [];
  let isPermissionGranted = true;

  globalThis.fakeReminderScheduler = {
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    // Acts as a learner who allows notifications in the system settings.
    async openNotificationSettings() {
      isPermissionGranted = true;
    },

    listReminders: () => scheduledReminders,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
  return globalThis.fakeReminderScheduler;
}
