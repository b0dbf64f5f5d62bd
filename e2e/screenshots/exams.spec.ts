import type { Route } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';
import { startFullMock } from '../support/testActions';

test('Exam Picker', async ({ page }) => {
  await openAsNewLearner(page, { examIds: [] });
  await expect(page.getByRole('checkbox', { name: 'PNLE' })).toBeVisible();
  await captureScreen(page, 'exams/picker-first-run');
  await page.getByRole('checkbox', { name: 'PNLE' }).click();
  await getButton(page, /^Add exam date/).click();
  await getButton(page, 'Next month').click();
  await getButton(page, / 26, /).click();
  await page.getByRole('checkbox', { name: 'Civil Service' }).click();
  await captureScreen(page, 'exams/picker-selected');
  await captureScreen(
    page,
    'exams/picker-scrolled',
    page.getByRole('heading', { name: 'United States' }),
  );
  await page.getByRole('searchbox').fill('bar exam');
  await captureScreen(page, 'exams/picker-no-match');
});

test('Exam Picker without its catalog', async ({ page }) => {
  const pendingRoute = new Promise<Route>(resolve => void page.route('**/api/exams', resolve));
  await openAsNewLearner(page, { examIds: [] });
  const route = await pendingRoute;
  await captureScreen(page, 'exams/picker-loading');
  await route.abort();
  await captureScreen(page, 'exams/picker-error');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'exams/picker-offline');
});

test('Exam Detail', async ({ page }) => {
  await openAsNewLearner(page, { examIds: [] });
  await getButton(page, 'About PNLE').click();
  await captureScreen(page, 'exams/detail');
  await captureScreen(
    page,
    'exams/detail-scoring',
    page.getByRole('heading', { name: 'How it is really scored' }),
  );
  await captureScreen(
    page,
    'exams/detail-basis',
    page.getByRole('heading', { name: 'Official or estimate' }),
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'About ACT').click();
  await getButton(page, /%$/).first().click();
  await captureScreen(
    page,
    'exams/detail-topics',
    page.getByRole('heading', { name: 'What it covers' }),
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'About Civil Service').click();
  await page.getByRole('radio', { name: 'Sub-Professional' }).click();
  await captureScreen(page, 'exams/detail-levels');
});

test('My Exams of a free learner', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle', 'cse-subpro'], historyDayCount: 0 });
  await openMenuEntry(page, 'My exams');
  await captureScreen(page, 'exams/my-exams');
  await getButton(page, 'Add an exam').click();
  await captureScreen(page, 'exams/picker-add');
  await getButton(page, 'Back').click();
  await getButton(page, 'Remove PNLE').click();
  await captureScreen(page, 'exams/my-exams-remove');
  await getButton(page, 'Remove').click();
  await getButton(page, /^Remove Civil Service/).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No exams yet')).toBeVisible();
  await captureScreen(page, 'exams/my-exams-empty');
});

test('removal of an exam with a running mock', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], isPro: true });
  await startFullMock(page);
  await restartApp(page);
  await openMenuEntry(page, 'My exams');
  await getButton(page, 'Remove PNLE').click();
  await captureScreen(page, 'exams/my-exams-remove-running-mock');
});

test('the download of an exam', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], isPro: true });
  await openMenuEntry(page, 'My exams');
  const pendingRoute = new Promise<Route>(
    resolve => void page.route('**/api/items/lookup*', resolve, { times: 1 }),
  );
  await getButton(page, /^Download for offline/).click();
  const route = await pendingRoute;
  await captureScreen(page, 'exams/download-running');
  await route.abort();
  await captureScreen(page, 'exams/download-failed');
  await getButton(page, 'Resume download').click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await captureScreen(page, 'exams/download-complete');
});
