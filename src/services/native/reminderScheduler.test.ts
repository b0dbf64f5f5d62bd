import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotifications: jest.fn(async () => {
    mockTriggers = [];
  }),
  createTriggerNotification: jest.fn(async (_notification, trigger) => mockTriggers.push(trigger)),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

let mockTriggers = [];
const scheduler = createReminderScheduler({ now: () => 10_000 });

function buildReminder(fireAt: number) {
  return { fireAt, title: 'Time to review', body: '5 questions are due' };
}

function setPermission(
  authorizationStatus: AuthorizationStatus,
  { isChannelBlocked = false } = {},
) {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({ authorizationStatus });
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(isChannelBlocked);
}

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('maps the authorization status %s to %p', async (status, expectedPermission) => {
  setPermission(AuthorizationStatus[status]);

  expect(await scheduler.hasPermission()).toBe(expectedPermission);
});

it('has no permission while the Android channel is blocked', async () => {
  setPermission(AuthorizationStatus.AUTHORIZED, { isChannelBlocked: true });

  expect(await scheduler.hasPermission()).toBe(false);
});

it('returns the permission that the prompt granted', async () => {
  setPermission(AuthorizationStatus.NOT_DETERMINED);
  jest
    .mocked(notifee.requestPermission)
    .mockImplementation(async () => setPermission(AuthorizationStatus.AUTHORIZED));

  expect(await scheduler.requestPermission()).toBe(true);
});

it('schedules a reminder without an exact alarm', async () => {
  await scheduler.replaceReminders([buildReminder(20_000)]);

  expect(mockTriggers).toEqual([{ type: 0, timestamp: 20_000 }]);
});

it('skips reminders that are past or less than a second away', async () => {
  await scheduler.replaceReminders([9000, 10_999, 11_000].map(buildReminder));

  expect(mockTriggers).toMatchObject([{ timestamp: 11_000 }]);
});

it('keeps only the last list when two replacements overlap', async () => {
  await Promise.all([
    scheduler.replaceReminders([buildReminder(20_000), buildReminder(30_000)]),
    scheduler.replaceReminders([buildReminder(40_000)]),
  ]);

  expect(mockTriggers).toMatchObject([{ timestamp: 40_000 }]);
});

it('schedules again after a failed replacement', async () => {
  jest
    .mocked(notifee.cancelTriggerNotifications)
    .mockRejectedValueOnce(new Error('Database locked'));
  await expect(scheduler.replaceReminders([])).rejects.toThrow('Database locked');

  await scheduler.replaceReminders([buildReminder(50_000)]);

  expect(mockTriggers).toMatchObject([{ timestamp: 50_000 }]);
});

it.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
] as const)('opens the system settings on %s', async (platform, openSettings) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await scheduler.openNotificationSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
