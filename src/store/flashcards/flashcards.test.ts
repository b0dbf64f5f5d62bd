import { getReviewCard } from '../../../engine/src/index.ts';
import { launchTestApp } from '../../../test/launchTestApp';
import { addFlashcard } from '../../../test/libraryActions';
import { gradeFlashcard, undoLastGrade } from '../practice/gradeThunks';
import { startFlashcards } from '../practice/queueThunks';
import { selectReviewQueue, selectTodayAnswerCount } from '../progress/selectors';
import { synchronize } from '../sync/thunks';
import { deleteFlashcard, saveFlashcard } from './thunks';

async function startTwoCardRun() {
  const app = await launchTestApp();
  const firstId = addFlashcard(app, { front: 'First' }).id;
  const secondId = addFlashcard(app, { front: 'Second' }).id;
  await app.store.dispatch(startFlashcards([firstId, secondId]));
  const getFirstCard = () => getReviewCard(app.store.getState().progress.byExamId.pnle, firstId);
  const getRun = () => app.store.getState().practice.run;
  return { ...app, firstId, getFirstCard, getRun };
}

describe('a flashcard', () => {
  it('is due as soon as it is created', async () => {
    const app = await launchTestApp();

    const { id } = addFlashcard(app);

    expect(selectReviewQueue(app.store.getState())).toMatchObject([{ id }]);
  });

  it('reaches the server after an offline restart', async () => {
    const app = await launchTestApp();
    app.device.setNetworkMode('offline');
    const { id } = addFlashcard(app, { front: 'Made offline' });
    const { store } = await app.device.launchApp();

    app.device.setNetworkMode('online');
    await store.dispatch(synchronize());

    expect(app.account.flashcards[id]).toMatchObject({ front: 'Made offline' });
  });

  it('gets a later updatedAt from an edit although the clock was set back', async () => {
    const app = await launchTestApp();
    const flashcard = addFlashcard(app);
    app.device.setClockOffset(-60_000);

    const editedFlashcard = app.store.dispatch(saveFlashcard(flashcard, flashcard.id));

    expect(editedFlashcard.updatedAt).toBe('2027-01-10T17:00:00.001Z');
  });

  it('leaves the review queue when deleted', async () => {
    const app = await launchTestApp();

    app.store.dispatch(deleteFlashcard(addFlashcard(app).id));

    expect(selectReviewQueue(app.store.getState())).toEqual([]);
  });

  it('is skipped when deleted during its run', async () => {
    const { store, firstId, getRun } = await startTwoCardRun();

    store.dispatch(deleteFlashcard(firstId));

    expect(getRun().step.front).toBe('Second');
  });
});

describe('grading', () => {
  it.each([
    ['again', 15],
    ['hard', 36],
    ['good', 75],
    ['easy', 105],
  ])('%s gives a new card a stability of %d days', async (grade, expectedDays) => {
    const { store, getFirstCard } = await startTwoCardRun();

    store.dispatch(gradeFlashcard(grade));

    expect(getFirstCard().stabilityDays).toBe(expectedDays);
  });

  it('does not count toward the free cap', async () => {
    const { store } = await startTwoCardRun();

    store.dispatch(gradeFlashcard('good'));

    expect(selectTodayAnswerCount(store.getState())).toBe(0);
  });

  it('repeats a card at the end of the run after "again"', async () => {
    const { store, getRun } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('again'));

    store.dispatch(gradeFlashcard('good'));

    expect(getRun().step).toMatchObject({ front: 'First', isRepeat: true });
  });

  it('ignores a grade for the repeat', async () => {
    const { store, getRun } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('again'));
    store.dispatch(gradeFlashcard('good'));

    store.dispatch(gradeFlashcard('easy'));

    expect(getRun().grades).toEqual(['again', 'good']);
  });
});

describe('undoing a grade', () => {
  it('removes the review card, on the server too', async () => {
    const { store, getFirstCard } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('easy'));
    await store.dispatch(synchronize());

    store.dispatch(undoLastGrade());
    await store.dispatch(synchronize());

    expect(getFirstCard()).toBeNull();
  });

  it('lets a second grade replace the first', async () => {
    const { store, getFirstCard } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('easy'));
    store.dispatch(undoLastGrade());

    store.dispatch(gradeFlashcard('hard'));
    await store.dispatch(synchronize());

    expect(getFirstCard().stabilityDays).toBe(36);
  });

  it('lets a second grade replace the one that ended the run', async () => {
    const { account, store } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('good'));
    store.dispatch(gradeFlashcard('easy'));
    await store.dispatch(synchronize());
    store.dispatch(undoLastGrade());

    store.dispatch(gradeFlashcard('hard'));
    await store.dispatch(synchronize());

    expect(account.events).toMatchObject([{ grade: 'good' }, { grade: 'hard' }]);
  });

  it('removes the repeat that "again" queued', async () => {
    const { store, getRun } = await startTwoCardRun();
    store.dispatch(gradeFlashcard('again'));

    store.dispatch(undoLastGrade());

    expect(getRun().queue).toHaveLength(2);
  });
});
