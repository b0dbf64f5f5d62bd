import type { Page } from '@playwright/test';

import { answerPracticeQuestions, getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { test } from '../support/fixtures';
import { openAsNewLearner, setEntitlement } from '../support/learners';
import { openSetting } from '../support/settings';

const PRO_LEARNER = { isPro: true, historyDayCount: 0 };

async function captureWithText(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `settings/${name}`);
}

test('settings', async ({ page }) => {
  await openAsNewLearner(page, PRO_LEARNER);
  await openMenuEntry(page, 'Settings');
  await captureWithText(page, 'Passkeys', 'main');
  await getButton(page, /^Appearance/).click();
  await captureWithText(page, 'Dark', 'appearance');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'settings/main-end', getButton(page, 'Sign out'));
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'Sign out?', 'sign-out');
});

test('sign-out with unsynced answers', async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0 });
  await getButton(page, 'Start adaptive session').click();
  await getButton(page, /^End/).waitFor();
  await setAirplaneMode(page, true);
  await answerPracticeQuestions(page, 2);
  await page.reload();
  await openMenuEntry(page, 'Settings');
  await captureWithText(page, 'Passkeys', 'main-offline');
  await getButton(page, 'Sign out').click();
  await captureWithText(page, 'Sign out anyway', 'sign-out-unsynced');
});

for (const [row, text, name] of [
  ['Subscription', 'Your plan', 'subscription-pro'],
  ['Privacy,', 'Never sold', 'privacy'],
  ['About Handa', 'Model-written', 'about'],
  ['Disclaimer', 'Not for patient care', 'legal-disclaimer'],
  ['Terms of Use', 'Fair use', 'legal-terms'],
  ['Privacy Policy', 'What we store', 'legal-privacy'],
] as const) {
  test(name, async ({ page }) => {
    await openAsNewLearner(page, PRO_LEARNER);
    await openSetting(page, row);
    await captureWithText(page, text, name);
  });
}

test('profile', async ({ page }) => {
  await openAsNewLearner(page, PRO_LEARNER);
  await openSetting(page, 'Edit your name');
  await captureWithText(page, 'Display name', 'profile');
  await page.getByRole('textbox').fill('Maria Concepcion Dela Cruz Villanueva-Santos');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'characters or fewer', 'profile-invalid');
});

test('subscription without Pro', async ({ page }) => {
  const learner = await openAsNewLearner(page, { historyDayCount: 0 });
  await openSetting(page, 'Subscription');
  await captureWithText(page, 'Your plan', 'subscription-free');
  await setEntitlement(page, learner, { pro: true, expiresAt: '2027-01-02T00:00:00.000Z' });
  await getButton(page, /^Restore purchases/).click();
  await captureWithText(page, 'Pro ended', 'subscription-ended');
});

test('passkey offer', async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0 });
  await captureScreen(page, 'settings/passkey-offer', getButton(page, 'Not now'));
});

test('public deletion page', async ({ page }) => {
  await page.goto('/api/legal/account-deletion');
  // The server renders this page, so the browser's zoom stands in for the font scale.
  await page.evaluate(() => {
    globalThis.setFontScale = scale => (document.documentElement.style.zoom = String(scale));
  });
  await captureScreen(page, 'settings/public-deletion-page');
});

test('passkeys', async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0 });
  await page.route('**/api/passkeys', route => route.abort(), { times: 1 });
  await openSetting(page, 'Passkeys');
  await captureWithText(page, "That didn't load", 'passkeys-error');
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'Skip the code', 'passkeys-empty');
  await getButton(page, 'Add a passkey').click();
  await captureWithText(page, 'Your passkeys', 'passkeys');
  await getButton(page, /^Remove/).click();
  await captureWithText(page, 'Remove this passkey?', 'passkeys-remove');
  await getButton(page, 'Cancel').click();
  await setAirplaneMode(page, true);
  await captureWithText(page, 'This needs a connection', 'passkeys-offline');
});

test('notifications', async ({ page }) => {
  await openAsNewLearner(page, PRO_LEARNER);
  await openSetting(page, 'Notifications');
  await captureWithText(page, 'Reminder time', 'reminders-off');
  await page.evaluate(() => fakeReminderScheduler.setPermission(false));
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureWithText(page, 'Notifications are off', 'reminders-denied');
  await getButton(page, 'Open phone settings').click();
  await captureScreen(page, 'settings/reminders-on');
});

test('deletion', async ({ page }) => {
  await openAsNewLearner(page, PRO_LEARNER);
  await openSetting(page, 'Delete account');
  await captureWithText(page, 'What gets erased', 'delete');
  await getButton(page, 'Delete my account').click();
  await captureWithText(page, 'Delete for good', 'delete-confirm');
  await getButton(page, 'Delete for good').click();
  await getButton(page, 'Accept and continue').click();
  await captureWithText(page, 'Your account was deleted.', 'deleted');
});
