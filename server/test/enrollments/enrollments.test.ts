import { describe, expect, it } from 'vitest';
import { enrollmentListSchema } from '../../src/enrollments/enrollments.schemas.ts';
import { EMPTY_EXAM_ID, EXAM_ID } from '../support/fixture-content.ts';
import { getExamProgress, getProgress } from '../support/progress.ts';
import { startSession, submitSession } from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createEnrollment, createLearner, createUser, type TestUser } from '../support/users.ts';

const server = await startTestServer();

async function listEnrollments(user: TestUser) {
  return enrollmentListSchema.parse((await user.api.get('/enrollments')).body).enrollments;
}

async function createLearnerWithRemovedExam() {
  const learner = await createLearner(server);
  await submitSession(learner, await startSession(learner, 'diagnostic'));
  await learner.api.delete(`/enrollments/${learner.enrollmentId}`).expect(204);
  return learner;
}

describe('enrollments', () => {
  it("lists only the user's own enrollments", async () => {
    await createLearner(server);
    const user = await createUser(server);

    await createEnrollment(user, EXAM_ID, '2027-02-26');

    expect(await listEnrollments(user)).toMatchObject([
      {
        examId: 'nursing',
        targetDate: '2027-02-26',
        diagnosticState: 'notStarted',
        diagnosticSessionId: null,
      },
    ]);
  });

  it('creates one enrollment from concurrent requests', async () => {
    const user = await createUser(server);

    await Promise.all([createEnrollment(user), createEnrollment(user)]);

    expect(await listEnrollments(user)).toHaveLength(1);
  });

  it.each([
    ['unknown', 'not_found'],
    [EMPTY_EXAM_ID, 'not_enough_items'],
  ])('refuses the exam "%s" with %s', async (examId, code) => {
    const user = await createUser(server);

    const { body } = await user.api.post('/enrollments').send({ examId, targetDate: null });

    expect(body.code).toBe(code);
  });

  it('names the diagnostic in progress', async () => {
    const learner = await createLearner(server);

    const { session } = await startSession(learner, 'diagnostic');

    expect(await listEnrollments(learner)).toMatchObject([
      { diagnosticState: 'inProgress', diagnosticSessionId: session.id },
    ]);
  });

  it('changes the target date', async () => {
    const learner = await createLearner(server);

    await learner.api
      .patch(`/enrollments/${learner.enrollmentId}`)
      .send({ targetDate: '2027-11-06' })
      .expect(200);

    expect(await listEnrollments(learner)).toMatchObject([{ targetDate: '2027-11-06' }]);
  });

  it('does not list a removed enrollment', async () => {
    expect(await listEnrollments(await createLearnerWithRemovedExam())).toEqual([]);
  });

  it('restores a removed enrollment with its finished diagnostic', async () => {
    const learner = await createLearnerWithRemovedExam();

    expect(await createEnrollment(learner)).toMatchObject({
      id: learner.enrollmentId,
      diagnosticState: 'done',
    });
  });

  it('sends the whole progress of a restored enrollment', async () => {
    const learner = await createLearnerWithRemovedExam();
    const expectedProgress = await getExamProgress(learner);
    const { cursor } = await getProgress(learner);

    await createEnrollment(learner);

    expect((await getProgress(learner, cursor)).exams).toMatchObject([
      { isComplete: true, ...expectedProgress },
    ]);
  });

  it.each(['patch', 'delete'] as const)("does not %s another user's enrollment", async method => {
    const { enrollmentId } = await createLearner(server);
    const otherUser = await createUser(server);

    const response = await otherUser.api[method](`/enrollments/${enrollmentId}`).send({
      targetDate: null,
    });

    expect(response.status).toBe(404);
  });
});
