import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { test } from '../support/fixtures';
import { openAsNewLearner, openAsTestLogin } from '../support/learners';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('Pro Report Card', async ({ page }) => {
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Mastery');
  await captureScreen(page, 'reports/mastery');
  await captureScreen(
    page,
    'reports/mastery-end',
    page.getByRole('heading', { name: 'By subject' }),
  );
  await openTab(page, 'Trends');
  await captureScreen(page, 'reports/trends');
  await captureScreen(
    page,
    'reports/trends-end',
    page.getByRole('heading', { name: 'Confidence check' }),
  );
  await openTab(page, 'History');
  await captureScreen(page, 'reports/history');
  await getButton(page, 'Session').click();
  await captureScreen(page, 'reports/history-filter');
  await page.getByRole('radio', { name: 'Custom set' }).click();
  await captureScreen(page, 'reports/history-no-match');
  await getButton(page, 'Clear filters').click();
  await getButton(page, 'Date').click();
  await page.getByRole('radio', { name: 'Pick a day' }).click();
  await page.getByRole('dialog', { name: 'Pick a day' }).waitFor();
  await captureScreen(page, 'reports/history-day');
});

test('mock history and Score Report', async ({ page }) => {
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Mocks');
  await captureScreen(page, 'reports/mocks');
  await getButton(page, /^Full mock/)
    .first()
    .click();
  await page.getByRole('heading', { name: 'Your score' }).waitFor();
  await captureScreen(page, 'reports/score-report');
  await captureScreen(
    page,
    'reports/score-report-pace',
    page.getByRole('heading', { name: 'Pace' }),
  );
  await page.getByRole('radio', { name: /^Flagged/ }).click();
  await captureScreen(
    page,
    'reports/score-report-questions',
    page.getByRole('heading', { name: 'Every question' }),
  );
});

test('free Report Card', async ({ page }) => {
  await openAsTestLogin(page, 'free');
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Trends');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'reports/trends-locked');
  await openTab(page, 'Mocks');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'reports/mocks-locked');
  await openTab(page, 'History');
  await captureScreen(page, 'reports/history-free');
});

test('empty Report Card', async ({ page }) => {
  await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await openMenuEntry(page, 'Report Card');
  for (const name of ['Mastery', 'Trends', 'History', 'Mocks']) {
    await openTab(page, name);
    await captureScreen(page, `reports/${name.toLowerCase()}-empty`);
  }
});

test('Report Card without the server', async ({ page }) => {
  await page.route('**/api/reports/trends*', () => undefined);
  await page.route('**/api/reports/mocks*', route => route.abort());
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Trends');
  await captureScreen(page, 'reports/trends-loading');
  await openTab(page, 'Mocks');
  await captureScreen(page, 'reports/mocks-error');
  await setAirplaneMode(page, true);
  await openTab(page, 'History');
  await captureScreen(page, 'reports/history-offline');
});
