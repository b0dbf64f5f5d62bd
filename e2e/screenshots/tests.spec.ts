import { enterAnyAnswer, getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, openAsTestLogin } from '../support/learners';
import { answerTestQuestions, startFullMock, submitFromNavigator } from '../support/testActions';

test('diagnostic', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await getButton(page, /^Take your diagnostic/).click();
  await getButton(page, 'Start diagnostic').waitFor();
  await captureScreen(page, 'tests/diagnostic-intro');
  await setAirplaneMode(page, true);
  await captureScreen(
    page,
    'tests/diagnostic-intro-offline',
    page.getByRole('heading', { name: 'What it covers' }),
  );
  await setAirplaneMode(page, false);
  await getButton(page, 'Start diagnostic').click();
  await answerTestQuestions(page, 22);
  await enterAnyAnswer(page);
  await captureScreen(page, 'tests/diagnostic-runner');
  await getButton(page, 'Report a problem').click();
  await captureScreen(page, 'tests/diagnostic-report');
  await getButton(page, 'Close').click();
  await submitFromNavigator(page);
  await captureScreen(page, 'tests/diagnostic-result');
  await page.getByRole('radio', { name: /^Wrong/ }).click();
  await captureScreen(
    page,
    'tests/diagnostic-result-questions',
    page.getByRole('heading', { name: 'Where to start' }),
  );
});

test('mock list and rules', async ({ page }) => {
  await openAsTestLogin(page, 'pro');
  await openMenuEntry(page, 'Mock exams');
  await page.getByRole('progressbar', { name: 'Last score' }).waitFor();
  await captureScreen(page, 'tests/mock-list');
  await captureScreen(
    page,
    'tests/mock-list-end',
    page.getByRole('heading', { name: 'How the real exam is scored' }),
  );
  await getButton(page, /^Nursing Practice IV/).click();
  await getButton(page, 'Start mock').waitFor();
  await captureScreen(page, 'tests/mock-rules-repeats');
});

test('shortened paper', async ({ page }) => {
  await openAsNewLearner(page, { isPro: true, examIds: ['cle'] });
  await openMenuEntry(page, 'Mock exams');
  await getButton(page, 'Take the full mock').waitFor();
  await captureScreen(page, 'tests/mock-list-shortened');
  await getButton(page, /^Crime Detection/).click();
  await captureScreen(page, 'tests/mock-rules-shortened');
  await getButton(page, 'Start mock').click();
  await getButton(page, 'Flag for review').waitFor();
  await captureScreen(page, 'tests/mock-runner-paper');
});

test('mock runner', async ({ page }) => {
  await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await startFullMock(page);
  await answerTestQuestions(page, 3);
  await getButton(page, 'Flag for review').click();
  await getButton(page, 'Next').click();
  await answerTestQuestions(page, 10);
  await enterAnyAnswer(page);
  await getButton(page, 'Flag for review').click();
  await captureScreen(page, 'tests/mock-runner');
  await getButton(page, 'All questions').click();
  await expect(getButton(page, 'Submit this paper')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'tests/mock-navigator');
  await getButton(page, /^Question 70\b/).click();
  await getButton(page, 'All questions').click();
  await expect(getButton(page, /^Question 70\b/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'tests/mock-navigator-scrolled');
  await getButton(page, 'Submit this paper').click();
  await captureScreen(page, 'tests/mock-submit');
});

test('expiring mock', async ({ page }) => {
  await page.clock.install();
  await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await startFullMock(page);
  await answerTestQuestions(page, 14);
  await page.clock.fastForward('01:56:00');
  await getButton(page, 'Back').click();
  await page.getByText('The timer is still running.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'tests/mock-list-running');
  // The server's clock has not moved, so its copy of the session would not have expired.
  await setAirplaneMode(page, true);
  await page.clock.fastForward('05:00');
  await page.getByRole('heading', { name: 'Your score' }).waitFor();
  await captureScreen(page, 'tests/score-report-expired');
});

for (const examId of ['sat', 'act', 'nclex-rn', 'upcat', 'let']) {
  test(`${examId} mock`, async ({ page }) => {
    await openAsNewLearner(page, { isPro: true, examIds: [examId] });
    await openMenuEntry(page, 'Mock exams');
    await getButton(page, 'Take the full mock').click();
    await getButton(page, 'Start mock').waitFor();
    await captureScreen(page, `tests/mock-rules-${examId}`);
    await getButton(page, 'Start mock').click();
    await answerTestQuestions(page, 12);
    await captureScreen(page, `tests/mock-runner-${examId}`);
    await submitFromNavigator(page);
    await captureScreen(page, `tests/score-report-${examId}`);
  });
}
