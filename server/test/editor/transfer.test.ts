import { describe, expect, it } from 'vitest';
import { listExamDirectories, readExamDirectory } from '../../src/content/read-content.ts';
import { buildItemContent, EXAM_ID } from '../support/fixture-content.ts';
import { loadExam } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';
import {
  buildCsv,
  buildRow,
  createItem,
  downloadFile,
  readItem,
  searchItems,
  uploadFile,
} from './support.ts';

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });
const examDirectories = await listExamDirectories();

async function findItems({ externalId }: { externalId: string }) {
  return (await searchItems(editor, { search: externalId })).items;
}

async function previewOwnExport(examId: string, format: string) {
  const file = await downloadFile(editor, '/items/export', examId, format);
  return (await uploadFile(editor, file, { isDryRun: true })).body;
}

describe('POST /items/import', () => {
  it('saves a new row as a draft', async () => {
    const row = buildRow({ status: 'published' });

    await uploadFile(editor, buildCsv(row)).expect(200);

    expect(await findItems(row)).toMatchObject([{ status: 'draft', stem: 'Which drug?' }]);
  });

  it('creates no duplicate when a file is imported twice', async () => {
    const row = buildRow();
    await uploadFile(editor, buildCsv(row));

    await uploadFile(editor, buildCsv(row)).expect(200);

    expect(await findItems(row)).toMatchObject([{ revision: 1 }]);
  });

  it('saves nothing in a dry run', async () => {
    const row = buildRow();

    await uploadFile(editor, buildCsv(row), { isDryRun: true }).expect(200);

    expect(await findItems(row)).toEqual([]);
  });

  it('saves nothing when one row is invalid', async () => {
    const row = buildRow();

    await uploadFile(editor, buildCsv(row, buildRow({ correctKeys: 'E' }))).expect(422);

    expect(await findItems(row)).toEqual([]);
  });

  it('previews the new, changed, unchanged and published counts', async () => {
    const unchangedRow = buildRow();
    await uploadFile(editor, buildCsv(unchangedRow));
    const file = buildCsv(buildRow(), unchangedRow, buildRow({ externalId: 'nursing-a-001' }));

    const response = await uploadFile(editor, file, { isDryRun: true });

    expect(response.body).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      updatedPublishedCount: 1,
    });
  });

  it('does not change a published item without permission', async () => {
    const item = await createItem(editor);

    await uploadFile(editor, buildCsv(buildRow({ externalId: item.externalId }))).expect(409);

    expect(await readItem(editor, item.id)).toEqual(item);
  });

  it.each(['published', 'retired'] as const)('keeps an updated item %s', async status => {
    const { id, externalId } = await createItem(editor, { status });

    await uploadFile(editor, buildCsv(buildRow({ externalId })), { canUpdatePublished: true });

    expect(await readItem(editor, id)).toMatchObject({ status, revision: 2 });
  });

  it('names the columns that it ignores', async () => {
    const response = await uploadFile(editor, buildCsv(buildRow({ Author: 'Bea' })));

    expect(response.body.ignoredColumns).toEqual(['Author']);
  });

  it('refuses a file over 30 MB', async () => {
    const response = await uploadFile(editor, Buffer.alloc(30 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('refuses a request without a file', async () => {
    expect(await editor.api.post('/items/import').send({})).toHaveProperty('status', 400);
  });
});

it("an export has the item form's labels as headings", async () => {
  const file = await downloadFile(editor, '/items/export', EXAM_ID, 'csv');

  expect(file.toString()).toContain('Question ID,Exam,Subject,Type,Question,Choice A,');
});

it('a CSV export marks a formula-like stem as text', async () => {
  await createItem(editor, { content: buildItemContent({ stem: '=1+1' }) });

  const file = await downloadFile(editor, '/items/export', EXAM_ID, 'csv');

  expect(file.toString()).toContain(`,"'=1+1",`);
});

describe.each(['csv', 'xlsx'])('the %s format', format => {
  it('has a template with three importable examples', async () => {
    const file = await downloadFile(editor, '/items/template', EXAM_ID, format);

    expect((await uploadFile(editor, file, { isDryRun: true })).body).toHaveProperty(
      'createdCount',
      3,
    );
  });

  it.each([
    '=SUM(A1)\nequals?',
    "'=quoted",
    '-5',
    '@home',
    '2-Jan',
    '#N/A',
    'a <b> & "c"',
    'a_x0041_b',
  ])('round-trips the stem %j', async stem => {
    await createItem(editor, { content: buildItemContent({ stem }) });

    expect(await previewOwnExport(EXAM_ID, format)).toMatchObject({ changes: [] });
  });

  it.each(examDirectories)('round-trips %s', async directory => {
    const source = await readExamDirectory(directory);
    await loadExam(server, source);

    expect(await previewOwnExport(source.examId, format)).toMatchObject({
      changes: [],
      unchangedCount: source.items.length,
    });
  });
});
