import { screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { addFlashcard } from '../../../../test/libraryActions';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { answerQuestion, practiceQuestions, WRONG_DRAFT } from '../../../../test/studyActions';
import { gradeFlashcard } from '../../../store/practice/gradeThunks';
import { startFlashcards } from '../../../store/practice/queueThunks';
import { confidenceChanged } from '../../../store/practice/slice';
import { endPractice } from '../../../store/practice/stepThunks';

async function renderSummary(endReason = 'endedByLearner') {
  const app = await launchTestApp();
  await practiceQuestions(app, 2);
  app.store.dispatch(confidenceChanged('high'));
  answerQuestion(app, WRONG_DRAFT);
  app.store.dispatch(endPractice(endReason));
  return renderRoute(app, 'SessionSummary');
}

it('counts the correct answers', async () => {
  await renderSummary();

  expect(await screen.findByRole('progressbar', { name: '2 of 3 correct' })).toBeOnTheScreen();
});

it.each([
  ['completed', "Today's practice is done"],
  ['endedByLearner', 'Session saved'],
  ['nothingLeft', 'Nothing left for today'],
  ['cacheEmpty', "That's all on this phone"],
])('explains the end reason %s', async (endReason, expectedTitle) => {
  await renderSummary(endReason);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('lists an answer that was certain but wrong', async () => {
  await renderSummary();

  await pressWhenEnabled(/^1 certain but wrong/);

  expect(
    await screen.findByRole('button', { name: /Your answer: Potassium chloride/ }),
  ).toBeOnTheScreen();
});

it('is replaced by the next run', async () => {
  const navigation = await renderSummary();

  await pressWhenEnabled('Keep practicing, 17 free answers left today');

  await screen.findByRole('button', { name: 'Check answer' });
  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Main' }, { name: 'Practice' }]);
});

it('returns to the flashcard whose grade ended the run', async () => {
  const app = await launchTestApp();
  await app.store.dispatch(startFlashcards([addFlashcard(app).id]));
  app.store.dispatch(gradeFlashcard('easy'));
  await renderRoute(app, 'SessionSummary');

  await pressWhenEnabled('Undo last grade');

  expect(await screen.findByRole('button', { name: 'Front: Heparin antidote' })).toBeOnTheScreen();
});
