import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listStoredAttempts } from '../support/attempts.ts';
import { getExamProgress } from '../support/progress.ts';
import {
  buildSessionAnswers,
  getSession,
  startSession,
  submitSession,
  updateSession,
} from '../support/sessions.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();

async function startDiagnostic() {
  const learner = await createLearner(server);
  const diagnostic = await startSession(learner, 'diagnostic');
  return { learner, diagnostic, id: diagnostic.session.id, items: diagnostic.items };
}

describe('a diagnostic', () => {
  it('has 60 items in blueprint proportions', async () => {
    const { items } = await startDiagnostic();

    const counts = ['nursing-a', 'nursing-b', 'nursing-c'].map(
      domainId => items.filter(item => item.domainId === domainId).length,
    );

    expect(counts).toEqual([30, 18, 12]);
  });

  it('is shared by two devices that start it at once', async () => {
    const learner = await createLearner(server);

    const [first, second] = await Promise.all([
      startSession(learner, 'diagnostic'),
      startSession(learner, 'diagnostic'),
    ]);

    expect(second).toEqual(first);
  });

  it('cannot be taken twice', async () => {
    const { learner, diagnostic, id } = await startDiagnostic();
    await submitSession(learner, diagnostic);

    const { session } = await startSession(learner, 'diagnostic');

    expect(session).toMatchObject({ id, state: 'submitted' });
  });

  it('resumes with its answers, flags and item order', async () => {
    const { learner, diagnostic, id, items } = await startDiagnostic();
    const answers = buildSessionAnswers(items.slice(0, 59));
    const flagged = diagnostic.session.itemIds.slice(0, 2);

    await updateSession(learner, id, { state: 'paused', answers, flagged });

    expect(await getSession(learner, id)).toMatchObject({
      session: { state: 'paused', answers, flagged },
      items,
    });
  });

  it('does not change mastery before submission', async () => {
    const { learner, id, items } = await startDiagnostic();

    await updateSession(learner, id, { state: 'active', answers: buildSessionAnswers(items) });

    expect((await getExamProgress(learner)).summary.masteryByDomainId).toEqual({});
  });

  it('turns the stored drafts into attempts at submission', async () => {
    const { learner, id, items } = await startDiagnostic();
    const answers = buildSessionAnswers(items);
    await updateSession(learner, id, { state: 'active', answers });

    await updateSession(learner, id, { state: 'submitted' });

    const attempts = await listStoredAttempts(server, learner.id);
    expect(new Set(attempts.map(attempt => attempt.id))).toEqual(
      new Set(answers.map(answer => answer.id)),
    );
  });

  it("keeps another device's later drafts when a stale device submits", async () => {
    const { learner, id, items } = await startDiagnostic();
    await updateSession(learner, id, {
      state: 'paused',
      answers: buildSessionAnswers(items.slice(0, 50)),
    });
    const staleAnswers = buildSessionAnswers(items.slice(0, 10), {
      answer: [],
      answeredAt: '2020-01-01T00:00:00.000Z',
    });

    const { result } = await updateSession(learner, id, {
      state: 'submitted',
      answers: staleAnswers,
    });

    expect(result?.correctCount).toBe(50);
  });

  it('reports the share correct and its band', async () => {
    const { learner, diagnostic } = await startDiagnostic();

    const session = await submitSession(learner, diagnostic, 45);

    expect(session).toMatchObject({
      score: 0.75,
      band: 'nearPassing',
      result: { correctCount: 45 },
    });
  });

  it('reports the estimated score that its answers give', async () => {
    const { learner, diagnostic } = await startDiagnostic();

    const { result } = await submitSession(learner, diagnostic);

    expect(result?.estimatedScore).toBeGreaterThan(0.8);
  });

  it('counts a cleared selection as unanswered', async () => {
    const { learner, id, items } = await startDiagnostic();
    const answers = buildSessionAnswers(items, { answer: [] });

    const { result } = await updateSession(learner, id, { state: 'submitted', answers });

    expect(result?.unansweredCount).toBe(60);
  });

  it.each([
    ['an item outside the session', { itemId: randomUUID() }, 'answers.0.itemId'],
    ['a repeated id', { id: randomUUID() }, 'answers.1'],
  ])('refuses answers with %s', async (_description, overrides, expectedPath) => {
    const { learner, id, items } = await startDiagnostic();
    const answers = buildSessionAnswers(items.slice(0, 2), overrides);

    const { body } = await learner.api
      .patch(`/sessions/${id}`)
      .send({ state: 'submitted', answers })
      .expect(422);

    expect(body.issues[0].path).toBe(expectedPath);
  });
});
