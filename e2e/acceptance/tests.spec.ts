import { enterAnyAnswer, getButton } from '../support/actions';
import { bringAppToForeground, restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi } from '../support/learners';
import {
  answerTestQuestions,
  startDiagnostic,
  startFullMock,
  submitFromNavigator,
} from '../support/testActions';

const BAND_LABEL = /^(Well below|Borderline|Near passing|Likely passing)$/;

test('check 2: a diagnostic closed at 59 answers resumes at 60 and ends with bands', async ({
  page,
}) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await startDiagnostic(page);
  await answerTestQuestions(page, 59);

  await restartApp(page);
  await getButton(page, /^Continue your diagnostic/).click();
  await expect(page.getByText('60 / 60')).toBeVisible();
  await enterAnyAnswer(page);
  await getButton(page, 'Finish').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('radio', { name: 'Unanswered 0' })).toBeAttached();
  // The overall band and one for each of the five subjects.
  await expect(page.getByText(BAND_LABEL).filter({ visible: true })).toHaveCount(6);
});

test('check 4: "Mock exam" shows a free learner the Paywall and creates no session', async ({
  page,
}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await openAsNewLearner(page, { examIds: ['pnle'] });

  await getButton(page, /^Mock exam/).click();

  await expect(page.getByText('Sit a mock with Pro')).toBeVisible();
  expect(requestUrls.filter(url => url.endsWith('/api/sessions'))).toEqual([]);
});

test('check 5: a mock that expires in the background is submitted with blanks as wrong', async ({
  page,
}) => {
  await page.clock.install();
  const learner = await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await startFullMock(page);
  await answerTestQuestions(page, 2);
  await page.clock.fastForward('01:59:00');
  await expect(page.getByRole('timer')).toHaveText(/^(1:00|0:\d\d)$/);

  // Changing the time fires no timer, as in a suspended app.
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 120_000));
  await bringAppToForeground(page);

  await expect(page.getByRole('heading', { name: 'Score Report' })).toBeVisible();
  await page.getByRole('radio', { name: 'Unanswered 98' }).click();
  const thirdQuestion = page
    .getByRole('listitem')
    .filter({ has: page.getByRole('heading', { name: 'Question 3', exact: true }) });
  await expect(thirdQuestion.getByText('Wrong', { exact: true })).toBeVisible();
  await expect
    .poll(() => readFromApi(page, learner, '/reports/mocks?examId=pnle'))
    .toMatchObject({ mocks: [{ band: 'wellBelow' }] });
});

test('a mock survives a restart, finishes offline and uploads on reconnect', async ({ page }) => {
  const learner = await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await startFullMock(page);
  await setAirplaneMode(page, true);
  await answerTestQuestions(page, 3);
  await restartApp(page);
  await getButton(page, /^Continue your mock/).click();

  await submitFromNavigator(page);
  await expect(page.getByRole('dialog', { name: 'Questions' })).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Unanswered 97' })).toBeAttached();
  await setAirplaneMode(page, false);

  await expect
    .poll(() => readFromApi(page, learner, '/reports/history?examId=pnle'))
    .toHaveProperty('entries.length', 3);
});
