import { describe, expect, it, vi } from 'vitest';
import { AuthCleanupJob } from '../../src/auth/auth-cleanup.job.ts';
import { authTokens } from '../../src/auth/auth.table.ts';
import { CalibrationJob } from '../../src/calibration/calibration.job.ts';
import { ExamsService } from '../../src/exams/exams.service.ts';
import { JobRunner } from '../../src/jobs/job-runner.ts';
import { answerItems, WRONG_ANSWER } from '../support/attempts.ts';
import { buildItemContent, EXAM_ID } from '../support/fixture-content.ts';
import { getItem, saveItem } from '../support/items.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner, createUser } from '../support/users.ts';

const server = await startTestServer();
const replica = await startTestServer({ replicaOf: server });
const jobRunner = server.app.get(JobRunner);

/** Returns an item as it is served after each of `learnerCount` learners missed it twice, and after `edit`. */
async function calibrateMissedItem(learnerCount: number, edit = {}) {
  const ownServer = await startTestServer();
  const { externalId } = await saveItem(ownServer, { externalId: '0-first' });
  const item = await getItem(ownServer);
  const learners = await Promise.all(
    Array.from({ length: learnerCount }, () => createLearner(ownServer)),
  );
  await Promise.all(
    learners.map(learner => answerItems(learner, [item, item], { answer: WRONG_ANSWER })),
  );
  await saveItem(ownServer, { externalId, content: buildItemContent(edit) });

  await ownServer.app.get(CalibrationJob).calibrateItems();
  return (await ownServer.app.get(ExamsService).getContent(EXAM_ID)).itemById.get(item.id);
}

describe('JobRunner', () => {
  it('runs a job once when two replicas start it at once', async () => {
    const job = vi.fn();

    await Promise.all(
      [server, replica].map(({ app }) => app.get(JobRunner).runOncePerDay('concurrent', job)),
    );

    expect(job).toHaveBeenCalledOnce();
  });

  it('runs a job again on the next day', async () => {
    const job = vi.fn();
    await jobRunner.runOncePerDay('daily', job);
    server.clock.advanceTime({ days: 1 });

    await jobRunner.runOncePerDay('daily', job);

    expect(job).toHaveBeenCalledTimes(2);
  });

  it('does not count a failed run', async () => {
    const job = vi.fn().mockRejectedValueOnce(new Error('Job failed'));
    await jobRunner.runOncePerDay('failing', job);

    await jobRunner.runOncePerDay('failing', job);

    expect(job).toHaveBeenCalledTimes(2);
  });
});

describe('CalibrationJob', () => {
  it('raises the difficulty of an item with 30 wrong first attempts, without a new revision', async () => {
    const item = await calibrateMissedItem(30);

    expect(item?.difficulty).toBeGreaterThan(2);
    expect(item?.revision).toBe(1);
  });

  it('ignores the attempts that were graded before the key was corrected', async () => {
    expect(await calibrateMissedItem(30, { correctKeys: WRONG_ANSWER })).toMatchObject({
      difficulty: 0,
    });
  });

  it('keeps the authored difficulty with 29 first attempts', async () => {
    expect(await calibrateMissedItem(29)).toMatchObject({ difficulty: 0 });
  });
});

describe('AuthCleanupJob', () => {
  it('deletes only the tokens that have expired', async () => {
    await createUser(server);
    server.clock.advanceTime({ years: 2 });
    const recentUser = await createUser(server);

    await server.app.get(AuthCleanupJob).deleteExpiredRows();

    expect(await server.database.select().from(authTokens)).toMatchObject([
      { userId: recentUser.id },
    ]);
  });
});
