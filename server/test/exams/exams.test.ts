import { describe, expect, it } from 'vitest';
import { examListSchema, examSchema, itemIndexSchema } from '../../src/exams/exams.schemas.ts';
import { getItem, saveItem } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';

const server = await startTestServer();
const { api } = await createUser(server);

describe('GET /exams', () => {
  it('lists the exams that have published items, in catalogue order', async () => {
    const { exams } = examListSchema.parse((await api.get('/exams')).body);

    expect(exams).toMatchObject([
      { id: 'nursing', publishedItemCount: 150 },
      { id: 'admission', publishedItemCount: 150 },
    ]);
  });

  it('shows a change that another replica made to the cached list', async () => {
    const readingServer = await startTestServer();
    const writingServer = await startTestServer({ replicaOf: readingServer });
    const user = await createUser(readingServer);
    await user.api.get('/exams').expect(200);

    await saveItem(writingServer);

    const { body } = await user.api.get('/exams');
    expect(body.exams[0]).toMatchObject({ id: 'nursing', publishedItemCount: 151 });
  });
});

describe('GET /exams/:id', () => {
  it('returns the domains in blueprint order', async () => {
    const exam = examSchema.parse((await api.get('/exams/nursing')).body);

    expect(exam.domains).toMatchObject([
      { id: 'nursing-a', blueprintWeight: 0.5 },
      { id: 'nursing-b', blueprintWeight: 0.3 },
      { id: 'nursing-c', blueprintWeight: 0.2 },
    ]);
  });

  it('does not find an unknown exam', async () => {
    expect(await api.get('/exams/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('GET /exams/:id/item-index', () => {
  it('summarizes each item without its text or key', async () => {
    const { id } = await getItem(server);

    const { body } = await api.get('/exams/nursing/item-index');

    expect(body.items[0]).toEqual({
      id,
      revision: 1,
      domainId: 'nursing-a',
      difficulty: 0,
      passageId: null,
      isFlashcardEligible: true,
    });
  });

  it('shows a change that another replica made to a cached exam', async () => {
    const readingServer = await startTestServer();
    const writingServer = await startTestServer({ replicaOf: readingServer });
    const user = await createUser(readingServer);
    const cachedIndex = itemIndexSchema.parse(
      (await user.api.get('/exams/nursing/item-index')).body,
    );

    await saveItem(writingServer);

    const index = itemIndexSchema.parse((await user.api.get('/exams/nursing/item-index')).body);
    expect(index.items).toHaveLength(151);
    expect(index.contentVersion).toBeGreaterThan(cachedIndex.contentVersion);
  });
});
