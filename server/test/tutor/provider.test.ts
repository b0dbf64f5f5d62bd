import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import {
  buildMessage,
  createTutorLearner,
  getQuota,
  listThreads,
  sendMessage,
} from '../support/tutor.ts';
import {
  disconnectAfterText,
  refuseWithStatus,
  stallAfterText,
  startMockProvider,
  streamText,
} from './mock-provider.ts';

const provider = await startMockProvider();
const server = await startTestServer({ settings: provider.settings });
const shortTimeoutServer = await startTestServer({
  replicaOf: server,
  settings: { ...provider.settings, TUTOR_IDLE_TIMEOUT_MS: '300' },
});

describe('the request to the provider', () => {
  it('uses the configured address and key', async () => {
    await sendMessage(await createTutorLearner(server));

    expect(provider.requests).toMatchObject([
      { url: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
    ]);
  });

  it('asks for at most 800 tokens and no storage', async () => {
    await sendMessage(await createTutorLearner(server));

    expect(provider.requests[0]?.body).toEqual({
      model: 'test-model',
      messages: expect.any(Array),
      max_completion_tokens: 800,
      store: false,
      stream: true,
    });
  });

  it('has nothing that identifies the learner', async () => {
    const learner = await createTutorLearner(server);
    await learner.api.patch('/me').send({ displayName: 'Beatriz' }).expect(200);
    const message = buildMessage();

    await sendMessage(learner, message);

    const identifiers = ['Beatriz', learner.id, learner.email, message.id, message.threadId];
    expect(JSON.stringify(provider.requests)).not.toMatch(new RegExp(identifiers.join('|')));
  });

  it('is not repeated after a failure', async () => {
    provider.enqueueResponders(refuseWithStatus(500));

    await sendMessage(await createTutorLearner(server));

    expect(provider.requests).toHaveLength(1);
  });
});

describe.each([
  ['status 429', refuseWithStatus(429), server],
  ['status 500', refuseWithStatus(500), server],
  ['no response', stallAfterText([]), shortTimeoutServer],
  ['a stalled stream', stallAfterText(['Calcium']), shortTimeoutServer],
  ['a cut connection', disconnectAfterText('Calcium'), server],
  ['a stream without a finish reason', streamText(['Calcium'], null), server],
  ['a reply stopped by a content filter', streamText(['Calcium'], 'content_filter'), server],
  ['an empty reply', streamText([' \n']), server],
  ['an empty reply stopped by length', streamText([], 'length'), server],
])('after %s', (_name, responder, testServer) => {
  it('reports that the tutor is unavailable', async () => {
    provider.enqueueResponders(responder);

    const { outcome } = await sendMessage(await createTutorLearner(testServer));

    expect(outcome).toMatchObject({ code: 'tutor_unavailable' });
  });

  it('neither counts nor stores the message', async () => {
    const learner = await createTutorLearner(testServer);
    provider.enqueueResponders(responder);

    await sendMessage(learner);

    expect(await getQuota(learner)).toMatchObject({ remainingCount: 60 });
    expect(await listThreads(learner)).toMatchObject({ threads: [] });
  });
});

describe("the provider's response", () => {
  it('is marked when it stopped by length', async () => {
    provider.enqueueResponders(streamText(['First, convert the'], 'length'));

    const { outcome } = await sendMessage(await createTutorLearner(server));

    expect(outcome).toMatchObject({
      exchange: { reply: { text: 'First, convert the', isTruncated: true } },
    });
  });

  it('is logged by its status, without its message', async () => {
    // Nest's logger is global, so it writes to the server that started last.
    const latestServer = await startTestServer({ replicaOf: server, settings: provider.settings });
    provider.enqueueResponders(refuseWithStatus(400, 'Invalid input: my private question'));

    await sendMessage(await createTutorLearner(latestServer));

    expect(latestServer.logLines.join()).toContain('status 400');
    expect(latestServer.logLines.join()).not.toContain('my private question');
  });
});
