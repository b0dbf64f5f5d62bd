import { getButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createEmail, openAsNewLearner } from '../support/learners';

test('first launch and sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Accept and continue')).toBeVisible();
  await captureScreen(page, 'auth/welcome-disclaimer');
  await getButton(page, 'Accept and continue').click();
  await captureScreen(page, 'auth/welcome');

  await getButton(page, 'Continue with e-mail').click();
  await captureScreen(page, 'auth/email-empty');
  await page.getByLabel('E-mail address').fill('bea@example');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'auth/email-invalid');
  await page.getByLabel('E-mail address').fill(createEmail());
  await setAirplaneMode(page, true);
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'auth/email-unreachable');

  await setAirplaneMode(page, false);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'auth/code-partial');
  await page.getByLabel('Sign-in code').fill('482000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/code-wrong', page.getByRole('alert'));
});

test('Welcome after an expired sign-in', async ({ page }) => {
  const { token } = await openAsNewLearner(page, { examIds: ['pnle'] });
  await expect(getButton(page, 'Open menu')).toBeVisible();
  await page.request.post('/api/auth/sign-out', { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await getButton(page, 'Accept and continue').click();
  await captureScreen(page, 'auth/welcome-expired');
});
