import { answerPracticeQuestions, getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { restartApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';

function breakStorage() {
  IDBDatabase.prototype.transaction = () => {
    throw new DOMException('The storage is full', 'QuotaExceededError');
  };
}

/** The preview's crash reporter logs the errors that these tests cause on purpose. */
function ignoreLoggedErrors() {
  console.error = () => undefined;
}

test('restoring an account', async ({ page }) => {
  await page.route('/api/progress*', () => undefined);
  await openAsNewLearner(page);

  await expect(page.getByText('Getting everything ready')).toBeVisible();
  await captureScreen(page, 'launch/restore');
});

test('a failed restore', async ({ page }) => {
  await page.route('/api/progress*', route => route.abort());
  await openAsNewLearner(page);

  await expect(page.getByText("We couldn't load your account")).toBeVisible();
  await captureScreen(page, 'launch/restore-error');
});

test('unreadable storage', async ({ page }) => {
  await page.addInitScript(ignoreLoggedErrors);
  await page.addInitScript(breakStorage);
  await page.goto('/');

  await expect(page.getByText("We couldn't open your saved work")).toBeVisible();
  await captureScreen(page, 'launch/storage-error');
});

test('a failed write', async ({ page }) => {
  await page.addInitScript(ignoreLoggedErrors);
  await openAsNewLearner(page, { historyDayCount: 0 });
  await getButton(page, 'Open menu').waitFor();
  await page.evaluate(breakStorage);
  await getButton(page, 'Not now').click();

  await expect(page.getByText("This phone can't save right now.")).toBeVisible();
  await captureScreen(page, 'launch/write-failed');
});

test('a rejected answer', async ({ page }) => {
  await page.route('**/api/attempts', route =>
    route.fulfill({ status: 400, json: { code: 'invalid_request', message: 'Invalid attempt' } }),
  );
  await openAsNewLearner(page, { historyDayCount: 0 });
  await getButton(page, 'Start adaptive session').click();
  await answerPracticeQuestions(page, 1);
  await restartApp(page);

  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'launch/rejected');
});

test('a crash', async ({ page }) => {
  await page.addInitScript(ignoreLoggedErrors);
  await page.route('**/api/reports/trends*', route => route.fulfill({ json: {} }));
  await openAsNewLearner(page, { isPro: true, historyDayCount: 0 });
  await openMenuEntry(page, 'Report Card');
  await page.getByRole('tab', { name: 'Trends' }).click();

  await expect(getButton(page, 'Reopen Handa')).toBeVisible();
  await captureScreen(page, 'launch/crash');
});
