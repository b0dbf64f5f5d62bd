import { describe, expect, it } from 'vitest';
import { answerItems } from '../support/attempts.ts';
import { getItem } from '../support/items.ts';
import { getExamProgress, getProgress } from '../support/progress.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();
const firstItem = await getItem(server, 0);
const secondItem = await getItem(server, 1);

/** A learner who answered `firstItem` on 8 January and has synced since. */
async function createSyncedLearner() {
  const learner = await createLearner(server);
  await answerItems(learner, [firstItem], { localDate: '2027-01-08' });
  return { learner, cursor: (await getProgress(learner)).cursor };
}

describe('GET /progress', () => {
  it('returns the complete progress for cursor 0', async () => {
    const { learner } = await createSyncedLearner();

    const { exams } = await getProgress(learner, 0);

    expect(exams).toMatchObject([
      { examId: 'nursing', isComplete: true, seenItems: { [firstItem.id]: { isMissed: false } } },
    ]);
  });

  it('returns nothing for the current cursor', async () => {
    const { learner, cursor } = await createSyncedLearner();

    expect(await getProgress(learner, cursor)).toMatchObject({ cursor, exams: [] });
  });

  it('returns only the entries that changed after the cursor', async () => {
    const { learner, cursor } = await createSyncedLearner();
    await answerItems(learner, [secondItem], { localDate: '2027-01-09' });

    const [exam] = (await getProgress(learner, cursor)).exams;

    expect(exam?.isComplete).toBe(false);
    expect(exam?.seenItems).toEqual({ [secondItem.id]: expect.anything() });
    expect(exam?.days).toEqual({ '2027-01-09': expect.anything() });
  });

  it('returns the complete progress after a replay', async () => {
    const { learner, cursor } = await createSyncedLearner();
    await answerItems(learner, [secondItem], { localDate: '2027-01-07' });

    const { exams } = await getProgress(learner, cursor);

    expect(exams).toMatchObject([
      {
        isComplete: true,
        days: { '2027-01-07': { attemptCount: 1 }, '2027-01-08': { attemptCount: 1 } },
      },
    ]);
  });

  it("returns the complete progress for a cursor that is ahead of the server's", async () => {
    const { learner, cursor } = await createSyncedLearner();

    expect(await getProgress(learner, cursor + 100)).toMatchObject({
      cursor,
      exams: [{ isComplete: true }],
    });
  });

  it("does not return another user's progress", async () => {
    await createSyncedLearner();

    const { seenItems } = await getExamProgress(await createLearner(server));

    expect(seenItems).toEqual({});
  });
});
