import { getButton, openMenuEntry } from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { readFromApi } from '../support/learners';
import { DISCLAIMER, openTutorFromPractice, sendMessage } from '../support/tutor';

/** The fake model fails the first request for each distinct message with this prefix. */
const FAILURE_PREFIX = '/fail';

test('check 8: the tutor has no Taglish option on an SAT question', async ({ page }) => {
  await openTutorFromPractice(page, 'sat');

  await getButton(page, 'Agree and continue').click();

  await expect(getButton(page, 'Why is it right?')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Taglish' })).toHaveCount(0);
});

test('check 8: the tutor replies in Taglish on a LET question', async ({ page }) => {
  await openTutorFromPractice(page, 'let');
  await getButton(page, 'Agree and continue').click();

  await page.getByRole('radio', { name: 'Taglish' }).click();
  await getButton(page, 'Why is it right?').click();

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  await expect(page.getByText('Ang tamang sagot dito ay')).toBeVisible();
});

test('check 9: a failed message is kept for retry, across a restart too', async ({ page }) => {
  const learner = await openTutorFromPractice(page, 'pnle');
  const text = `${FAILURE_PREFIX} ${learner.user.id}`;
  await getButton(page, 'Agree and continue').click();

  await sendMessage(page, text);
  await expect(page.getByText('Tutor unavailable, try again')).toBeVisible();
  await restartApp(page);
  await openMenuEntry(page, 'Tutor');
  await getButton(page, /No reply yet$/).click();
  await getButton(page, 'Try again').click();

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  await expect(page.getByLabel(`You: ${text}`)).toHaveCount(1);
  expect(await readFromApi(page, learner, '/tutor/quota')).toMatchObject({ remainingCount: 59 });
});

test('a message written offline is sent on reconnect', async ({ page }) => {
  await openTutorFromPractice(page, 'pnle');
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'From the basics').waitFor();

  await setAirplaneMode(page, true);
  await getButton(page, 'From the basics').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await setAirplaneMode(page, false);

  await expect(page.getByText(DISCLAIMER)).toBeVisible();
});
