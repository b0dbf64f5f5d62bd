import type { Page } from '@playwright/test';

import type { Item } from '../../src/services/api/types';
import {
  answerPracticeQuestions,
  enterAnyAnswer,
  getButton,
  openMenuEntry,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner } from '../support/learners';
import {
  enterCorrectAnswer,
  enterWrongAnswer,
  hasShortChoices,
  openQuestion,
  storeRecords,
} from '../support/practice';

async function answerWithCertainty(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await enterAnyAnswer(page);
    await page.getByRole('radio', { name: 'Certain', exact: true }).click();
    await getButton(page, 'Check answer').click();
    await getButton(page, 'Next').click();
  }
}

async function answerUntilFlashcard(page: Page) {
  while ((await getButton(page, /^(Check|Show) answer$/).textContent()) === 'Check answer') {
    await answerPracticeQuestions(page, 1);
  }
}

const QUESTION_KINDS = [
  { name: 'single', examId: 'pnle', predicate: hasShortChoices },
  { name: 'multi', examId: 'nclex-rn', predicate: (item: Item) => item.type === 'multi' },
  { name: 'numeric', examId: 'nclex-rn', predicate: (item: Item) => item.type === 'numeric' },
  {
    name: 'passage',
    examId: 'act',
    predicate: (item: Item) => Number(item.passage?.text.length) > 2_000,
  },
  { name: 'passage-upcat', examId: 'upcat', predicate: (item: Item) => item.passage !== null },
  { name: 'table', examId: 'sat', predicate: (item: Item) => item.stem.includes('---') },
  {
    name: 'table-nclex',
    examId: 'nclex-rn',
    predicate: (item: Item) => `${item.passage?.text}${item.stem}`.includes('---'),
  },
  {
    name: 'long-choices',
    examId: 'act',
    predicate: (item: Item) => item.choices.some(({ text }) => text.length > 90),
  },
];

for (const { name, examId, predicate } of QUESTION_KINDS) {
  test(`question: ${name}`, async ({ page }) => {
    const item = await openQuestion(page, examId, predicate);
    await captureScreen(page, `practice/${name}-unanswered`);
    await enterWrongAnswer(page, item);
    await page.getByRole('radio', { name: 'Fairly', exact: true }).click();
    await captureScreen(page, `practice/${name}-selected`);
    await getButton(page, 'Check answer').click();
    await expect(getButton(page, 'Make a flashcard')).toBeVisible();
    await captureScreen(page, `practice/${name}-wrong`);
  });
}

test('correct answer and report', async ({ page }) => {
  await enterCorrectAnswer(page, await openQuestion(page, 'pnle', hasShortChoices));
  await getButton(page, 'Check answer').click();
  await expect(getButton(page, 'Make a flashcard')).toBeVisible();
  await captureScreen(page, 'practice/single-correct');
  await captureScreen(page, 'practice/rationale', getButton(page, 'Make a flashcard'));
  await getButton(page, 'Report a problem').click();
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'practice/report-invalid');
});

test('question tools', async ({ page }) => {
  await openQuestion(page, 'nclex-rn', hasShortChoices);
  await page.getByRole('checkbox', { name: 'Cross out' }).click();
  await page.getByLabel(/^C\. /).click();
  await captureScreen(page, 'practice/crossed-out', page.getByLabel(/crossed out$/));
  await getButton(page, 'Lab values').click();
  await captureScreen(page, 'practice/lab-values');
  await getButton(page, 'Close').click();
  await getButton(page, 'Calculator').click();
  await getButton(page, '7').click();
  await getButton(page, '5').click();
  await getButton(page, 'Divide').click();
  await getButton(page, '4').click();
  await captureScreen(page, 'practice/calculator-basic');
});

test('scientific calculator', async ({ page }) => {
  await openQuestion(page, 'ece', hasShortChoices);
  await getButton(page, 'Calculator').click();
  await captureScreen(page, 'practice/calculator-scientific');
});

test('review of questions and a flashcard', async ({ page }) => {
  const learner = await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 6 });
  await storeRecords(page, learner, 'flashcards', [
    { front: 'Therapeutic lithium level', back: '0.6 to 1.2 mEq/L', domainId: null },
  ]);
  await restartApp(page);
  await openMenuEntry(page, 'Review queue');
  await page.getByText('1 flashcard').waitFor();
  await getButton(page, 'Start review').click();
  await captureScreen(page, 'practice/review-question');
  await answerUntilFlashcard(page);
  await captureScreen(page, 'practice/review-flashcard');
});

test('adaptive run and its summary', async ({ page }) => {
  await openAsNewLearner(page, { examIds: ['pnle'], historyDayCount: 3, todayAnswerCount: 12 });
  await getButton(page, 'Start adaptive session').click();
  await getButton(page, 'Why this question?').click();
  await captureScreen(page, 'practice/selection-reason');
  await getButton(page, 'Close').click();
  await answerWithCertainty(page, 4);
  await answerPracticeQuestions(page, 4);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'practice/summary-daily-limit');
  await captureScreen(page, 'practice/summary-scrolled', page.getByText('What changed'));
  await getButton(page, 'Review mistakes').click();
  await expect(page.getByRole('heading', { name: 'Your mistakes' })).toBeVisible();
  await captureScreen(page, 'practice/mistakes');
  await captureScreen(page, 'practice/mistakes-end', getButton(page, /Your answer:/).last());
  await getButton(page, /Your answer:/)
    .first()
    .click();
  await expect(getButton(page, 'Ask tutor')).toBeVisible();
  await captureScreen(page, 'practice/detail-answered');
});

test('empty cache', async ({ page }) => {
  await page.route('**/api/items/next*', route => route.abort());
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await expect(getButton(page, 'Open menu')).toBeVisible();
  await setAirplaneMode(page, true);
  await getButton(page, 'Start adaptive session').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'practice/unavailable-cache-empty');
});

test('nothing left', async ({ page }) => {
  await page.route('**/api/exams/pnle/item-index', async route => {
    const itemIndex = await (await route.fetch()).json();
    await route.fulfill({ json: { ...itemIndex, items: [] } });
  });
  await openAsNewLearner(page, { examIds: ['pnle'] });
  await openMenuEntry(page, 'Bookmarks');
  await getButton(page, 'Start practicing').click();
  await expect(getButton(page, 'Build a custom set')).toBeVisible();
  await captureScreen(page, 'practice/unavailable-nothing-left');
});
