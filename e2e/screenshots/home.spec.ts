import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { enterAnyAnswer, getButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { type LearnerOptions, openAsNewLearner, readFromApi } from '../support/learners';
import { startDiagnostic, startFullMock, submitFromNavigator } from '../support/testActions';

/** Opens Home as Bea, whose first exam is `daysToExam` days away. */
async function openHome(page: Page, options: LearnerOptions, daysToExam = 47) {
  const learner = await openAsNewLearner(page, { examIds: ['pnle'], ...options });
  const { enrollments } = await readFromApi(page, learner, '/enrollments');
  const headers = { authorization: `Bearer ${learner.token}` };
  const targetDate = lightFormat(addDays(Date.now(), daysToExam), 'yyyy-MM-dd');
  await page.request.patch('/api/me', { headers, data: { displayName: 'Bea' } });
  await page.request.patch(`/api/enrollments/${enrollments[0].id}`, {
    headers,
    data: { targetDate },
  });
  await page.reload();
  await expect(getButton(page, /days to your exam|date has passed/)).toBeVisible();
}

test('Home of a free learner', async ({ page }) => {
  await openHome(page, { historyDayCount: 6, todayAnswerCount: 12 });
  await captureScreen(page, 'home/home-free');
  await captureScreen(
    page,
    'home/home-scrolled',
    page.getByRole('heading', { name: 'Focus next' }),
  );
  await getButton(page, 'How it works').click();
  await captureScreen(page, 'home/home-how-it-works');
  await getButton(page, 'Got it').click();
  await getButton(page, '47 days to your exam').click();
  await captureScreen(page, 'home/home-date');
  await getButton(page, 'Close').click();
  await getButton(page, 'Open menu').click();
  await captureScreen(page, 'home/drawer-free');
});

test('Home of a Pro editor with a benchmark exam', async ({ page }) => {
  const examIds = ['sat', 'cse-subpro'];
  await openHome(page, {
    examIds,
    isPro: true,
    isEditor: true,
    historyDayCount: 3,
    todayAnswerCount: 22,
  });
  await captureScreen(page, 'home/home-goal-met');
  await getButton(page, /^Switch exam/).click();
  await captureScreen(page, 'home/home-switcher');
  await page.getByRole('radio', { name: 'Civil Service' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'home/home-offline');
  await getButton(page, 'Open menu').click();
  await captureScreen(page, 'home/drawer-editor-offline');
});

test('Home before the diagnostic', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await expect(page.getByText('Not enough data')).toBeVisible();
  await captureScreen(page, 'home/home-new');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'home/review-new');
});

test('Home at the cap with a close exam', async ({ page }) => {
  await openHome(page, { todayAnswerCount: 20 }, 5);
  await captureScreen(page, 'home/home-cap-reached');
  await captureScreen(page, 'home/home-missing-data', getButton(page, 'How it works'));
  await setAirplaneMode(page, true);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'home/review-empty-offline');
});

test('Home after the exam date', async ({ page }) => {
  await openHome(page, { historyDayCount: 0 }, -2);
  await captureScreen(page, 'home/home-date-passed');
});

test('Home with more due reviews than the plan takes', async ({ page }) => {
  await page.clock.install({ time: addDays(Date.now(), 20) });
  await openHome(page, { historyDayCount: 2 });
  await expect(page.getByText(/due reviews\.$/)).toBeVisible();
  await captureScreen(page, 'home/home-review-share');
});

test('Review Queue', async ({ page }) => {
  await openHome(page, { historyDayCount: 14 });
  await getButton(page, 'Review').click();
  await captureScreen(page, 'home/review-due');
  await captureScreen(page, 'home/review-scrolled', page.getByText(/% recall$/).last());
});

test('Home with an unfinished diagnostic and a running mock', async ({ page }) => {
  await openHome(page, { isPro: true });
  await startDiagnostic(page);
  await enterAnyAnswer(page);
  await restartApp(page);
  await startFullMock(page);
  await enterAnyAnswer(page);
  await restartApp(page);
  await expect(getButton(page, /^Continue your mock/)).toBeVisible();
  await captureScreen(page, 'home/home-open-tests');
});

test('Home after a mock', async ({ page }) => {
  await openHome(page, { isPro: true, historyDayCount: 0 });
  await startFullMock(page);
  await submitFromNavigator(page);
  await restartApp(page);
  await expect(getButton(page, /^See your Score Report/)).toBeVisible();
  await captureScreen(page, 'home/home-mock-submitted');
});
