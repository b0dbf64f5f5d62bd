import { randomUUID } from 'node:crypto';
import {
  type SendTutorMessageRequest,
  tutorEventSchema,
  tutorExchangeListSchema,
  tutorQuotaSchema,
  tutorThreadListSchema,
} from '../../src/tutor/tutor.schemas.ts';
import { tutorUsage } from '../../src/tutor/tutor.table.ts';
import { EXAM_ID } from './fixture-content.ts';
import { TODAY } from './test-clock.ts';
import type { TestServer } from './test-server.ts';
import { createLearner, type TestLearner, type TestUser } from './users.ts';

export interface TutorLearner extends TestLearner {
  serverUrl: string;
}

/** Creates a Pro learner who has consented to the tutor. */
export async function createTutorLearner(server: TestServer): Promise<TutorLearner> {
  const learner = await createLearner(server, { isPro: true });
  await learner.api.patch('/me').send({ hasTutorConsent: true }).expect(200);
  return { ...learner, serverUrl: server.url };
}

/** By default an English message that starts a standalone thread. */
export function buildMessage(
  overrides: Partial<SendTutorMessageRequest> = {},
): SendTutorMessageRequest {
  const ids = { id: randomUUID(), threadId: randomUUID(), examId: EXAM_ID };
  return { ...ids, language: 'en', text: 'Why calcium?', ...overrides };
}

/** Resolves when the response starts. It uses `fetch`, because supertest buffers a stream. */
export function postMessage({ serverUrl, token }: TutorLearner, message = buildMessage()) {
  return fetch(`${serverUrl}/tutor/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(message),
  });
}

/** `outcome` is the last event of the stream, or the body of a refusal. */
export async function readResponse(response: Response) {
  const { ok, status } = response;
  if (!ok) return { status, events: [], outcome: await response.json() };
  const lines = (await response.text()).trimEnd().split('\n');
  const events = lines.map(line => tutorEventSchema.parse(JSON.parse(line)));
  return { status, events, outcome: events.at(-1) };
}

export async function sendMessage(learner: TutorLearner, message = buildMessage()) {
  return readResponse(await postMessage(learner, message));
}

/** Sends "Message 1" to "Message <messageCount>" in order. */
export async function sendNumberedMessages(
  learner: TutorLearner,
  messageCount: number,
  overrides: Partial<SendTutorMessageRequest> = {},
) {
  for (let number = 1; number <= messageCount; number += 1) {
    await sendMessage(learner, buildMessage({ text: `Message ${number}`, ...overrides }));
  }
}

export function insertUsage(server: TestServer, userId: string, messageCount: number) {
  const rows = Array.from({ length: messageCount }, () => ({
    userId,
    messageId: randomUUID(),
    utcDate: TODAY,
  }));
  return server.database.insert(tutorUsage).values(rows);
}

export async function getQuota(user: TestUser) {
  return tutorQuotaSchema.parse((await user.api.get('/tutor/quota').expect(200)).body);
}

export async function listThreads(user: TestUser, query = {}) {
  const response = await user.api.get('/tutor/threads').query(query).expect(200);
  return tutorThreadListSchema.parse(response.body);
}

export async function listExchanges(user: TestUser, threadId: string, query = {}) {
  const path = `/tutor/threads/${threadId}/exchanges`;
  return tutorExchangeListSchema.parse((await user.api.get(path).query(query).expect(200)).body);
}
