import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { InboxReport, ItemStatistics } from '../../src/services/api/editorApi';
import { getButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { setAirplaneMode } from '../support/device';
import {
  createExternalId,
  EDITED_EXAM_ID,
  editThroughApi,
  getTextbox,
  openEditor,
  openNewDraft,
  pickCsvFile,
  sendToApi,
} from '../support/editor';
import { test } from '../support/fixtures';
import { readFromApi } from '../support/learners';

/** The dev database has too few learners to flag a key. */
const FLAGGED_STATISTICS: ItemStatistics = {
  attemptCount: 214,
  correctShare: 0.29,
  calibratedDifficulty: 1.12,
  suspectedKey: 'A',
  answers: [
    { answer: 'A', isCorrect: false, share: 0.48, strongShare: 0.72 },
    { answer: 'B', isCorrect: true, share: 0.29, strongShare: 0.21 },
    { answer: 'C', isCorrect: false, share: 0.15, strongShare: 0.04 },
    { answer: 'D', isCorrect: false, share: 0.08, strongShare: 0.03 },
  ],
};

const TUTOR_REPORT: InboxReport = {
  id: randomUUID(),
  kind: 'tutor',
  examId: 'pnle',
  itemId: null,
  isItemEdited: false,
  text: 'Tingling after a **thyroidectomy** points to low potassium.\n\n1. Check the pulse.\n2. Call the surgeon.',
  reason: 'incorrect',
  comment: 'It should be low calcium.',
  createdAt: '2027-01-09T08:00:00.000Z',
  resolvedAt: null,
};

async function captureWith(page: Page, locator: Locator, name: string) {
  await locator.first().waitFor();
  await captureScreen(page, `editor/${name}`);
}

test('editor home and list', async ({ page }) => {
  await openEditor(page);
  await captureScreen(page, 'editor/home');
  await captureScreen(page, 'editor/home-scrolled', getButton(page, /^Reported tutor/));
  await getButton(page, /^All questions/).click();
  await captureWith(page, getButton(page, 'Select'), 'list');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'editor/list-selection');
  await getButton(page, 'Retire').click();
  await captureWith(page, getButton(page, 'Retire now'), 'list-retire');
  await getButton(page, 'Cancel').click();
  await page.getByRole('searchbox').fill('zebra');
  await captureWith(page, getButton(page, 'Clear filters'), 'list-no-match');
  await getButton(page, 'Status').click();
  await captureWith(page, page.getByRole('radio', { name: 'Retired' }), 'list-filter');
});

test('editor item and inbox', async ({ page }) => {
  const editor = await openEditor(page);
  const item = await openNewDraft(page, editor);
  await captureWith(page, getButton(page, 'Edit'), 'item');
  await page.getByRole('tab', { name: 'Statistics' }).click();
  await captureWith(page, page.getByText('No learner has answered'), 'statistics-empty');
  const report = {
    id: randomUUID(),
    itemId: item.id,
    itemRevision: 1,
    reason: 'wrongKey',
    comment: 'My review book says potassium.',
  };
  await sendToApi(page, editor, 'POST', '/item-reports', report);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureWith(page, getButton(page, 'Resolve'), 'item-reports');
  await page.route('**/api/items/*/statistics', route =>
    route.fulfill({ json: FLAGGED_STATISTICS }),
  );
  await page.getByRole('tab', { name: 'Statistics' }).click();
  await captureWith(page, page.getByText('The key may be wrong.'), 'statistics');
  await captureScreen(page, 'editor/statistics-scrolled', page.getByText('Counts restart'));
  await getButton(page, 'Preview').click();
  await captureWith(page, getButton(page, 'Show answer'), 'preview');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Reported questions/).click();
  await captureWith(page, getButton(page, 'Resolve'), 'inbox');
  await page.route(/kind=tutor&isResolved=false/, route =>
    route.fulfill({ json: { reports: [TUTOR_REPORT], totalCount: 1, nextOffset: null } }),
  );
  await page.getByRole('tab', { name: 'Tutor replies' }).click();
  await captureWith(page, page.getByText(TUTOR_REPORT.comment), 'inbox-tutor');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await captureWith(page, page.getByText('Nothing resolved yet'), 'inbox-empty');
});

test('editor form', async ({ page }) => {
  const editor = await openEditor(page);
  await getButton(page, 'New question').click();
  await page.getByRole('radio', { name: 'Numeric' }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor/form-numeric-errors');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  const item = await openNewDraft(page, editor);
  await getButton(page, 'Edit').click();
  await captureWith(page, getTextbox(page, 'Question'), 'form');
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'editor/form-passage', getTextbox(page, 'Passage text'));
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'editor/form-details', page.getByText('Only editors can see it.'));
  await getButton(page, 'Remove choice B').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor/form-key-error');
  await page.getByRole('radio', { name: 'Choice A is correct' }).click();
  await editThroughApi(page, editor, item, {
    stem: 'Which drug should be at the bedside?',
    correctKeys: ['C'],
  });
  await getButton(page, 'Save').click();
  await captureWith(page, getButton(page, 'Keep my changes'), 'form-conflict');
});

test('editor blueprint and spreadsheets', async ({ page }) => {
  const editor = await openEditor(page);
  await getButton(page, /^Blueprint/).click();
  await captureWith(page, page.getByText('Subject weights'), 'blueprint');
  await getTextbox(page, 'Pass mark').fill('90');
  await getButton(page, 'Save').click();
  await captureScreen(
    page,
    'editor/blueprint-pass-mark-error',
    page.getByText('Past score reports'),
  );
  await page.getByRole('textbox').first().fill('60');
  await getTextbox(page, 'Near passing from').fill('10');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor/blueprint-errors', page.getByText('Past score reports'));
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, /^Import and export/).click();
  await captureWith(page, getButton(page, 'Choose a file'), 'transfer');
  await captureScreen(page, 'editor/transfer-scrolled', page.getByText('Subject names work too'));
  const newRow = {
    externalId: createExternalId(),
    stem: 'Is a pulse of 48 a reason to hold digoxin?',
    correctKeys: 'A',
  };
  await pickCsvFile(page, editor, [
    { ...newRow, correctKeys: 'E' },
    { ...newRow, stem: '2-Jan' },
  ]);
  await captureWith(page, page.getByText('Row 2 · Correct choices'), 'import-errors');
  const { items } = await readFromApi(
    page,
    editor,
    `/items?examId=${EDITED_EXAM_ID}&status=published`,
  );
  await pickCsvFile(page, editor, [
    newRow,
    { ...items[0], stem: 'Is hand hygiene needed before gloving?', correctKeys: 'A' },
  ]);
  await captureWith(page, getButton(page, 'Import 2 questions'), 'import-preview');
  await getButton(page, 'Close this file').click();
  await pickCsvFile(page, editor, []);
  await captureWith(page, page.getByText('no questions below'), 'import-refused');
  await pickCsvFile(page, editor, [newRow]);
  await getButton(page, 'Import 1 question').click();
  await captureWith(page, getButton(page, 'Publish 1 draft'), 'import-done');
});

test('editor failure states', async ({ page }) => {
  await openEditor(page);
  const listUrl = /\/api\/items\?/;
  await page.route(listUrl, () => undefined);
  await getButton(page, /^All questions/).click();
  await captureWith(page, page.getByRole('searchbox'), 'list-loading');
  await page.route(listUrl, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await page.getByRole('searchbox').fill('pulse');
  await captureWith(page, getButton(page, 'Try again'), 'list-error');
  await page.route(listUrl, route =>
    route.fulfill({ status: 403, json: { code: 'editor_required', message: '' } }),
  );
  await page.getByRole('searchbox').fill('digoxin');
  await captureWith(page, page.getByText('Editors only'), 'list-locked');
  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('insulin');
  await captureWith(page, getButton(page, 'Try again'), 'list-offline');
});
