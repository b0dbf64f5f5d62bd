import { describe, expect, it } from 'vitest';
import { answerItems } from '../support/attempts.ts';
import { listItems } from '../support/items.ts';
import { buildSessionRequest, startSession, updateSession } from '../support/sessions.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser } from '../support/users.ts';

const server = await startTestServer();

describe('a practice session', () => {
  it("keeps the device's start time", async () => {
    const startedAt = '2027-01-09T07:30:00.000Z';

    const detail = await startSession(await createLearner(server), 'review', { startedAt });

    expect(detail).toMatchObject({
      session: { kind: 'review', state: 'active', startedAt },
      items: [],
    });
  });

  it('is not reopened by a repeated request to create it', async () => {
    const learner = await createLearner(server);
    await updateSession(learner, learner.sessionId, { state: 'submitted' });

    const { session } = await startSession(learner, 'adaptive', { id: learner.sessionId });

    expect(session).toMatchObject({ state: 'submitted', submittedAt: NOW, result: null });
  });

  it('is accepted from a free learner at the cap', async () => {
    const learner = await createLearner(server);
    await answerItems(learner, (await listItems(server)).slice(0, 20));

    const response = await learner.api.post('/sessions').send(buildSessionRequest('adaptive'));

    expect(response.status).toBe(200);
  });

  it('requires an enrollment', async () => {
    const user = await createUser(server);

    expect(await user.api.post('/sessions').send(buildSessionRequest('adaptive'))).toHaveProperty(
      'status',
      404,
    );
  });
});

describe("another user's session", () => {
  it.each(['get', 'patch'] as const)('is not found by %s', async method => {
    const { sessionId } = await createLearner(server);
    const otherLearner = await createLearner(server);

    const response = await otherLearner.api[method](`/sessions/${sessionId}`).send({
      state: 'submitted',
    });

    expect(response.status).toBe(404);
  });

  it('is not returned for a request to create its id', async () => {
    const { sessionId: id } = await createLearner(server);
    const otherLearner = await createLearner(server);

    const response = await otherLearner.api
      .post('/sessions')
      .send(buildSessionRequest('adaptive', { id }));

    expect(response.status).toBe(404);
  });
});
