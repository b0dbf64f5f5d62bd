import { describe, expect, it } from 'vitest';
import { answerItems } from '../support/attempts.ts';
import { OTHER_EXAM_ID } from '../support/fixture-content.ts';
import { buildGrade, postGrades, saveFlashcard } from '../support/flashcards.ts';
import { getItem } from '../support/items.ts';
import { getExamProgress } from '../support/progress.ts';
import { TODAY } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createLearner } from '../support/users.ts';

const server = await startTestServer();
const item = await getItem(server);

async function createLearnerWithGrade() {
  const learner = await createLearner(server);
  return { learner, grade: buildGrade(await saveFlashcard(learner)) };
}

describe('POST /flashcard-grades', () => {
  it('schedules the card', async () => {
    const { learner, grade } = await createLearnerWithGrade();

    await postGrades(learner, [grade]);

    expect((await getExamProgress(learner)).cards).toMatchObject({
      [grade.cardId]: { source: 'flashcard', stabilityDays: 75 },
    });
  });

  it('counts a retried grade once, and not toward the free cap', async () => {
    const { learner, grade } = await createLearnerWithGrade();
    await postGrades(learner, [grade]);

    await postGrades(learner, [grade]);

    expect((await getExamProgress(learner)).days).toMatchObject({
      [TODAY]: { flashcardCount: 1, practiceCount: 0 },
    });
  });

  it('marks an item that was shown as a flashcard as seen', async () => {
    const learner = await createLearner(server);

    await postGrades(learner, [buildGrade(item.id, { cardSource: 'item', grade: 'again' })]);

    expect((await getExamProgress(learner)).seenItems).toMatchObject({
      [item.id]: { isMissed: true },
    });
  });

  it("rejects a grade of another user's card", async () => {
    const { grade } = await createLearnerWithGrade();

    const results = await postGrades(await createLearner(server), [grade]);

    expect(results).toMatchObject([{ status: 'rejected', reason: 'unknown_card' }]);
  });

  it('rejects a grade in an exam without an enrollment', async () => {
    const { id } = await getItem(server, 0, OTHER_EXAM_ID);

    const results = await postGrades(await createLearner(server), [
      buildGrade(id, { cardSource: 'item', examId: OTHER_EXAM_ID }),
    ]);

    expect(results).toMatchObject([{ status: 'rejected', reason: 'not_enrolled' }]);
  });
});

describe('DELETE /flashcard-grades/:id', () => {
  it('restores the progress from before the grade', async () => {
    const { learner, grade } = await createLearnerWithGrade();
    await answerItems(learner, [item]);
    await postGrades(learner, [
      buildGrade(grade.cardId, { grade: 'again', gradedAt: `${TODAY}T10:00:00Z` }),
    ]);
    const expectedProgress = await getExamProgress(learner);
    await postGrades(learner, [grade]);

    await learner.api.delete(`/flashcard-grades/${grade.id}`).expect(204);

    expect(await getExamProgress(learner)).toEqual(expectedProgress);
  });

  it('ignores an upload of the grade that arrives afterwards', async () => {
    const { learner, grade } = await createLearnerWithGrade();
    await learner.api.delete(`/flashcard-grades/${grade.id}`).expect(204);

    await postGrades(learner, [grade]);

    expect((await getExamProgress(learner)).cards).toEqual({});
  });

  it("does not find another user's grade", async () => {
    const { learner, grade } = await createLearnerWithGrade();
    const otherLearner = await createLearner(server);
    await postGrades(learner, [grade]);

    expect(await otherLearner.api.delete(`/flashcard-grades/${grade.id}`)).toHaveProperty(
      'status',
      404,
    );
  });
});
