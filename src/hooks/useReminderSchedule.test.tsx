import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { launchTestApp } from '../../test/launchTestApp';
import { practiceQuestions, WRONG_DRAFT } from '../../test/studyActions';
import { signOut } from '../store/auth/thunks';
import { settingsChanged } from '../store/settings/slice';
import { useReminderSchedule } from './useReminderSchedule';

async function launchWithReminder() {
  const app = await launchTestApp();
  app.store.dispatch(settingsChanged({ isReminderEnabled: true }));
  const { unmountAsync } = await renderHookAsync(useReminderSchedule, {
    wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
  });
  return { app, unmountAsync, replaceReminders: app.services.reminderScheduler.replaceReminders };
}

it('schedules 14 days at launch', async () => {
  const { replaceReminders } = await launchWithReminder();

  expect(replaceReminders.mock.lastCall[0]).toHaveLength(14);
});

it('does not reschedule after an answer', async () => {
  const { app, replaceReminders } = await launchWithReminder();

  await act(() => practiceQuestions(app, 1));

  expect(replaceReminders).toHaveBeenCalledTimes(1);
});

it('updates the due counts when the learner leaves the app', async () => {
  const { app, replaceReminders } = await launchWithReminder();
  await act(() => practiceQuestions(app, 1, WRONG_DRAFT));
  const appStateListener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  await act(async () => appStateListener?.('background'));

  expect(replaceReminders.mock.lastCall[0].at(-1).title).toBe('1 review is due');
});

it('cancels the reminders at sign-out', async () => {
  const { app, replaceReminders, unmountAsync } = await launchWithReminder();

  await act(() => app.store.dispatch(signOut()));
  await unmountAsync();

  expect(replaceReminders).toHaveBeenLastCalledWith([]);
});

it('keeps the reminders when the app unmounts while signed in', async () => {
  const { replaceReminders, unmountAsync } = await launchWithReminder();

  await unmountAsync();

  expect(replaceReminders.mock.lastCall[0]).toHaveLength(14);
});
