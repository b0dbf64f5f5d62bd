import { enterAnyAnswer, getButton, openMenuEntry } from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';

test("Home counts today's answers against the free cap", async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], todayAnswerCount: 12 });

  await expect(page.getByText('12 / 20 free', { exact: true })).toBeVisible();
});

test('Home shows the forecast after a restart in airplane mode', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 0 });
  await expect(getButton(page, 'Start adaptive session')).toBeVisible();
  await setAirplaneMode(page, true);

  await restartApp(page);

  await expect(page.getByText(/^[<>]?\d+% chance to pass$/)).toBeVisible();
});

test('the Review Queue starts a run of due questions', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 4 });
  await openMenuEntry(page, 'Review queue');

  await getButton(page, 'Start review').click();
  await enterAnyAnswer(page);

  await expect(getButton(page, 'Check answer')).toBeEnabled();
});
