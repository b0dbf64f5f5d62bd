import { describe, expect, it, vi } from 'vitest';
import { AttemptsRepository } from '../../src/attempts/attempts.repository.ts';
import type { AttemptUpload } from '../../src/attempts/attempts.schemas.ts';
import { AttemptsService } from '../../src/attempts/attempts.service.ts';
import { UserLockService } from '../../src/users/user-lock.service.ts';
import {
  buildAttempt,
  listStoredAttempts,
  postAttempts,
  WRONG_ANSWER,
} from '../support/attempts.ts';
import { getItem } from '../support/items.ts';
import { getExamProgress } from '../support/progress.ts';
import { TODAY } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, type TestLearner } from '../support/users.ts';

const server = await startTestServer();
const item = await getItem(server);

/** Calls that start in the same turn of the event loop share their statements. */
async function uploadAttempt(learner: TestLearner, attempt: AttemptUpload) {
  const { results } = await server.app.get(AttemptsService).uploadAttempts(learner.id, [attempt]);
  return results[0]?.status;
}

/** Runs `operation` after the next upload has read the learner's state and before it saves. */
function runAfterNextRead(operation: () => Promise<unknown>) {
  const repository = server.app.get(AttemptsRepository);
  const getContext = repository.getContext.bind(repository);
  vi.spyOn(repository, 'getContext').mockImplementationOnce(async (...parameters) => {
    const context = await getContext(...parameters);
    await operation();
    return context;
  });
}

async function createLearnerWithAttempt() {
  const learner = await createLearner(server);
  await postAttempts(learner, [buildAttempt(learner, item, { answeredAt: `${TODAY}T08:00:00Z` })]);
  return learner;
}

describe('uploads that share a statement', () => {
  it('give each learner the progress of their own answers', async () => {
    const [first, second] = [await createLearnerWithAttempt(), await createLearner(server)];

    await Promise.all([
      uploadAttempt(first, buildAttempt(first, item)),
      uploadAttempt(second, buildAttempt(second, item, { answer: WRONG_ANSWER })),
    ]);

    expect((await getExamProgress(first)).days).toMatchObject({
      [TODAY]: { attemptCount: 2, correctCount: 2 },
    });
    expect((await getExamProgress(second)).days).toMatchObject({
      [TODAY]: { attemptCount: 1, correctCount: 0 },
    });
  });

  it('apply both answers of one learner', async () => {
    const learner = await createLearnerWithAttempt();

    await Promise.all([
      uploadAttempt(learner, buildAttempt(learner, item)),
      uploadAttempt(learner, buildAttempt(learner, item)),
    ]);

    expect((await getExamProgress(learner)).days).toMatchObject({ [TODAY]: { attemptCount: 3 } });
  });

  it('store a repeated attempt once', async () => {
    const learner = await createLearnerWithAttempt();
    const attempt = buildAttempt(learner, item);

    const statuses = await Promise.all([
      uploadAttempt(learner, attempt),
      uploadAttempt(learner, attempt),
    ]);

    expect(new Set(statuses)).toEqual(new Set(['stored', 'duplicate']));
  });

  it("do not wait for another learner's lock", async () => {
    const [locked, unlocked] = [await createLearnerWithAttempt(), await createLearner(server)];

    const uploads = await server.app.get(UserLockService).runWithLock(locked.id, async () => ({
      pendingStatus: uploadAttempt(locked, buildAttempt(locked, item)),
      statusDuringLock: await uploadAttempt(unlocked, buildAttempt(unlocked, item)),
    }));

    expect([uploads.statusDuringLock, await uploads.pendingStatus]).toEqual(['stored', 'stored']);
  });
});

describe('an upload whose state changes before it saves', () => {
  it('is applied after the answer that arrived in between', async () => {
    const learner = await createLearner(server);
    const earlierAttempt = buildAttempt(learner, item, { answeredAt: `${TODAY}T08:00:00Z` });
    runAfterNextRead(() => postAttempts(learner, [earlierAttempt]));

    await postAttempts(learner, [buildAttempt(learner, item)]);

    expect(await listStoredAttempts(server, learner.id)).toMatchObject([
      { isFirstAttempt: true },
      { isFirstAttempt: false },
    ]);
  });

  it('stores nothing for an account that was deleted in between', async () => {
    const learner = await createLearner(server);
    runAfterNextRead(() => learner.api.delete('/me').expect(204));

    await learner.api
      .post('/attempts')
      .send({ attempts: [buildAttempt(learner, item)] })
      .expect(401);

    expect(await listStoredAttempts(server, learner.id)).toEqual([]);
  });
});
