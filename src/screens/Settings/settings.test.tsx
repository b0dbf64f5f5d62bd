import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { launchTestApp, type TestAppOptions } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderRoute } from '../../../test/renderApp';
import { practiceQuestions } from '../../../test/studyActions';
import type { SettingsParamList } from '../../navigation/routes/settingsRoutes';

const CONSENTING_USER = { user: { tutorConsentAt: '2027-01-02T00:00:00.000Z' } };

async function openScreen(name: keyof SettingsParamList, options?: TestAppOptions) {
  const app = await launchTestApp(options);
  await renderRoute(app, name);
  return app;
}

async function saveName(name: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Display name'), name);
  await pressWhenEnabled('Save');
}

describe('the display name', () => {
  it('appears in Settings after it is saved', async () => {
    await openScreen('Settings');
    await pressWhenEnabled(/^Edit your name/);

    await saveName(' Niño ');

    expect(await screen.findByRole('button', { name: /^Edit your name, Niño,/ })).toBeOnTheScreen();
  });

  it('is refused above 40 characters', async () => {
    await openScreen('Profile');

    await saveName('a'.repeat(41));

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  it('stays in the field when saving fails', async () => {
    const { device } = await openScreen('Profile');
    device.setNetworkMode('unresponsive');

    await saveName('Niño');

    await screen.findByText(/We couldn't reach Handa/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Niño');
  });
});

describe('the reminder', () => {
  it('asks for no permission before it is set', async () => {
    const { services } = await openScreen('Reminders');

    await screen.findByRole('switch', { name: 'Daily reminder' });

    expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('is scheduled for the chosen time', async () => {
    const { services } = await openScreen('Reminders');

    await pressWhenEnabled('12', 'radio');
    await pressWhenEnabled('30', 'radio');
    await pressWhenEnabled('AM', 'radio');

    const [reminders] = services.reminderScheduler.replaceReminders.mock.lastCall;
    expect(reminders[0].fireAt).toBe(Date.parse('2027-01-11T00:30:00-05:00'));
  });

  it("leads to the phone's settings after a denial", async () => {
    const { reminderScheduler } = (await openScreen('Reminders')).services;
    reminderScheduler.requestPermission.mockResolvedValue(false);
    await pressWhenEnabled('Daily reminder', 'switch');

    await pressWhenEnabled('Open phone settings');

    expect(reminderScheduler.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('tutor consent', () => {
  it('is revoked on the server', async () => {
    const { account } = await openScreen('Privacy', CONSENTING_USER);

    await pressWhenEnabled('Share with the AI tutor', 'switch');

    await waitFor(() => expect(account.user.tutorConsentAt).toBeNull());
  });

  it('stays on when the revocation fails', async () => {
    const { device } = await openScreen('Privacy', CONSENTING_USER);
    device.setNetworkMode('unresponsive');

    await pressWhenEnabled('Share with the AI tutor', 'switch');

    await screen.findByText(/We couldn't reach Handa/);
    expect(
      await screen.findByRole('switch', { name: 'Share with the AI tutor', disabled: false }),
    ).toBeChecked();
  });
});

it.each([
  ['Settings', 'Haptics', 'isHapticsEnabled'],
  ['Privacy', 'Crash reports', 'isCrashReportingEnabled'],
] as const)('%s turns off %s', async (screenName, label, settingName) => {
  const { store } = await openScreen(screenName);

  await pressWhenEnabled(label, 'switch');

  expect(store.getState().settings[settingName]).toBe(false);
});

it('warns at sign-out with the count of unsynced answers', async () => {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');
  await practiceQuestions(app, 3);
  await renderRoute(app, 'Settings');

  await pressWhenEnabled('Sign out');

  expect(await screen.findByText("3 answers aren't synced")).toBeOnTheScreen();
});

it('warns that deleting the account does not stop store billing', async () => {
  await renderRoute(await launchTestApp({ isPro: true }), 'DeleteAccount');

  expect(screen.getByText('The store keeps billing you until you cancel there.')).toBeOnTheScreen();
});

it('passes the chosen appearance to the operating system', async () => {
  const app = await launchTestApp();
  await renderRoute(app, 'Settings');
  await pressWhenEnabled(/^Appearance/);

  await pressWhenEnabled('Dark', 'radio');

  expect(app.services.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
});
