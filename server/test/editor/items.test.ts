import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { ItemContent } from '../../src/items/items.schemas.ts';
import { answerItems, listStoredAttempts } from '../support/attempts.ts';
import {
  buildExamSource,
  buildItemContent,
  EMPTY_EXAM_ID,
  OTHER_EXAM_ID,
} from '../support/fixture-content.ts';
import { getItem, listItems, loadExam } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser } from '../support/users.ts';
import { buildItemRequest, createItem, readItem, searchItems, updateItem } from './support.ts';

const server = await startTestServer();
const editor = await createUser(server, { isEditor: true });
const learner = await createLearner(server, { isPro: true });

const IDENTICAL_CHOICES = ['A', 'B'].map(key => ({ key, text: 'Same', explanation: '' }));
const NUMERIC: Partial<ItemContent> = {
  type: 'numeric',
  choices: [],
  correctKeys: [],
  numericAnswer: 0,
  tolerance: 0,
};
const ID = '00000000-0000-4000-8000-000000000000';

it.each([
  ['get', '/items'],
  ['post', '/items'],
  ['patch', '/items'],
  ['get', '/items/ids'],
  ['get', `/items/${ID}`],
  ['put', `/items/${ID}`],
  ['get', `/items/${ID}/statistics`],
  ['post', '/items/import'],
  ['get', '/items/export'],
  ['get', '/items/template'],
  ['get', '/exams/nursing/blueprint'],
  ['put', '/exams/nursing/blueprint'],
  ['get', '/editor/overview'],
  ['get', '/editor/reports'],
  ['patch', `/editor/reports/${ID}`],
] as const)('%s %s refuses a learner', async (method, path) => {
  expect(await learner.api[method](path)).toMatchObject({
    status: 403,
    body: { code: 'editor_required' },
  });
});

describe('POST /items', () => {
  it.each<[Partial<ItemContent>, string, string]>([
    [{ correctKeys: ['E'] }, 'correctKeys', 'key_not_among_choices'],
    [{ correctKeys: ['A', 'B'] }, 'correctKeys', 'exactly_one_key_required'],
    [{ type: 'multi', correctKeys: [] }, 'correctKeys', 'key_required'],
    [{ choices: [{ key: 'A', text: 'Only', explanation: '' }] }, 'choices', 'too_few_choices'],
    [{ choices: IDENTICAL_CHOICES }, 'choices.1.text', 'duplicate_choice'],
    [{ ...NUMERIC, numericAnswer: null }, 'numericAnswer', 'required'],
    [{ ...NUMERIC, tolerance: -1 }, 'tolerance', 'out_of_range'],
    [{ ...NUMERIC, choices: buildItemContent().choices }, 'choices', 'choices_not_allowed'],
  ])('refuses invalid content %#', async (overrides, field, code) => {
    const response = await editor.api
      .post('/items')
      .send(buildItemRequest({ content: buildItemContent(overrides) }));

    expect(response).toMatchObject({
      status: 422,
      body: { issues: [{ path: `content.${field}`, code }] },
    });
  });

  it('accepts a numeric answer of 0', async () => {
    const item = await createItem(editor, { content: buildItemContent(NUMERIC) });

    expect(item.content.numericAnswer).toBe(0);
  });

  it('refuses a domain of another exam', async () => {
    const response = await editor.api
      .post('/items')
      .send(buildItemRequest({ examId: OTHER_EXAM_ID }));

    expect(response.body.issues).toMatchObject([{ path: 'content.domainId' }]);
  });

  it('refuses the externalId of a different item', async () => {
    const response = await editor.api
      .post('/items')
      .send(buildItemRequest({ externalId: 'nursing-a-001' }));

    expect(response.body.issues).toMatchObject([{ path: 'externalId', code: 'duplicate_id' }]);
  });

  it('returns the same item for a repeated request', async () => {
    const item = await createItem(editor);

    expect(await createItem(editor, { externalId: item.externalId })).toEqual(item);
  });
});

describe('PUT /items/:id', () => {
  it('creates a revision', async () => {
    const response = await updateItem(editor, await createItem(editor), { stem: 'Edited' });

    expect(response.body).toMatchObject({ revision: 2, content: { stem: 'Edited' } });
  });

  it('does not save two identical choices', async () => {
    const response = await updateItem(editor, await createItem(editor), {
      choices: IDENTICAL_CHOICES,
    });

    expect(response.body.issues).toMatchObject([{ code: 'duplicate_choice' }]);
  });

  it('does not save a key that is not among the choices', async () => {
    const item = await createItem(editor);

    await updateItem(editor, item, { choices: item.content.choices.slice(1) }).expect(422);

    expect(await readItem(editor, item.id)).toEqual(item);
  });

  it('refuses one of two concurrent saves', async () => {
    const item = await createItem(editor);

    const responses = await Promise.all([
      updateItem(editor, item, { stem: 'First' }),
      updateItem(editor, item, { stem: 'Second' }),
    ]);

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 409]));
  });

  it("keeps the first editor's text after a conflict", async () => {
    const item = await createItem(editor);
    await updateItem(editor, item, { stem: 'First' });

    await updateItem(editor, item, { stem: 'Second' }).expect(409);

    expect(await readItem(editor, item.id)).toMatchObject({
      revision: 2,
      content: { stem: 'First' },
    });
  });

  it('does not republish an item that was retired meanwhile', async () => {
    const item = await createItem(editor);
    await editor.api.patch('/items').send({ ids: [item.id], status: 'retired' });

    expect(await updateItem(editor, item, { stem: 'Edited' })).toHaveProperty('status', 409);
  });

  it('accepts a repeat of the same save', async () => {
    const item = await createItem(editor);
    await updateItem(editor, item, { stem: 'Edited' });

    expect(await updateItem(editor, item, { stem: 'Edited' })).toMatchObject({
      status: 200,
      body: { revision: 2 },
    });
  });
});

describe('PATCH /items', () => {
  it('counts only the items that changed', async () => {
    const draft = await createItem(editor, { status: 'draft' });
    const published = await createItem(editor);

    const response = await editor.api
      .patch('/items')
      .send({ ids: [draft.id, published.id], status: 'published' });

    expect(response.body).toEqual({ changedCount: 1 });
  });

  it('accepts 20,000 ids', async () => {
    const ids = Array.from({ length: 20_000 }, () => randomUUID());

    expect(await editor.api.patch('/items').send({ ids, status: 'published' })).toHaveProperty(
      'status',
      200,
    );
  });

  it.each([
    ['draft', 'published', 1],
    ['published', 'retired', 0],
  ] as const)(
    'serves an item that goes from %s to %s %i times',
    async (initialStatus, status, expectedCount) => {
      const { id } = await createItem(editor, { status: initialStatus });
      await learner.api.get('/items/lookup').query({ ids: id });

      await editor.api.patch('/items').send({ ids: [id], status });

      const response = await learner.api.get('/items/lookup').query({ ids: id });
      expect(response.body.items).toHaveLength(expectedCount);
    },
  );

  it('keeps the attempts at a retired item', async () => {
    const item = await createItem(editor);
    await answerItems(learner, [item]);

    await editor.api.patch('/items').send({ ids: [item.id], status: 'retired' });

    expect(await listStoredAttempts(server, learner.id)).toMatchObject([{ itemId: item.id }]);
  });

  it('keeps an item retired when the content files are loaded again', async () => {
    const source = buildExamSource({ code: 'RELOADED' }, 1);
    await loadExam(server, source);
    const { id } = await getItem(server, 0, source.examId);
    await editor.api.patch('/items').send({ ids: [id], status: 'retired' });

    await loadExam(server, source);

    expect(await listItems(server, source.examId)).toHaveLength(2);
  });
});

describe('GET /items', () => {
  it.each([
    [{}, 150],
    [{ domainId: 'admission-b' }, 50],
    [{ type: 'numeric' }, 0],
    [{ status: 'draft' }, 0],
    [{ search: 'QUESTION admission-c-01' }, 10],
    [{ search: '%' }, 0],
    [{ problem: 'reported' }, 0],
  ])('counts the matches of %o', async (filter, expectedCount) => {
    const page = await searchItems(editor, { examId: OTHER_EXAM_ID, ...filter });

    expect(page.totalCount).toBe(expectedCount);
  });

  it.each([
    [0, 'admission-a-001', 30],
    [30, 'admission-a-031', null],
  ])('pages from offset %i', async (offset, expectedId, expectedNextOffset) => {
    const { items, nextOffset } = await searchItems(editor, { domainId: 'admission-a', offset });

    expect([items[0]?.externalId, nextOffset]).toEqual([expectedId, expectedNextOffset]);
  });
});

it('GET /items/ids returns the matches of every page', async () => {
  const response = await editor.api.get('/items/ids').query({ domainId: 'admission-a' });

  expect(response.body.ids).toHaveLength(50);
});

it('GET /editor/overview includes an exam without items', async () => {
  const response = await editor.api.get('/editor/overview');

  expect(response.body.exams).toContainEqual(expect.objectContaining({ id: EMPTY_EXAM_ID }));
});
