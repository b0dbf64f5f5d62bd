import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { test } from '../support/fixtures';
import { openAsNewLearner, openAsTestLogin } from '../support/learners';
import { scrollToHeading } from '../support/testActions';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('Pro Report Card', async ({ page }) => {
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Report Card');
  await openTab(page, 'Mastery');
  await captureScreen(page, 'reports/mastery');
  await scrollToHeading(page, 'By subject');
  await captureScreen(page, 'reports/mastery-end');
  await openTab(page, 'Trends');
  await captureScreen(page, 'reports/trends');
  await scrollToHeading(page, 'Confidence check');
  await captureScreen(page, 'reports/trends-end');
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
  await scrollToHeading(page, 'Pace');
  await captureScreen(page, 'reports/score-report-pace');
  await page.getByRole('radio', { name: /^Flagged/ }).click();
  await scrollToHeading(page, 'Every question');
  await captureScreen(page, 'reports/score-report-questions');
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
