import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';
import { openSetting } from '../support/settings';

async function capturePurchase(page: Page, expectedText: string, name: string) {
  await getButton(page, /^Subscribe for/).click();
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, `paywall/${name}`);
}

test.beforeEach(({ page }) => openAsNewLearner(page, { historyDayCount: 0, todayAnswerCount: 20 }));

test('the daily limit and each result of a purchase', async ({ page }) => {
  await getButton(page, 'Start adaptive session').click();
  await getButton(page, /^Subscribe for/).waitFor();
  await captureScreen(page, 'paywall/daily-limit');

  await page.evaluate(() => fakeBilling.setFailure('billing_unavailable'));
  await capturePurchase(page, "This phone can't make purchases.", 'failed');

  await page.evaluate(() => fakeBilling.setFailure(null));
  await page.evaluate(() => fakeBilling.setPurchaseStatus('cancelled'));
  await capturePurchase(page, 'Purchase canceled.', 'cancelled');

  await page.evaluate(() => fakeBilling.setPurchaseStatus('pending'));
  await capturePurchase(page, 'Waiting for your payment.', 'pending');

  await page.evaluate(() => fakeBilling.grantPro());
  await page.getByText('You have Handa Pro').waitFor();
  await captureScreen(page, 'paywall/active');
});

test('the Report Card and an unverified payment', async ({ page }) => {
  await openMenuEntry(page, 'Report Card');
  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await captureScreen(page, 'paywall/report-card');
  await page.route('**/api/purchases', route => route.abort());
  await capturePurchase(page, 'Your payment went through.', 'unverified');
});

test('loading and offline', async ({ page }) => {
  await openSetting(page, 'Subscription');
  await page.evaluate(() => fakeBilling.setFailure('unresponsive'));
  await getButton(page, 'See Pro plans').click();
  await getButton(page, 'Subscribe').waitFor();
  await captureScreen(page, 'paywall/loading');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'paywall/offline');
});

test('a store without plans', async ({ page }) => {
  await getButton(page, /^Mock exam/).waitFor();
  await page.evaluate(() => fakeBilling.setFailure('store_error'));
  await getButton(page, /^Mock exam/).click();
  await page.getByText("Plans didn't load").waitFor();
  await captureScreen(page, 'paywall/error');
});
