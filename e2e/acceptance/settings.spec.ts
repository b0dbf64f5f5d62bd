import { readFile } from 'node:fs/promises';

import { getButton, openMenuEntry } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi } from '../support/learners';
import { openSetting } from '../support/settings';

test('a passkey added in Settings signs the learner in', async ({ page }) => {
  const { user } = await openAsNewLearner(page, { historyDayCount: 0 });
  await openSetting(page, 'Passkeys');
  await getButton(page, 'Add a passkey').click();
  await expect(getButton(page, 'Remove Browser preview')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Accept and continue').click();

  await getButton(page, 'Use a passkey').click();

  await openMenuEntry(page, 'Settings');
  await expect(getButton(page, /^Edit your name/)).toContainText(user.email);
});

test("the export is a JSON file with the learner's answers", async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0, todayAnswerCount: 3 });
  const downloadEvent = page.waitForEvent('download');

  await openSetting(page, 'Export my data');

  const download = await downloadEvent;
  const accountExport = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(accountExport.attempts).toHaveLength(63);
});

test('deleting the account returns to Welcome and revokes the token', async ({ page }) => {
  const learner = await openAsNewLearner(page, { historyDayCount: 0 });
  await openSetting(page, 'Delete account');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  // This learner was signed in through the API, so Welcome starts with its disclaimer.
  await getButton(page, 'Accept and continue').click();

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await expect(readFromApi(page, learner, '/me')).rejects.toThrow('401');
});

test('a deletion whose response is lost still ends on Welcome as deleted', async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0 });
  await openSetting(page, 'Delete account');
  await page.route('**/api/me', async route => {
    const response = await route.fetch();
    await (route.request().method() === 'DELETE' ? route.abort() : route.fulfill({ response }));
  });

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});
