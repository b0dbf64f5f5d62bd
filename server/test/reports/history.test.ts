import { describe, expect, it } from 'vitest';
import { historyPageSchema } from '../../src/reports/reports.schemas.ts';
import { answerItems, WRONG_ANSWER } from '../support/attempts.ts';
import { buildItemContent, EXAM_ID, OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { getItem, listItems, saveItem } from '../support/items.ts';
import { startSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, type TestUser } from '../support/users.ts';

const server = await startTestServer();

function requestHistory(user: TestUser, query: object = {}) {
  return user.api.get('/reports/history').query({ examId: EXAM_ID, ...query });
}

async function getHistory(user: TestUser, query: object = {}) {
  const response = await requestHistory(user, query).expect(200);
  return historyPageSchema.parse(response.body);
}

async function listDomainIds(user: TestUser, query: object = {}) {
  const { entries } = await getHistory(user, query);
  return entries.map(entry => entry.item.domainId);
}

/** Domain A correct on January 8, B wrong on January 9, and C correct in a review on January 10. */
async function createLearnerWithHistory({ isPro = false } = {}) {
  const learner = await createLearner(server, { isPro });
  const review = await startSession(learner, 'review');
  const items = await listItems(server);
  const takeItem = (id: string) => items.filter(item => item.domainId === id).slice(0, 1);
  await answerItems(learner, takeItem('nursing-a'), { localDate: '2027-01-08' });
  await answerItems(learner, takeItem('nursing-b'), {
    localDate: '2027-01-09',
    answer: WRONG_ANSWER,
  });
  await answerItems(learner, takeItem('nursing-c'), { sessionId: review.session.id });
  return learner;
}

describe('the answer history', () => {
  it("lists a free learner's answers, newest first", async () => {
    const learner = await createLearnerWithHistory();

    const { entries } = await getHistory(learner);

    expect(entries).toMatchObject([
      { occurredAt: '2027-01-10T09:00:00.000Z', isCorrect: true, sessionKind: 'review' },
      { occurredAt: '2027-01-09T09:00:00.000Z', isCorrect: false, answer: ['B'] },
      { occurredAt: '2027-01-08T09:00:00.000Z', isCorrect: true, sessionKind: 'adaptive' },
    ]);
  });

  it('shows the answered revision of an item that was later edited and retired', async () => {
    const learner = await createLearner(server);
    const item = await saveItem(server, { content: buildItemContent({ stem: 'Original stem' }) });
    await answerItems(learner, [item]);
    await saveItem(server, {
      externalId: item.externalId,
      status: 'retired',
      content: buildItemContent({ stem: 'Edited stem' }),
    });

    const { entries } = await getHistory(learner);

    expect(entries).toMatchObject([{ item: { revision: 1, stem: 'Original stem' } }]);
  });

  it("omits another user's answers", async () => {
    await createLearnerWithHistory();

    expect(await listDomainIds(await createLearner(server))).toEqual([]);
  });

  it("omits another exam's answers", async () => {
    const learner = await createLearnerWithHistory();

    expect(await listDomainIds(learner, { examId: OTHER_EXAM_ID })).toEqual([]);
  });
});

describe('history pages', () => {
  it('return each of 30 answers with one timestamp once, despite a newer answer', async () => {
    const learner = await createLearner(server);
    await answerItems(learner, (await listItems(server)).slice(0, 30));
    const firstPage = await getHistory(learner);
    await answerItems(learner, [await getItem(server)], { answeredAt: '2027-01-10T11:00:00.000Z' });

    const secondPage = await getHistory(learner, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.entries, ...secondPage.entries].map(entry => entry.id);
    expect(ids).toHaveLength(30);
    expect(new Set(ids).size).toBe(30);
  });

  it('end without a cursor when the last page is full', async () => {
    const learner = await createLearner(server);
    await answerItems(learner, (await listItems(server)).slice(0, 25));

    expect(await getHistory(learner)).toMatchObject({ entries: { length: 25 }, nextCursor: null });
  });

  it.each(['', 'abc', '2027-01-10T09:00:00.000Z_1'])('refuse the cursor "%s"', async cursor => {
    const response = await requestHistory(await createLearner(server), { cursor });

    expect(response).toMatchObject({ status: 422, body: { code: 'validation_failed' } });
  });
});

describe('history filters', () => {
  const filterCases = [
    [{ domainId: 'nursing-b' }, ['nursing-b']],
    [{ result: 'wrong' }, ['nursing-b']],
    [{ sessionKind: 'review' }, ['nursing-c']],
    [{ startTime: '2027-01-09T09:00:00.000Z' }, ['nursing-c', 'nursing-b']],
    [{ endTime: '2027-01-09T09:00:00.000Z' }, ['nursing-a']],
    [{ result: 'correct', sessionKind: 'adaptive' }, ['nursing-a']],
  ] as const;

  it.each(filterCases)('%o selects %o', async (filter, expectedDomainIds) => {
    const learner = await createLearnerWithHistory({ isPro: true });

    expect(await listDomainIds(learner, filter)).toEqual(expectedDomainIds);
  });

  it.each(filterCases.map(([filter]) => filter))(
    '%o is refused to a free learner',
    async filter => {
      const response = await requestHistory(await createLearner(server), filter);

      expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
    },
  );
});
