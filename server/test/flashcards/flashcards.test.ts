import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildFlashcard, buildGrade, postGrades, saveFlashcard } from '../support/flashcards.ts';
import { getProgress } from '../support/progress.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();

async function createLearnerWithFlashcard() {
  const learner = await createLearner(server);
  return { learner, id: await saveFlashcard(learner) };
}

describe('flashcards', () => {
  it('syncs a saved card', async () => {
    const { learner, id } = await createLearnerWithFlashcard();

    expect((await getProgress(learner)).flashcards).toEqual([{ id, ...buildFlashcard() }]);
  });

  it.each([
    ['a later edit', '2027-01-10T13:00:00Z', 'Edited'],
    ['the stored text after an earlier edit', '2027-01-10T11:00:00Z', 'Protamine sulfate'],
  ])('syncs %s', async (_description, updatedAt, expectedBack) => {
    const { learner, id } = await createLearnerWithFlashcard();
    const { cursor } = await getProgress(learner);

    await saveFlashcard(learner, { back: 'Edited', updatedAt }, id);

    expect((await getProgress(learner, cursor)).flashcards).toMatchObject([{ back: expectedBack }]);
  });

  it('keeps a card deleted when a late edit and a late grade arrive', async () => {
    const { learner, id } = await createLearnerWithFlashcard();
    await learner.api.delete(`/flashcards/${id}`).expect(204);

    await saveFlashcard(learner, { updatedAt: '2027-02-01T00:00:00Z' }, id);
    await postGrades(learner, [buildGrade(id)]);

    expect(await getProgress(learner)).toMatchObject({ flashcards: [], deletedFlashcardIds: [id] });
  });

  it('refuses to move a card to another exam', async () => {
    const { learner, id } = await createLearnerWithFlashcard();

    const response = await learner.api
      .put(`/flashcards/${id}`)
      .send(buildFlashcard({ examId: 'admission' }));

    expect(response).toMatchObject({ status: 422, body: { issues: [{ path: 'examId' }] } });
  });

  it('accepts the deletion of a card that was never uploaded', async () => {
    const learner = await createLearner(server);

    expect(await learner.api.delete(`/flashcards/${randomUUID()}`)).toHaveProperty('status', 204);
  });

  it.each([
    ['a blank front', { front: '  ' }, 'front'],
    ['a back of 4,001 characters', { back: 'a'.repeat(4001) }, 'back'],
    ["another exam's domain", { domainId: 'admission-a' }, 'domainId'],
  ])('refuses %s', async (_description, overrides, path) => {
    const learner = await createLearner(server);

    const response = await learner.api
      .put(`/flashcards/${randomUUID()}`)
      .send(buildFlashcard(overrides));

    expect(response).toMatchObject({ status: 422, body: { issues: [{ path }] } });
  });

  it.each(['put', 'delete'] as const)("does not %s another user's card", async method => {
    const { id } = await createLearnerWithFlashcard();
    const otherLearner = await createLearner(server);

    expect(
      await otherLearner.api[method](`/flashcards/${id}`).send(buildFlashcard()),
    ).toHaveProperty('status', 404);
  });
});
