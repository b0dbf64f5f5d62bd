import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { brand } from '../../theme/brand';
import type { Reminder, ReminderScheduler } from '../deviceTypes';
import type { Clock } from '../types';

/** MainApplication.kt creates this channel. */
const ANDROID_CHANNEL_ID = 'reminders';
/** Notifee throws if the timestamp has passed by the time it validates the trigger. */
const MIN_LEAD_TIME_MS = 1000;

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return false;
  }
  const isChannelBlocked = await notifee.isChannelBlocked(ANDROID_CHANNEL_ID);
  return !isChannelBlocked;
}

async function scheduleReminder({ fireAt, title, body }: Reminder): Promise<void> {
  const android = {
    channelId: ANDROID_CHANNEL_ID,
    color: brand.lime,
    pressAction: { id: 'default' },
    smallIcon: 'ic_notification',
  };
  // Without `alarmManager` the trigger uses WorkManager, which needs no exact-alarm permission.
  await notifee.createTriggerNotification(
    { title, body, android, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt },
  );
}

export function createReminderScheduler(clock: Clock): ReminderScheduler {
  let previousReplacement: Promise<unknown> = Promise.resolve();

  // Notifee requires a background handler. A tap only opens the app, so it has no work.
  notifee.onBackgroundEvent(async () => undefined);

  async function rescheduleReminders(reminders: Reminder[]): Promise<void> {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      if (reminder.fireAt - clock.now() >= MIN_LEAD_TIME_MS) {
        await scheduleReminder(reminder);
      }
    }
  }

  return {
    hasPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return hasPermission();
    },

    // Calls run in order: interleaved calls would leave both lists scheduled.
    replaceReminders(reminders) {
      const replacement = previousReplacement.then(() => rescheduleReminders(reminders));
      previousReplacement = Promise.allSettled([replacement]);
      return replacement;
    },

    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
