import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../../../engine/src/index.ts';
import { launchTestApp, type TestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import {
  answerQuestion,
  completeTest,
  practiceQuestions,
  WRONG_DRAFT,
} from '../../../../test/studyActions';
import { updateClock } from '../../../store/clock/thunks';
import { saveFlashcard } from '../../../store/flashcards/thunks';
import { startReview } from '../../../store/practice/queueThunks';
import { advancePractice } from '../../../store/practice/stepThunks';

async function launchWithDueQuestions(questionCount: number) {
  const app = await launchTestApp();
  await practiceQuestions(app, questionCount, WRONG_DRAFT);
  app.clock.advanceTime(3 * MS_PER_DAY);
  app.store.dispatch(updateClock());
  return app;
}

async function reviewQuestions(app: TestApp, answerCount: number) {
  await app.store.dispatch(startReview());
  for (let index = 0; index < answerCount; index += 1) {
    answerQuestion(app);
    app.store.dispatch(advancePractice());
  }
}

it('counts the due questions and estimates their time', async () => {
  await renderRoute(await launchWithDueQuestions(4), 'ReviewQueue');

  expect(screen.getByText('4 questions · about 5 min')).toBeOnTheScreen();
});

it('lists a due question without its answer', async () => {
  await renderRoute(await launchWithDueQuestions(1), 'ReviewQueue');

  expect(screen.getByText('Which drug should the nurse have ready?')).toBeOnTheScreen();
  expect(screen.queryByText(/Calcium gluconate/)).toBeNull();
});

it('lists at most ten cards', async () => {
  await renderRoute(await launchWithDueQuestions(13), 'ReviewQueue');

  expect(screen.getAllByText('82% recall')).toHaveLength(10);
});

it('starts a review run', async () => {
  const app = await launchWithDueQuestions(2);
  await renderRoute(app, 'ReviewQueue');

  await userEvent.press(screen.getByRole('button', { name: 'Start review' }));

  await waitFor(() => expect(app.store.getState().practice.run?.kind).toBe('review'));
});

it('says when more questions are due than the free cap allows', async () => {
  const app = await launchTestApp();
  await completeTest(app, 'diagnostic', WRONG_DRAFT);
  app.clock.advanceTime(3 * MS_PER_DAY);
  app.store.dispatch(updateClock());

  await renderRoute(app, 'ReviewQueue');

  expect(screen.getByText(/^You have 20 free answers left today/)).toBeOnTheScreen();
});

it('says that the curve is still the default', async () => {
  await renderRoute(await launchTestApp(), 'ReviewQueue');

  expect(screen.getByText(/default curve.+after 20 more reviews/)).toBeOnTheScreen();
});

it("shows the learner's own curve after a refit", async () => {
  const app = await launchWithDueQuestions(20);
  await reviewQuestions(app, 20);
  app.clock.advanceTime(MS_PER_DAY);
  await practiceQuestions(app, 1);

  await renderRoute(app, 'ReviewQueue');

  expect(screen.getByText('From 20 reviews')).toBeOnTheScreen();
});

it('names the day of the next reviews when nothing is due', async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 2, WRONG_DRAFT);

  await renderRoute(app, 'ReviewQueue');

  expect(screen.getByText('Your next 2 reviews are due on Tuesday.')).toBeOnTheScreen();
});

it('counts the new questions that are ready offline', async () => {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');

  await renderRoute(app, 'ReviewQueue');

  expect(screen.getByText(/40 new questions are ready offline/)).toBeOnTheScreen();
});

it('lists a new flashcard without its back', async () => {
  const app = await launchTestApp();
  app.store.dispatch(
    saveFlashcard({
      examId: 'pnle',
      domainId: null,
      front: 'Antidote for heparin?',
      back: 'Protamine',
    }),
  );

  await renderRoute(app, 'ReviewQueue');

  expect(screen.getByText('Antidote for heparin?')).toBeOnTheScreen();
  expect(screen.queryByText(/Protamine/)).toBeNull();
});
