import { getButton, openMenuEntry } from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';

test('an exam that is removed and added again keeps its diagnostic', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 0 });
  await openMenuEntry(page, 'My exams');
  await getButton(page, 'Remove PNLE').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No exams yet')).toBeVisible();

  await getButton(page, 'Add an exam').click();
  await page.getByRole('checkbox', { name: 'PNLE' }).click();
  await getButton(page, 'Save 1 exam').click();

  await expect(
    page.getByText(/^[<>]?\d+% chance to pass$/).filter({ visible: true }),
  ).toBeVisible();
});

test('a downloaded exam is still on the phone after a restart in airplane mode', async ({
  page,
}) => {
  await openAsNewLearner(page, { examIds: ['pnle'], isPro: true });
  await openMenuEntry(page, 'My exams');
  await getButton(page, /^Download for offline/).click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await setAirplaneMode(page, true);

  await restartApp(page);
  await openMenuEntry(page, 'My exams');

  await expect(page.getByText('Ready offline')).toBeVisible();
});
