import supertest from 'supertest';
import type { AttemptUpload } from '../../src/attempts/attempts.schemas.ts';
import { buildAttempt } from '../support/attempts.ts';
import { listItems } from '../support/items.ts';
import type { TestServer } from '../support/test-server.ts';
import { createLearner, type TestUser } from '../support/users.ts';

const FIRST_ANSWER_TIME = Date.parse('2025-01-10T09:00:00Z');
const LEARNER_COUNT = 6;
const ATTEMPTS_PER_LEARNER = 30;
const ACKNOWLEDGED_COUNT_BEFORE_FAULT = 20;

export function connectUser(user: TestUser, serverUrl: string): TestUser {
  return { ...user, api: supertest.agent(serverUrl).auth(user.token, { type: 'bearer' }) };
}

/**
 * Several learners upload to `serverUrl` at once, one answer a request, and `injectFault` runs in
 * the midst. Like a phone's outbox, a learner stops at the first request that fails.
 */
export async function uploadDuringFault(
  server: TestServer,
  serverUrl: string,
  injectFault: () => Promise<unknown>,
) {
  const items = (await listItems(server)).slice(0, ATTEMPTS_PER_LEARNER);
  const learners = await Promise.all(
    Array.from({ length: LEARNER_COUNT }, () => createLearner(server)),
  );
  let acknowledgedCount = 0;

  async function flushOutbox(user: TestUser, outbox: AttemptUpload[]) {
    for (const [index, attempt] of outbox.entries()) {
      const response = await user.api
        .post('/attempts')
        .send({ attempts: [attempt] })
        .catch(() => null);
      if (!response?.ok) return outbox.slice(index);
      acknowledgedCount += 1;
      if (acknowledgedCount === ACKNOWLEDGED_COUNT_BEFORE_FAULT) await injectFault();
    }
    return [];
  }

  return Promise.all(
    learners.map(async learner => {
      const outbox = items.map((item, index) =>
        buildAttempt(learner, item, {
          answeredAt: new Date(FIRST_ANSWER_TIME + index).toISOString(),
        }),
      );
      return {
        learner,
        pendingAttempts: await flushOutbox(connectUser(learner, serverUrl), outbox),
      };
    }),
  );
}
