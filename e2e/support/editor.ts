import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { EditorItem } from '../../src/services/api/editorApi';
import type { SignInResult } from '../../src/services/api/types';
import { buildItem } from '../../test/builders';
import { getButton, openMenuEntry } from './actions';
import { openAsNewLearner, readFromApi } from './learners';

/** These tests change this exam's content, so no other test depends on it. */
export const EDITED_EXAM_ID = 'cmsrn';

const CSV_HEADER = 'Question ID,Exam,Subject,Question,Choice A,Choice B,Correct choices,Rationale';

export function createExternalId() {
  return `cmsrn-${randomUUID().slice(0, 8)}`;
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openEditor(page: Page) {
  const editor = await openAsNewLearner(page, { isEditor: true, examIds: [EDITED_EXAM_ID] });
  await openMenuEntry(page, 'Item Editor');
  await getButton(page, /^All questions/).waitFor();
  return editor;
}

export function sendToApi(
  page: Page,
  { token }: SignInResult,
  method: string,
  path: string,
  data: object,
) {
  const headers = { authorization: `Bearer ${token}` };
  return page.request.fetch(`/api${path}`, { method, data, headers, failOnStatusCode: true });
}

async function readFirstDomain(page: Page, editor: SignInResult) {
  const exam = await readFromApi(page, editor, `/exams/${EDITED_EXAM_ID}`);
  return exam.domains[0];
}

/** Creates a draft whose key is B, and opens it. */
export async function openNewDraft(page: Page, editor: SignInResult) {
  const response = await sendToApi(page, editor, 'POST', '/items', {
    examId: EDITED_EXAM_ID,
    externalId: createExternalId(),
    status: 'draft',
    content: buildItem({ domainId: (await readFirstDomain(page, editor)).id }),
  });
  const item: EditorItem = await response.json();
  await getButton(page, /^Drafts/).click();
  await page.getByText(item.externalId).click();
  return item;
}

/** Saves `changes` as a second editor would. */
export function editThroughApi(
  page: Page,
  editor: SignInResult,
  item: EditorItem,
  changes: object,
) {
  return sendToApi(page, editor, 'PUT', `/items/${item.id}`, {
    status: item.status,
    content: { ...item.content, ...changes },
    expectedRevision: item.revision,
    expectedStatus: item.status,
  });
}

export async function pickCsvFile(
  page: Page,
  editor: SignInResult,
  rows: { externalId: string; stem: string; correctKeys: string }[],
) {
  const { code } = await readFirstDomain(page, editor);
  const lines = rows.map(
    row => `${row.externalId},CMSRN,${code},${row.stem},Yes,No,${row.correctKeys},Because.`,
  );
  const buffer = Buffer.from([CSV_HEADER, ...lines].join('\n'));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file/).click();
  await (await fileChooser).setFiles({ name: 'questions.csv', mimeType: 'text/csv', buffer });
}
