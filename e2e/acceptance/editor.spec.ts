import { getButton } from '../support/actions';
import {
  createExternalId,
  EDITED_EXAM_ID,
  editThroughApi,
  getTextbox,
  openEditor,
  openNewDraft,
  pickCsvFile,
} from '../support/editor';
import { expect, test } from '../support/fixtures';
import { readFromApi } from '../support/learners';

test('check 10: an item whose correct key is not among the choices is not saved', async ({
  page,
}) => {
  const editor = await openEditor(page);
  const item = await openNewDraft(page, editor);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Remove choice B').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('The correct answer is not among the choices.')).toBeInViewport();
  await expect(editThroughApi(page, editor, item, { correctKeys: ['E'] })).rejects.toThrow('422');
  expect(await readFromApi(page, editor, `/items/${item.id}`)).toEqual(item);
});

test("a conflicting save ends with both editors' changes", async ({ page }) => {
  const editor = await openEditor(page);
  const item = await openNewDraft(page, editor);
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Question').fill('My stem');
  await editThroughApi(page, editor, item, { rationale: 'Their rationale' });

  await getButton(page, 'Save').click();
  await getButton(page, 'Keep my changes').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Revision 3/)).toBeVisible();
  expect(await readFromApi(page, editor, `/items/${item.id}`)).toMatchObject({
    content: { stem: 'My stem', rationale: 'Their rationale' },
  });
});

test('a spreadsheet of 2,000 questions is imported and published', async ({ page }) => {
  const editor = await openEditor(page);
  const idPrefix = createExternalId();
  const rows = Array.from({ length: 2_000 }, (_, index) => ({
    externalId: `${idPrefix}-${index}`,
    stem: `Is ${index} a number?`,
    correctKeys: 'A',
  }));
  await getButton(page, /^Import and export/).click();

  await pickCsvFile(page, editor, rows);
  await getButton(page, 'Import 2,000 questions').click();
  await getButton(page, 'Publish 2,000 drafts').click();
  await getButton(page, 'Publish now').click();

  await expect(page.getByText('2,000 questions published')).toBeVisible();
  expect(
    await readFromApi(page, editor, `/items?status=published&search=${idPrefix}`),
  ).toHaveProperty('totalCount', 2_000);
});

test('the downloaded template passes the import preview', async ({ page }) => {
  await openEditor(page);
  await getButton(page, /^Import and export/).click();
  await getButton(page, /^Template/).click();
  const download = page.waitForEvent('download');
  await page.getByRole('radio', { name: /^Excel workbook/ }).click();
  const filePath = await (await download).path();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);

  await expect(getButton(page, 'Import 3 questions')).toBeVisible();
});

test('an edited pass mark is served to learners', async ({ page }) => {
  const editor = await openEditor(page);
  await getButton(page, /^Blueprint/).click();

  await getTextbox(page, 'Pass mark').fill('72.5');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Blueprint saved')).toBeVisible();
  expect(await readFromApi(page, editor, `/exams/${EDITED_EXAM_ID}`)).toHaveProperty(
    'passThreshold',
    0.725,
  );
});
