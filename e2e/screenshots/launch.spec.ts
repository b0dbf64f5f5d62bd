import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';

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
