import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { tutorReports } from '../../src/tutor/tutor.table.ts';
import { getItem } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  buildMessage,
  createTutorLearner,
  listExchanges,
  listThreads,
  postMessage,
  readResponse,
  sendMessage,
  sendNumberedMessages,
} from '../support/tutor.ts';
import { createPausedReply, ENGLISH_REPLY, startMockProvider } from './mock-provider.ts';

const provider = await startMockProvider();
const server = await startTestServer({ settings: provider.settings });
const item = await getItem(server);
const otherLearner = await createTutorLearner(server);

async function createThread() {
  const learner = await createTutorLearner(server);
  const message = buildMessage({ itemId: item.id, itemRevision: 1, answer: ['B'] });
  await sendMessage(learner, message);
  const { threadId } = message;
  const { exchanges } = await listExchanges(learner, threadId);
  const report = { messageId: exchanges[0]?.reply.id, reason: 'incorrect', comment: 'Wrong dose.' };
  return { learner, threadId, path: `/tutor/threads/${threadId}`, report };
}

function findReports(userId: string) {
  return server.database.select().from(tutorReports).where(eq(tutorReports.userId, userId));
}

describe('the thread list', () => {
  it('starts with the thread of the latest reply', async () => {
    const { learner, threadId } = await createThread();
    await sendMessage(learner, buildMessage({ text: 'What is tetany?' }));

    await sendMessage(learner, buildMessage({ threadId }));

    expect((await listThreads(learner)).threads).toMatchObject([
      { title: 'Question nursing-a-001', preview: ENGLISH_REPLY },
      { title: 'What is tetany?' },
    ]);
  });

  it('continues after 30 threads', async () => {
    const learner = await createTutorLearner(server);
    await sendNumberedMessages(learner, 31);
    const { nextCursor } = await listThreads(learner);

    const page = await listThreads(learner, { cursor: nextCursor });

    expect(page).toMatchObject({ threads: [{ title: 'Message 1' }], nextCursor: null });
  });
});

describe('a thread', () => {
  it("has its question and the learner's answer", async () => {
    const { learner, path } = await createThread();

    const response = await learner.api.get(path);

    expect(response.body).toMatchObject({ question: { item, answer: ['B'] } });
  });

  it('continues with older messages after 10 exchanges', async () => {
    const learner = await createTutorLearner(server);
    const threadId = randomUUID();
    await sendNumberedMessages(learner, 11, { threadId });
    const { nextCursor } = await listExchanges(learner, threadId);

    const page = await listExchanges(learner, threadId, { cursor: nextCursor });

    expect(page).toMatchObject({
      exchanges: [{ message: { text: 'Message 1' } }],
      nextCursor: null,
    });
  });

  it('is deleted with its messages', async () => {
    const { learner, threadId, path } = await createThread();

    await learner.api.delete(path).expect(204);

    expect((await listExchanges(learner, threadId)).exchanges).toEqual([]);
  });

  it('stays deleted when a reply finishes afterwards', async () => {
    const { learner, threadId, path } = await createThread();
    const { responder, finishReply } = createPausedReply();
    provider.enqueueResponders(responder);
    const response = await postMessage(learner, buildMessage({ threadId }));

    await learner.api.delete(path).expect(204);
    finishReply();
    await readResponse(response);

    expect((await listThreads(learner)).threads).toEqual([]);
  });

  it('is hidden from another user', async () => {
    const { path } = await createThread();

    expect(await otherLearner.api.get(path)).toHaveProperty('status', 404);
    expect(await otherLearner.api.get(`${path}/exchanges`)).toHaveProperty('status', 404);
    expect((await listThreads(otherLearner)).threads).toEqual([]);
  });

  it('is not deleted by another user', async () => {
    const { learner, path } = await createThread();

    await otherLearner.api.delete(path);

    expect(await learner.api.get(path)).toHaveProperty('status', 200);
  });
});

describe('a report', () => {
  it('is stored once when it is repeated', async () => {
    const { learner, report } = await createThread();
    await learner.api.post('/tutor/reports').send(report).expect(204);

    await learner.api.post('/tutor/reports').send(report).expect(204);

    expect(await findReports(learner.id)).toMatchObject([report]);
  });

  it('keeps the reply after its thread is deleted', async () => {
    const { learner, path, report } = await createThread();
    await learner.api.post('/tutor/reports').send(report).expect(204);

    await learner.api.delete(path).expect(204);

    expect(await findReports(learner.id)).toMatchObject([{ replyText: ENGLISH_REPLY }]);
  });

  it('never reaches the provider', async () => {
    const { learner, threadId, report } = await createThread();
    await learner.api.post('/tutor/reports').send(report).expect(204);

    await sendMessage(learner, buildMessage({ threadId }));

    expect(JSON.stringify(provider.requests)).not.toContain('Wrong dose.');
  });

  it("is refused for another user's reply", async () => {
    const { report } = await createThread();

    const response = await otherLearner.api.post('/tutor/reports').send(report);

    expect(response.status).toBe(404);
  });
});
