import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { restartApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi, setEntitlement } from '../support/learners';
import { openSetting } from '../support/settings';

const SUBSCRIBE_LABEL = 'Subscribe for ₱1,990 a year';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('check 3: at 20 answers practice opens the Paywall, and mastery still opens', async ({
  page,
}) => {
  await openAsNewLearner(page, { historyDayCount: 0, todayAnswerCount: 20 });

  await getButton(page, 'Start adaptive session').click();
  await expect(page.getByRole('heading', { name: 'Keep going with Pro' })).toBeVisible();

  await getButton(page, 'Close').click();
  await openMenuEntry(page, 'Report Card');
  await expect(page.getByRole('tab', { name: 'Mastery', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By subject' })).toBeVisible();
});

test('check 11: trends open the Paywall after Pro expires, and history remains after renewing', async ({
  page,
}) => {
  const learner = await openAsNewLearner(page, { isPro: true, historyDayCount: 4 });
  const scoreTrend = page.getByLabel(/^Score trend: from/);
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Trends');
  const expectedSummary = String(await scoreTrend.getAttribute('aria-label'));

  await setEntitlement(page, learner, { pro: true, expiresAt: new Date().toISOString() });
  await restartApp(page);
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Trends');
  await expect(page.getByRole('heading', { name: 'See more with Pro' })).toBeVisible();

  await getButton(page, SUBSCRIBE_LABEL).click();
  await getButton(page, 'Continue').click();
  await openTab(page, 'Trends');
  await expect(scoreTrend).toHaveAccessibleName(expectedSummary);
});

test('a purchase lifts the daily limit', async ({ page }) => {
  await openAsNewLearner(page, { historyDayCount: 0, todayAnswerCount: 20 });
  await getButton(page, 'Start adaptive session').click();

  await getButton(page, SUBSCRIBE_LABEL).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start adaptive session').click();

  await expect(getButton(page, /^End/)).toBeVisible();
});

test('an expiry that the store reports ends Pro on the server', async ({ page }) => {
  const learner = await openAsNewLearner(page, { historyDayCount: 0 });
  await openSetting(page, 'Subscription');
  await page.evaluate(() => fakeBilling.grantPro());
  await expect(page.getByRole('heading', { name: 'Handa Pro' })).toBeVisible();

  await page.evaluate(() => fakeBilling.expirePro());

  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
  expect(await readFromApi(page, learner, '/entitlements')).toHaveProperty('pro', false);
});
