import { describe, expect, it } from 'vitest';
import { shiftLocalDate } from '../../../engine/src/index.ts';
import type { AttemptUpload } from '../../src/attempts/attempts.schemas.ts';
import {
  answerItems,
  buildAttempt,
  listStoredAttempts,
  postAttempts,
  WRONG_ANSWER,
} from '../support/attempts.ts';
import { getItem, listItems } from '../support/items.ts';
import { getExamProgress } from '../support/progress.ts';
import { NOW, TODAY } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();
const items = await listItems(server);
const item = await getItem(server);

const NO_SESSION = { sessionId: '' };
const correctAtNine = buildAttempt(NO_SESSION, item, { answeredAt: `${TODAY}T09:00:00Z` });
const wrongAtTen = buildAttempt(NO_SESSION, item, {
  answeredAt: `${TODAY}T10:00:00Z`,
  answer: WRONG_ANSWER,
});

/** Eight items missed once and then reviewed on five days, which is enough to refit the curve. */
const reviewHistory = [WRONG_ANSWER, ['A'], ['A'], WRONG_ANSWER, ['A'], ['A']].flatMap(
  (answer, dayIndex) => {
    const localDate = shiftLocalDate('2026-12-01', dayIndex * 5);
    return items.slice(46, 54).map((reviewedItem, itemIndex) =>
      buildAttempt(NO_SESSION, reviewedItem, {
        answer,
        localDate,
        answeredAt: `${localDate}T09:0${itemIndex}:00.123Z`,
      }),
    );
  },
);

/** Uploads `batches` in order as a new learner, and returns everything that derives from them. */
async function uploadAsNewLearner(batches: AttemptUpload[][]) {
  const learner = await createLearner(server);
  for (const batch of batches) {
    await postAttempts(
      learner,
      batch.map(attempt => ({ ...attempt, sessionId: learner.sessionId })),
    );
  }
  const attempts = await listStoredAttempts(server, learner.id);
  return {
    progress: await getExamProgress(learner),
    attemptResults: attempts.map(({ isFirstAttempt, ability }) => ({ isFirstAttempt, ability })),
  };
}

describe('the order of uploads', () => {
  it('gives the same state when a later answer is uploaded first', async () => {
    const expectedState = await uploadAsNewLearner([[correctAtNine], [wrongAtTen]]);

    expect(await uploadAsNewLearner([[wrongAtTen], [correctAtNine]])).toEqual(expectedState);
  });

  it('refits the forgetting curve from the reviews of earlier uploads', async () => {
    const { progress } = await uploadAsNewLearner(reviewHistory.map(attempt => [attempt]));

    expect(progress.summary.fittedReviewCount).toBe(32);
  });

  it('gives the same state for one batch as for one upload per answer', async () => {
    const expectedState = await uploadAsNewLearner(reviewHistory.map(attempt => [attempt]));

    expect(await uploadAsNewLearner([reviewHistory])).toEqual(expectedState);
  });

  it('gives the same state when two replicas receive every attempt at once', async () => {
    const { progress: expectedProgress } = await uploadAsNewLearner([reviewHistory]);
    const replica = await startTestServer({ replicaOf: server });
    const learner = await createLearner(server);
    const bodies = reviewHistory.map(attempt => ({
      attempts: [{ ...attempt, sessionId: learner.sessionId }],
    }));

    await Promise.all(
      bodies.flatMap(body =>
        [server, replica].map(({ api }) =>
          api.post('/attempts').auth(learner.token, { type: 'bearer' }).send(body).expect(200),
        ),
      ),
    );

    expect(await listStoredAttempts(server, learner.id)).toHaveLength(48);
    expect(await getExamProgress(learner)).toEqual(expectedProgress);
  });

  it('accepts an answer from a clock that was set back', async () => {
    const learner = await createLearner(server);
    await answerItems(learner, [item]);

    await answerItems(learner, [item], { localDate: '2027-01-07' });

    expect((await getExamProgress(learner)).summary.masteryByDomainId).toMatchObject({
      'nursing-a': { attemptCount: 2, lastPracticedAt: Date.parse('2027-01-10T09:00:00Z') },
    });
  });

  it('dates an answer from a clock that is ahead at the time of receipt', async () => {
    const learner = await createLearner(server);

    await answerItems(learner, [item], { answeredAt: '2030-01-01T00:00:00.000Z' });

    expect(await listStoredAttempts(server, learner.id)).toMatchObject([{ occurredAt: NOW }]);
  });
});
