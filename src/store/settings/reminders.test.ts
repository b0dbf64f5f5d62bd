import { launchTestApp, type TestApp } from '../../../test/launchTestApp';
import { practiceQuestions, WRONG_DRAFT } from '../../../test/studyActions';
import type { Reminder } from '../../services/deviceTypes';
import { formatIsoTime } from '../../utils/localDate';
import { rescheduleReminders } from './reminders';
import { settingsChanged } from './slice';

async function scheduleReminders({ services, store }: TestApp): Promise<Reminder[]> {
  store.dispatch(settingsChanged({ isReminderEnabled: true }));
  await store.dispatch(rescheduleReminders());
  return services.reminderScheduler.replaceReminders.mock.lastCall[0];
}

it.each([
  ['2027-03-13T17:00:00Z', ['2027-03-14T00:00:00.000Z', '2027-03-14T23:00:00.000Z']],
  ['2027-11-06T17:00:00Z', ['2027-11-06T23:00:00.000Z', '2027-11-08T00:00:00.000Z']],
])('keeps 19:00 in New York across the clock change after %s', async (now, expectedTimes) => {
  const app = await launchTestApp();
  app.clock.setTime(now);

  const reminders = await scheduleReminders(app);

  expect(reminders.slice(0, 2).map(({ fireAt }) => formatIsoTime(fireAt))).toEqual(expectedTimes);
});

it("starts tomorrow once today's time has come", async () => {
  const app = await launchTestApp();
  app.clock.setTime('2027-01-10T19:00:00-05:00');

  const [reminder] = await scheduleReminders(app);

  expect(reminder?.fireAt).toBe(Date.parse('2027-01-11T19:00:00-05:00'));
});

it('gives each day the count that is due by then', async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 2, WRONG_DRAFT);

  const reminders = await scheduleReminders(app);

  expect(reminders.slice(2, 4)).toMatchObject([
    { title: 'Time to practice' },
    { title: '2 reviews are due' },
  ]);
});

it('schedules nothing without permission', async () => {
  const app = await launchTestApp();
  app.services.reminderScheduler.hasPermission.mockResolvedValue(false);

  expect(await scheduleReminders(app)).toEqual([]);
});

it('schedules nothing without an exam', async () => {
  expect(await scheduleReminders(await launchTestApp({ enrolledExamIds: [] }))).toEqual([]);
});
