import { describe, expect, it } from 'vitest';
import { shiftLocalDate } from '../../../engine/src/index.ts';
import { trendsSchema } from '../../src/reports/reports.schemas.ts';
import { answerItems, buildAttempt, postAttempts, WRONG_ANSWER } from '../support/attempts.ts';
import { EXAM_ID, OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { listItems } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, type TestUser } from '../support/users.ts';

const server = await startTestServer();
const items = await listItems(server);

function requestTrends(user: TestUser, examId = EXAM_ID) {
  return user.api.get('/reports/trends').query({ examId });
}

async function getTrends(user: TestUser) {
  const response = await requestTrends(user).expect(200);
  return trendsSchema.parse(response.body);
}

/** Studies on each of the 100 days from 2026-10-03 to 2027-01-10. */
async function createDailyLearner() {
  const learner = await createLearner(server, { isPro: true });
  const uploads = items
    .slice(0, 100)
    .map((item, index) =>
      buildAttempt(learner, item, { localDate: shiftLocalDate('2026-10-03', index) }),
    );
  await postAttempts(learner, uploads);
  return learner;
}

describe('trends', () => {
  it('give the mastery at the end of each day of study', async () => {
    const learner = await createLearner(server, { isPro: true });
    await answerItems(learner, items.slice(0, 1), { localDate: '2027-01-08' });
    await answerItems(learner, items.slice(1, 2));

    const { scores } = await getTrends(learner);

    expect(scores).toMatchObject([
      { localDate: '2027-01-08', masteryByDomainId: { 'nursing-a': expect.closeTo(0.55, 3) } },
      { localDate: '2027-01-10', masteryByDomainId: { 'nursing-a': expect.closeTo(0.594, 3) } },
    ]);
  });

  it('give 30 scores for a longer history, from its first day to its last', async () => {
    const { scores } = await getTrends(await createDailyLearner());

    expect(scores).toHaveLength(30);
    expect([scores.at(0)?.localDate, scores.at(-1)?.localDate]).toEqual([
      '2026-10-03',
      '2027-01-10',
    ]);
  });

  it('keep the activity after an answer from a clock that was a year ahead', async () => {
    const learner = await createDailyLearner();
    await answerItems(learner, items.slice(0, 1), { localDate: '2028-01-10' });

    expect((await getTrends(learner)).activity).toHaveLength(91);
  });

  it('give the activity of every day of the last 13 weeks', async () => {
    const { activity } = await getTrends(await createDailyLearner());

    expect(activity).toHaveLength(91);
    expect(activity.at(0)?.localDate).toBe('2026-10-12');
  });

  it('count the answers of each day', async () => {
    const learner = await createLearner(server, { isPro: true });
    await answerItems(learner, items.slice(0, 3), { localDate: '2027-01-08' });
    await answerItems(learner, items.slice(3, 5));

    const { activity } = await getTrends(learner);

    expect(activity).toEqual([
      { localDate: '2027-01-08', attemptCount: 3, flashcardCount: 0 },
      { localDate: '2027-01-10', attemptCount: 2, flashcardCount: 0 },
    ]);
  });

  it('give the accuracy of the answers that have a confidence', async () => {
    const learner = await createLearner(server, { isPro: true });
    await answerItems(learner, items.slice(0, 2), { confidence: 'high' });
    await answerItems(learner, items.slice(2, 3), { confidence: 'high', answer: WRONG_ANSWER });
    await answerItems(learner, items.slice(3, 4), { confidence: 'low', answer: WRONG_ANSWER });
    await answerItems(learner, items.slice(4, 5), { confidence: null });

    const { confidence } = await getTrends(learner);

    expect(confidence).toEqual([
      { confidence: 'high', attemptCount: 3, correctCount: 2 },
      { confidence: 'low', attemptCount: 1, correctCount: 0 },
    ]);
  });

  it("omit another user's answers", async () => {
    await answerItems(await createLearner(server), items.slice(0, 1), { confidence: 'mid' });

    const trends = await getTrends(await createLearner(server, { isPro: true }));

    expect(trends).toEqual({ scores: [], confidence: [], activity: [] });
  });

  it('are refused to a free learner', async () => {
    const response = await requestTrends(await createLearner(server));

    expect(response).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  });

  it('are not found for an exam without an enrollment', async () => {
    const learner = await createLearner(server, { isPro: true });

    const response = await requestTrends(learner, OTHER_EXAM_ID);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
