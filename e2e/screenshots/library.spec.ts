import type { Page, Route } from '@playwright/test';

import { getButton, openMenuEntry } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { restartApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openAsNewLearner, readFromApi } from '../support/learners';
import { readExamItems, storeBookmarks, storeRecords } from '../support/practice';

const PRO_LEARNER = { isPro: true, examIds: ['pnle'], historyDayCount: 2 };

async function captureWithButton(page: Page, buttonName: string | RegExp, screenName: string) {
  await expect(getButton(page, buttonName)).toBeVisible();
  await captureScreen(page, `library/${screenName}`);
}

async function gradeCard(page: Page, gradeName: string) {
  await getButton(page, 'Show answer').click();
  await getButton(page, new RegExp(`^${gradeName}, `)).click();
}

test('custom sets', async ({ page }) => {
  const learner = await openAsNewLearner(page, { ...PRO_LEARNER, isPro: false });
  await openMenuEntry(page, 'Custom sets');
  await captureWithButton(page, 'Build a set', 'sets-empty');
  await getButton(page, 'Build a set').click();
  await captureWithButton(page, 'Save', 'builder-new');
  await page.getByRole('radio', { name: /^Bookmarked/ }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'library/builder-invalid');
  await page.getByRole('radio', { name: /^Missed/ }).click();
  await page.getByRole('checkbox').last().click();
  await captureScreen(page, 'library/builder-scrolled');

  const { domains } = await readFromApi(page, learner, '/exams/pnle');
  const domainIds = domains.map(({ id }: { id: string }) => id);
  await storeRecords(page, learner, 'custom-sets', [
    {
      name: 'Saved for the night before the board exam',
      count: 5,
      mode: 'questions',
      source: 'bookmarked',
      domainIds,
    },
    {
      name: 'Jeepney cards',
      count: 10,
      mode: 'flashcards',
      source: 'all',
      domainIds: domainIds.slice(0, 1),
    },
    {
      name: 'Second chances',
      count: 10,
      mode: 'questions',
      source: 'missed',
      domainIds: domainIds.slice(0, 3),
    },
  ]);
  await restartApp(page);
  await openMenuEntry(page, 'Custom sets');
  await captureWithButton(page, 'New set', 'sets-list');
  await getButton(page, 'Start Jeepney cards').click();
  await captureWithButton(page, 'Show answer', 'question-card-front');
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'library/question-card-back');
});

test('flashcard editor', async ({ page }) => {
  await openAsNewLearner(page, PRO_LEARNER);
  await openMenuEntry(page, 'Flashcards');
  await captureWithButton(page, 'Create a flashcard', 'flashcards-empty');
  await getButton(page, 'Create a flashcard').click();
  await captureWithButton(page, 'Save', 'editor-new');
  await page.getByRole('textbox', { name: 'Front' }).fill('Signs of lithium toxicity. '.repeat(76));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'library/editor-invalid', page.getByText('characters too long'));
});

test('flashcard list and run', async ({ page }) => {
  const learner = await openAsNewLearner(page, PRO_LEARNER);
  const { domains } = await readFromApi(page, learner, '/exams/pnle');
  await storeRecords(page, learner, 'flashcards', [
    { front: 'Therapeutic lithium level', back: '0.6 to 1.2 mEq/L', domainId: domains[4].id },
    {
      front: 'Dengue warning signs',
      back: '- Abdominal pain\n- Persistent vomiting\n- Mucosal bleeding',
      domainId: null,
    },
    {
      front: 'Antidote for magnesium sulfate toxicity?',
      back: 'Calcium gluconate\n\nSuspect toxicity when reflexes disappear or breathing slows below 12 a minute.',
      domainId: domains[1].id,
    },
  ]);
  await restartApp(page);
  await openMenuEntry(page, 'Flashcards');
  await page.getByRole('searchbox').fill('insulin');
  await captureScreen(page, 'library/flashcards-no-results');
  await page.getByRole('searchbox').fill('magnesium');
  await getButton(page, 'Study this card').click();
  await captureWithButton(page, 'Show answer', 'card-front');
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'library/card-back');
  await getButton(page, /^Again, /).click();
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'library/card-repeat');
  await getButton(page, 'Next').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'library/flashcards-list');
  await getButton(page, 'Study all').click();
  await gradeCard(page, 'Good');
  await gradeCard(page, 'Hard');
  await gradeCard(page, 'Good');
  await captureWithButton(page, 'Done', 'flashcards-summary');
  await getButton(page, 'Done').click();
  await getButton(page, /^Antidote/).click();
  await captureWithButton(page, 'Delete flashcard', 'editor-edit');
  await getButton(page, 'Delete flashcard').click();
  await captureScreen(page, 'library/editor-delete');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'library/flashcards-toast');
});

test('bookmarks', async ({ page }) => {
  const learner = await openAsNewLearner(page, PRO_LEARNER);
  await openMenuEntry(page, 'Bookmarks');
  await captureWithButton(page, 'Start practicing', 'bookmarks-empty');
  await storeBookmarks(page, learner, (await readExamItems(page, learner, 'pnle')).slice(0, 12));
  await restartApp(page);
  await openMenuEntry(page, 'Bookmarks');
  await captureWithButton(page, 'Practice these', 'bookmarks-list');
});

test('bookmarks that are not on the phone', async ({ page }) => {
  await page.route('**/api/items/next*', route =>
    route.fulfill({ json: { itemIds: [], items: [] } }),
  );
  const pendingLookups: Route[] = [];
  await page.route('**/api/items/lookup*', route => pendingLookups.push(route));
  const learner = await openAsNewLearner(page, { isPro: true, examIds: ['pnle'] });
  await storeBookmarks(page, learner, (await readExamItems(page, learner, 'pnle')).slice(0, 4));
  await restartApp(page);
  await openMenuEntry(page, 'Bookmarks');
  await captureWithButton(page, 'Back', 'bookmarks-loading');
  await Promise.all(pendingLookups.map(route => route.abort()));
  await captureWithButton(page, 'Try again', 'bookmarks-error');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'library/bookmarks-offline');
  await page.unroute('**/api/items/lookup*');
  await setAirplaneMode(page, false);
  await getButton(page, /Not answered$/)
    .first()
    .click();
  await captureWithButton(page, 'Practice this question', 'bookmark-unanswered');
});
