import type { Page } from '@playwright/test';

import {
  type ExamProgress,
  getReviewCard,
  listReviewQueue,
  MS_PER_DAY,
} from '../../engine/src/index.ts';
import type { SignInResult } from '../../src/services/api/types';
import { getLocalDate } from '../../src/utils/localDate';
import {
  answerPracticeQuestions,
  enterAnyAnswer,
  getButton,
  openMenuEntry,
} from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi } from '../support/learners';
import { enterCorrectAnswer, hasShortChoices, openQuestion } from '../support/practice';

async function readProgress(page: Page, learner: SignInResult): Promise<ExamProgress> {
  return (await readFromApi(page, learner, '/progress?cursor=0')).exams[0];
}

async function readAttemptCount(page: Page, learner: SignInResult) {
  const { days } = await readProgress(page, learner);
  return Object.values(days).reduce((sum, { attemptCount }) => sum + attemptCount, 0);
}

async function readFirstDueItem(page: Page, learner: SignInResult, progress: ExamProgress) {
  const { items: bank } = await readFromApi(page, learner, '/exams/pnle/item-index');
  const now = Date.now();
  const [entry] = listReviewQueue({
    progress,
    bank,
    flashcards: [],
    now,
    localDate: getLocalDate(now),
    targetDate: null,
  });
  return (await readFromApi(page, learner, `/items/lookup?ids=${entry?.id}`)).items[0];
}

async function startFirstSession(page: Page) {
  const learner = await openAsNewLearner(page, { examIds: ['pnle'] });
  await getButton(page, 'Start adaptive session').click();
  await expect(getButton(page, 'Check answer')).toBeVisible();
  return learner;
}

test('check 6: a correct review multiplies stability by 2.5 and moves the due date out', async ({
  page,
}) => {
  const learner = await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 3 });
  const item = await readFirstDueItem(page, learner, await readProgress(page, learner));
  const readCard = async () => getReviewCard(await readProgress(page, learner), item.id);
  expect(await readCard()).toMatchObject({ stabilityDays: 15 });
  await openMenuEntry(page, 'Review queue');
  await getButton(page, 'Start review').click();

  await enterCorrectAnswer(page, item);
  await getButton(page, 'Check answer').click();

  await expect(page.getByText('Back for review in 6 days')).toBeVisible();
  await expect.poll(readCard).toMatchObject({ stabilityDays: 37.5 });
  expect((Number((await readCard())?.dueAt) - Date.now()) / MS_PER_DAY).toBeCloseTo(6.1, 1);
});

test('check 7: five answers in airplane mode reach the server once after a restart', async ({
  page,
}) => {
  const learner = await startFirstSession(page);
  await setAirplaneMode(page, true);
  await answerPracticeQuestions(page, 5);
  await restartApp(page);
  const savedAnswersNotice = page.getByText('5 answers are saved on this phone.').first();
  await expect(savedAnswersNotice).toBeVisible();
  expect(await readAttemptCount(page, learner)).toBe(0);

  // The phone downloads progress only after its outbox is empty.
  const progressDownload = page.waitForResponse('**/api/progress*');
  await setAirplaneMode(page, false);
  await progressDownload;

  await expect(savedAnswersNotice).toBeHidden();
  expect(await readAttemptCount(page, learner)).toBe(5);
});

test('a double tap on "Check answer" stores one attempt and keeps the rationale', async ({
  page,
}) => {
  const learner = await startFirstSession(page);
  await enterAnyAnswer(page);

  // "Next" appears under the right half of the button.
  await getButton(page, 'Check answer').dblclick({ position: { x: 300, y: 26 } });

  await expect.poll(() => readAttemptCount(page, learner)).toBe(1);
  await expect(page.getByRole('heading', { name: 'Rationale' })).toBeVisible();
});

test("Android's back action ends the run and shows its summary", async ({ page }) => {
  await startFirstSession(page);
  await answerPracticeQuestions(page, 1);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('heading', { name: 'Session saved' })).toBeVisible();
});

test('a choice selected at the bottom stays clear of the confidence sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openQuestion(page, 'pnle', hasShortChoices);
  const lastChoice = page.getByLabel(/^D\. /);
  await lastChoice.evaluate(element => element.scrollIntoView({ block: 'end' }));

  await lastChoice.click();

  await expect
    .poll(async () => {
      const choiceBox = await lastChoice.boundingBox();
      const sheetBox = await page.getByText('How sure?').boundingBox();
      return Number(sheetBox?.y) - (Number(choiceBox?.y) + Number(choiceBox?.height));
    })
    .toBeGreaterThan(0);
});
