import type { Page } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openAsTestLogin } from '../support/learners';

async function openProTab(page: Page, name: string) {
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Report Card');
  await page.getByRole('tab', { name }).click();
}

test('the Pro login shows every trend chart with data', async ({ page }) => {
  await openProTab(page, 'Trends');

  await expect(page.getByRole('img', { name: /^Score trend: from \d+% to \d+%/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'If you stopped today' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Guessing \d+%.*Certain \d+%/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^2\d study days/ })).toBeVisible();
});

test('a past mock opens its Score Report from the server', async ({ page }) => {
  await openProTab(page, 'Mocks');
  await expect(page.getByRole('img', { name: /^Full mock scores/ })).toBeVisible();

  await getButton(page, /^Full mock/)
    .first()
    .click();

  await expect(page.getByRole('radio', { name: 'All 100' })).toBeAttached();
});

test('the history filtered by wrong answers shows no correct one', async ({ page }) => {
  await openProTab(page, 'History');

  await getButton(page, 'Result').click();
  await page.getByRole('radio', { name: 'Wrong', exact: true }).click();

  const cards = page.getByRole('listitem');
  await expect(cards.getByText('Wrong', { exact: true }).first()).toBeVisible();
  await expect(cards.getByText('Correct', { exact: true })).toHaveCount(0);
});
