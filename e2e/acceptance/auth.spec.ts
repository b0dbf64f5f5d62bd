import type { Page } from '@playwright/test';

import { getButton } from '../support/actions';
import { restartApp } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createEmail, SIGN_IN_CODE } from '../support/learners';

async function signInByCode(page: Page) {
  await page.goto('/');
  await getButton(page, 'Accept and continue').click();
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(createEmail());
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').pressSequentially(SIGN_IN_CODE);
}

test('check 1: a new account that saves PNLE sees a diagnostic of 60 questions', async ({
  page,
}) => {
  await signInByCode(page);

  await page.getByRole('checkbox', { name: 'PNLE' }).click();
  await getButton(page, 'Save 1 exam').click();

  await expect(page.getByText('60 questions').first()).toBeVisible();
});

test('the accepted disclaimer is not shown again after a restart', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Accept and continue').click();

  await restartApp(page);
  await getButton(page, 'Continue with e-mail').click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
