import { describe, expect, it } from 'vitest';
import { listStoredAttempts } from '../support/attempts.ts';
import { buildExamSource } from '../support/fixture-content.ts';
import { loadExam } from '../support/items.ts';
import {
  buildSessionAnswers,
  buildSessionRequest,
  getSession,
  startSession,
  submitSession,
  updateSession,
} from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, grantPro } from '../support/users.ts';

const server = await startTestServer();

async function startMock(examId = 'nursing') {
  const learner = await createLearner(server, { isPro: true, examId });
  const mock = await startSession(learner, 'mock', { examId });
  return { learner, mock, id: mock.session.id };
}

describe('starting a mock', () => {
  it('is refused to a free learner, and creates no session', async () => {
    const learner = await createLearner(server);
    const request = buildSessionRequest('mock');

    const response = await learner.api.post('/sessions').send(request);

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
    expect(await learner.api.get(`/sessions/${request.id}`)).toHaveProperty('status', 404);
  });

  it.each([
    [null, 30, '2027-01-10T12:30:00.000Z'],
    ['P1', 16, '2027-01-10T12:20:00.000Z'],
  ])(
    "with sectionCode %s gives %i items, timed by the server's clock",
    async (sectionCode, itemCount, endsAt) => {
      const learner = await createLearner(server, { isPro: true });

      const { session, items } = await startSession(learner, 'mock', {
        sectionCode,
        startedAt: '2030-01-01T00:00:00Z',
      });

      expect(items).toHaveLength(itemCount);
      expect(session).toMatchObject({ sectionCode, endsAt, isShortened: false });
    },
  );

  it('refuses an unknown section', async () => {
    const learner = await createLearner(server, { isPro: true });

    const response = await learner.api
      .post('/sessions')
      .send(buildSessionRequest('mock', { sectionCode: 'P9' }));

    expect(response).toMatchObject({ status: 422, body: { issues: [{ path: 'sectionCode' }] } });
  });

  it('shortens it, without duplicates, when a domain has too few items', async () => {
    await loadExam(server, buildExamSource({ code: 'SMALL' }, 5));

    const { mock } = await startMock('small');

    expect(new Set(mock.session.itemIds).size).toBe(10);
    expect(mock.session).toMatchObject({ isShortened: true, endsAt: '2027-01-10T12:10:00.000Z' });
  });

  it('returns the mock that is running', async () => {
    const { learner, id } = await startMock();

    expect((await startSession(learner, 'mock')).session.id).toBe(id);
  });

  it('starts a new one once the time limit has passed', async () => {
    const { learner, id } = await startMock();

    server.clock.advanceTime({ minutes: 30 });

    expect((await startSession(learner, 'mock')).session.id).not.toBe(id);
  });

  it.each([
    [null, 0.5],
    ['P1', null],
  ])(
    'with sectionCode %s after a full mock has the previous score %s',
    async (sectionCode, expectedScore) => {
      const { learner, mock } = await startMock();
      await submitSession(learner, mock, 15);

      const { session } = await startSession(learner, 'mock', { sectionCode });

      expect(session.previousScore).toBe(expectedScore);
    },
  );
});

describe('finishing a mock', () => {
  it('counts unanswered items as wrong without recording attempts for them', async () => {
    const { learner, mock } = await startMock();

    const session = await submitSession(learner, mock, 12);

    expect(session).toMatchObject({ score: 0.4, result: { unansweredCount: 18 } });
    expect(await listStoredAttempts(server, learner.id)).toHaveLength(12);
  });

  it('counts answers that are uploaded hours late, with a duration of at most the limit', async () => {
    const { learner, mock, id } = await startMock();
    const answers = buildSessionAnswers(mock.items, { answeredAt: '2027-01-10T12:20:00.000Z' });
    server.clock.setTime('2027-01-10T20:00:00Z');

    const session = await updateSession(learner, id, { state: 'submitted', answers });

    expect(session).toMatchObject({ score: 1, submittedAt: '2027-01-10T12:30:00.000Z' });
  });

  it('gives two devices that submit at once the same result', async () => {
    const { learner, mock } = await startMock();

    const [first, second] = await Promise.all([
      submitSession(learner, mock, 10),
      submitSession(learner, mock, 10),
    ]);

    expect(second).toEqual(first);
    expect(await listStoredAttempts(server, learner.id)).toHaveLength(10);
  });

  it.each(['submitted', 'abandoned'] as const)(
    'ignores a delayed draft once it is %s',
    async state => {
      const { learner, id } = await startMock();
      await updateSession(learner, id, { state });

      expect(await updateSession(learner, id, { state: 'active' })).toMatchObject({ state });
    },
  );

  it('succeeds after Pro lapses', async () => {
    const { learner, mock, id } = await startMock();
    await grantPro(server, learner.id, '2027-01-10T12:05:00Z');
    server.clock.advanceTime({ minutes: 20 });

    await submitSession(learner, mock);

    expect((await getSession(learner, id)).session.score).toBe(1);
  });

  it('scores the revisions that it started with', async () => {
    const source = buildExamSource({ code: 'REVISED' });
    await loadExam(server, source);
    const { learner, mock } = await startMock('revised');
    const items = source.items.map(item => ({
      ...item,
      content: { ...item.content, correctKeys: ['B'] },
    }));
    await loadExam(server, { ...source, items });

    expect(await submitSession(learner, mock)).toMatchObject({ score: 1 });
  });

  it('keeps its report after its items are retired and the band cuts change', async () => {
    await loadExam(server, buildExamSource({ code: 'RETIRED' }));
    const { learner, mock, id } = await startMock('retired');
    const session = await submitSession(learner, mock, 21);

    await loadExam(
      server,
      buildExamSource({ code: 'RETIRED', passThreshold: 0.9, bandCuts: [0.8, 0.9, 0.95] }, 0),
    );

    expect(await getSession(learner, id)).toMatchObject({ session, items: mock.items });
  });
});
