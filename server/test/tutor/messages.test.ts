import { describe, expect, it } from 'vitest';
import { OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { getItem } from '../support/items.ts';
import { startSession, submitSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildMessage,
  createTutorLearner,
  getQuota,
  insertUsage,
  listExchanges,
  postMessage,
  readResponse,
  sendMessage,
} from '../support/tutor.ts';
import { createUser } from '../support/users.ts';
import {
  createPausedReply,
  refuseWithStatus,
  startMockProvider,
  streamText,
} from './mock-provider.ts';

const provider = await startMockProvider();
const server = await startTestServer({ settings: provider.settings });

describe('the reply stream', () => {
  it('has the deltas, then the stored exchange and the quota', async () => {
    provider.enqueueResponders(streamText(['Give 5 µg,\n', 'Niño.']));

    const { events } = await sendMessage(await createTutorLearner(server));

    expect(events).toMatchObject([
      { type: 'delta', text: 'Give 5 µg,\n' },
      { type: 'delta', text: 'Niño.' },
      {
        type: 'done',
        exchange: { message: { text: 'Why calcium?' }, reply: { text: 'Give 5 µg,\nNiño.' } },
        quota: { remainingCount: 59, resetsAt: '2027-01-11T00:00:00.000Z' },
      },
    ]);
  });

  it('starts as uncompressed NDJSON before the reply is finished', async () => {
    const { responder, finishReply } = createPausedReply('Calcium. '.repeat(300));
    provider.enqueueResponders(responder);

    const response = await postMessage(await createTutorLearner(server));
    finishReply();
    await response.text();

    expect(response.headers.get('content-type')).toBe('application/x-ndjson; charset=utf-8');
    expect(response.headers.get('content-encoding')).toBeNull();
  });
});

describe('a message is refused', () => {
  it('from a free learner', async () => {
    const user = await createUser(server);

    const response = await user.api.post('/tutor/messages').send(buildMessage());

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });

  it('after consent is withdrawn', async () => {
    const learner = await createTutorLearner(server);
    await learner.api.patch('/me').send({ hasTutorConsent: false }).expect(200);

    const response = await sendMessage(learner);

    expect(response).toMatchObject({ status: 403, outcome: { code: 'tutor_consent_required' } });
  });

  it('above 2,000 characters', async () => {
    const message = buildMessage({ text: 'a'.repeat(2001) });

    const response = await sendMessage(await createTutorLearner(server), message);

    expect(response).toMatchObject({
      status: 422,
      outcome: { issues: [{ path: 'text', message: 'text must have at most 2000 characters' }] },
    });
  });

  it('about an item of another exam', async () => {
    const item = await getItem(server, 0, OTHER_EXAM_ID);
    const message = buildMessage({ itemId: item.id, itemRevision: 1 });

    const response = await sendMessage(await createTutorLearner(server), message);

    expect(response.status).toBe(404);
  });

  it("in another user's thread", async () => {
    const { threadId } = buildMessage();
    await sendMessage(await createTutorLearner(server), buildMessage({ threadId }));

    const response = await sendMessage(
      await createTutorLearner(server),
      buildMessage({ threadId }),
    );

    expect(response.status).toBe(404);
  });

  it("with the id of another user's message", async () => {
    const message = buildMessage();
    await sendMessage(await createTutorLearner(server), message);

    const response = await sendMessage(await createTutorLearner(server), message);

    expect(response.status).toBe(409);
  });
});

describe.each(['mock', 'diagnostic'] as const)('a question of a %s', kind => {
  it('gets no help while the test runs', async () => {
    const learner = await createTutorLearner(server);
    const { items } = await startSession(learner, kind);

    const response = await sendMessage(
      learner,
      buildMessage({ itemId: items[0]?.id, itemRevision: 1 }),
    );

    expect(response).toMatchObject({ status: 409, outcome: { code: 'test_in_progress' } });
  });

  it('gets help after submission', async () => {
    const learner = await createTutorLearner(server);
    const detail = await startSession(learner, kind);
    await submitSession(learner, detail);

    const { outcome } = await sendMessage(
      learner,
      buildMessage({ itemId: detail.items[0]?.id, itemRevision: 1 }),
    );

    expect(outcome).toMatchObject({ type: 'done' });
  });
});

describe('a retry with the same id', () => {
  it('returns the stored reply without counting again', async () => {
    const learner = await createTutorLearner(server);
    const message = buildMessage();
    const firstResponse = await sendMessage(learner, message);

    const { events } = await sendMessage(learner, message);

    expect(events).toEqual([firstResponse.outcome]);
  });

  it('stores one exchange after a failure', async () => {
    const learner = await createTutorLearner(server);
    const message = buildMessage();
    provider.enqueueResponders(refuseWithStatus(500));
    await sendMessage(learner, message);

    await sendMessage(learner, message);

    expect((await listExchanges(learner, message.threadId)).exchanges).toHaveLength(1);
  });

  it('is refused while the first request is in progress', async () => {
    const learner = await createTutorLearner(server);
    const message = buildMessage();
    const { responder, finishReply } = createPausedReply();
    provider.enqueueResponders(responder);
    await postMessage(learner, message);

    const response = await sendMessage(learner, message);
    finishReply();

    expect(response).toMatchObject({ status: 409, outcome: { code: 'conflict' } });
  });

  it('is not needed after a disconnect, because the reply is still stored', async () => {
    const learner = await createTutorLearner(server);
    const message = buildMessage();
    const { responder, finishReply } = createPausedReply();
    provider.enqueueResponders(responder);
    const response = await postMessage(learner, message);

    await response.body?.cancel();
    await getQuota(learner);
    finishReply();

    await expect
      .poll(() => listExchanges(learner, message.threadId), { timeout: 5_000 })
      .toMatchObject({ exchanges: [{ message: { id: message.id } }] });
  });
});

describe('the daily limit', () => {
  it('admits exactly the remaining messages of a concurrent burst on two replicas', async () => {
    const replica = await startTestServer({ replicaOf: server, settings: provider.settings });
    const learner = await createTutorLearner(server);
    await insertUsage(server, learner.id, 55);
    const serverUrls = Array.from({ length: 10 }, () => [server.url, replica.url]).flat();

    const responses = await Promise.all(
      serverUrls.map(serverUrl => sendMessage({ ...learner, serverUrl })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
  });

  it('refuses message 61', async () => {
    const learner = await createTutorLearner(server);
    await insertUsage(server, learner.id, 60);

    const response = await sendMessage(learner);

    expect(response).toMatchObject({ status: 429, outcome: { code: 'tutor_limit_reached' } });
  });

  it('resets at midnight UTC', async () => {
    const learner = await createTutorLearner(server);
    await insertUsage(server, learner.id, 60);
    server.clock.setTime('2027-01-11T00:00:00.000Z');

    const { outcome } = await sendMessage(learner);

    expect(outcome).toMatchObject({ quota: { remainingCount: 59 } });
  });

  it('keeps counting the messages of a deleted thread', async () => {
    const learner = await createTutorLearner(server);
    const message = buildMessage();
    await sendMessage(learner, message);

    await learner.api.delete(`/tutor/threads/${message.threadId}`).expect(204);

    expect(await getQuota(learner)).toMatchObject({ remainingCount: 59 });
  });

  it('stops counting a reply that has not finished after 3 minutes', async () => {
    const learner = await createTutorLearner(server);
    const { responder, finishReply } = createPausedReply();
    provider.enqueueResponders(responder);
    const response = await postMessage(learner);

    server.clock.advanceTime({ minutes: 3 });
    const quota = await getQuota(learner);
    finishReply();
    await readResponse(response);

    expect(quota).toMatchObject({ remainingCount: 60 });
  });
});
