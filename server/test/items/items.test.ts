import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { nextItemsSchema } from '../../src/items/items.schemas.ts';
import { answerItems } from '../support/attempts.ts';
import { EXAM_ID, OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { getItem, listItems, saveItem } from '../support/items.ts';
import { startSession, submitSession } from '../support/sessions.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser, enrollUser, type TestUser } from '../support/users.ts';

const server = await startTestServer();
const items = await listItems(server);

function getIds(records: { id: string }[]) {
  return records.map(record => record.id);
}

function requestNextItems(user: TestUser, query = {}) {
  return user.api.get('/items/next').query({ examId: EXAM_ID, ...query });
}

async function getNextItems(user: TestUser, cachedIds: string[] = []) {
  const response = await requestNextItems(user, { cachedIds: cachedIds.join() }).expect(200);
  return nextItemsSchema.parse(response.body);
}

function lookUpItems(user: TestUser, records: { id: string }[]) {
  return user.api.get('/items/lookup').query({ ids: getIds(records).join() });
}

describe('GET /items/next', () => {
  it('returns 40 distinct items', async () => {
    const nextItems = await getNextItems(await createLearner(server));

    expect(new Set(getIds(nextItems.items)).size).toBe(40);
  });

  it('leaves out the items of a running diagnostic', async () => {
    const learner = await createLearner(server);
    const { session } = await startSession(learner, 'diagnostic');

    const { itemIds } = await getNextItems(learner);

    expect(itemIds.filter(id => session.itemIds.includes(id))).toEqual([]);
  });

  it('sends only the items that replace cached ones', async () => {
    const learner = await createLearner(server);
    const cache = await getNextItems(learner);
    await answerItems(learner, cache.items.slice(0, 3));

    const refill = await getNextItems(learner, cache.itemIds);

    const unansweredIds = cache.itemIds.slice(3);
    expect(getIds(refill.items)).toEqual(refill.itemIds.filter(id => !unansweredIds.includes(id)));
    expect(refill.itemIds).toHaveLength(40);
    expect(refill.items.length).toBeLessThan(10);
  });

  it('drops a cached item that is retired', async () => {
    const { id } = await saveItem(server, { status: 'retired' });

    const { itemIds } = await getNextItems(await createLearner(server), [id]);

    expect(itemIds).not.toContain(id);
  });

  it('requires an enrollment', async () => {
    expect(await requestNextItems(await createUser(server))).toHaveProperty('status', 404);
  });

  it.each([
    [19, false, 200],
    [20, false, 403],
    [20, true, 200],
  ])(
    'after %i answers with isPro %s responds with %i',
    async (answerCount, isPro, expectedStatus) => {
      const learner = await createLearner(server, { isPro });

      await answerItems(learner, items.slice(0, answerCount));

      expect(await requestNextItems(learner)).toHaveProperty('status', expectedStatus);
    },
  );

  it('counts adaptive, review and custom answers across exams toward the cap', async () => {
    const learner = await createLearner(server);
    const review = await startSession(learner, 'review');
    const custom = await startSession(learner, 'custom');
    const otherExamItems = await listItems(server, OTHER_EXAM_ID);

    await answerItems(learner, items.slice(0, 5), { sessionId: review.session.id });
    await answerItems(learner, items.slice(5, 10), { sessionId: custom.session.id });
    await answerItems(await enrollUser(learner, OTHER_EXAM_ID), otherExamItems.slice(0, 10));

    expect((await requestNextItems(learner)).body.code).toBe('daily_limit_reached');
  });

  it('does not count the diagnostic toward the cap', async () => {
    const learner = await createLearner(server);

    await submitSession(learner, await startSession(learner, 'diagnostic'));

    expect(await requestNextItems(learner)).toHaveProperty('status', 200);
  });

  it.each([
    ['2027-03-15T03:59:00Z', '2027-03-14', 403],
    ['2027-03-15T04:00:00Z', '2027-03-15', 200],
  ])("at %s follows the device's date of %s", async (time, localDate, expectedStatus) => {
    const learner = await createLearner(server);
    server.clock.setTime(time);

    await answerItems(learner, items.slice(0, 20), { localDate: '2027-03-14' });

    expect(await requestNextItems(learner, { localDate })).toHaveProperty('status', expectedStatus);
  });
});

describe('GET /items/lookup', () => {
  it('gives a Pro learner 50 unseen items in the requested order', async () => {
    const requestedItems = items.slice(0, 50).reverse();

    const { body } = await lookUpItems(
      await createLearner(server, { isPro: true }),
      requestedItems,
    );

    expect(body.items).toEqual(requestedItems);
  });

  it('leaves out draft, retired and unknown items', async () => {
    const draftItem = await saveItem(server, { status: 'draft' });
    const retiredItem = await saveItem(server, { status: 'retired' });

    const { body } = await lookUpItems(await createLearner(server), [
      draftItem,
      retiredItem,
      { id: randomUUID() },
    ]);

    expect(body.items).toEqual([]);
  });

  it.each([
    [10, 200],
    [11, 403],
    [51, 422],
  ])(
    "answers a free learner's request for %i unseen items with %i",
    async (itemCount, expectedStatus) => {
      const response = await lookUpItems(await createLearner(server), items.slice(0, itemCount));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('gives a free learner at the cap only seen and bookmarked items', async () => {
    const learner = await createLearner(server);
    const bookmarkedItem = await getItem(server, 20);
    await answerItems(learner, items.slice(0, 20));
    await learner.api
      .put(`/bookmarks/${bookmarkedItem.id}`)
      .send({ isBookmarked: true, updatedAt: NOW })
      .expect(204);

    const { body } = await lookUpItems(learner, items.slice(0, 25));

    expect(body.items).toEqual(items.slice(0, 21));
  });
});
