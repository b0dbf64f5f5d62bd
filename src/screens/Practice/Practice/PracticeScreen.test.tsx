import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBank, buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { addFlashcard } from '../../../../test/libraryActions';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { answerQuestion, practiceQuestions } from '../../../../test/studyActions';
import { startAdaptivePractice } from '../../../store/practice/adaptiveThunks';
import { startFlashcards } from '../../../store/practice/queueThunks';
import { selectTodayAnswerCount } from '../../../store/progress/selectors';

const NUMERIC_FIELDS = {
  type: 'numeric',
  choices: [],
  correctKeys: [],
  numericAnswer: 7,
  tolerance: 0,
};

async function renderQuestion(options = {}) {
  const app = await launchTestApp(options);
  await app.store.dispatch(startAdaptivePractice());
  return { ...app, navigation: await renderRoute(app, 'Practice') };
}

async function renderFeedback(options = {}) {
  const app = await launchTestApp(options);
  await app.store.dispatch(startAdaptivePractice());
  answerQuestion(app);
  return { ...app, navigation: await renderRoute(app, 'Practice') };
}

async function renderFlashcards() {
  const app = await launchTestApp();
  await app.store.dispatch(
    startFlashcards([addFlashcard(app).id, addFlashcard(app, { front: 'Second' }).id]),
  );
  await renderRoute(app, 'Practice');
}

async function submitAnswer() {
  await pressWhenEnabled('Check answer');
  await screen.findByRole('heading', { name: 'Rationale' });
}

async function submitChoice(name) {
  await pressWhenEnabled(name, 'radio');
  await submitAnswer();
}

describe('a question', () => {
  it('cannot be checked without an answer', async () => {
    await renderQuestion();

    expect(await screen.findByRole('button', { name: 'Check answer' })).toBeDisabled();
  });

  it('announces a miss and its next review', async () => {
    await renderQuestion();

    await submitChoice(/Potassium chloride/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not this time. Back for review in 2 days',
    );
  });

  it('hides the verdict of an answer that is not checked yet', async () => {
    await renderQuestion();

    await pressWhenEnabled(/Calcium gluconate/, 'radio');

    expect(screen.queryByRole('heading', { name: 'Correct' })).toBeNull();
  });

  it('shows the verdict before it records the answer', async () => {
    const { store } = await renderQuestion();
    await pressWhenEnabled(/Calcium gluconate/, 'radio');

    fireEvent.press(screen.getByRole('button', { name: 'Check answer' }));

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
    expect(selectTodayAnswerCount(store.getState())).toBe(0);
    await waitFor(() => expect(selectTodayAnswerCount(store.getState())).toBe(1));
  });

  it('records an answer whose screen unmounts right after the verdict', async () => {
    const { store } = await renderQuestion();
    await pressWhenEnabled(/Calcium gluconate/, 'radio');
    fireEvent.press(screen.getByRole('button', { name: 'Check answer' }));

    await screen.unmountAsync();

    await waitFor(() => expect(selectTodayAnswerCount(store.getState())).toBe(1));
  });

  it('triggers a haptic for the verdict', async () => {
    const { services } = await renderQuestion();

    await submitChoice(/Calcium gluconate/);

    expect(services.haptics.triggerEffect).toHaveBeenLastCalledWith('success');
  });

  it('grades a number from the keypad', async () => {
    await renderQuestion({ items: buildBank(buildExam(), NUMERIC_FIELDS) });
    await pressWhenEnabled('7');

    await submitAnswer();

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  it('schedules a review for a correct guess', async () => {
    await renderQuestion();
    await pressWhenEnabled(/Calcium gluconate/, 'radio');
    await pressWhenEnabled('Guessing', 'radio');

    await submitAnswer();

    expect(screen.getByText('Back for review in 12 days')).toBeOnTheScreen();
  });

  it.each([
    { isPro: false, expectedRoute: 'Paywall' },
    { isPro: true, expectedRoute: 'TutorChat' },
  ])(
    'opens $expectedRoute from "Ask tutor" when isPro is $isPro',
    async ({ isPro, expectedRoute }) => {
      const { navigation } = await renderFeedback({ isPro });

      await pressWhenEnabled('Ask tutor');

      expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
    },
  );

  it('drafts a flashcard from the key and rationale', async () => {
    await renderFeedback();

    await pressWhenEnabled('Make a flashcard');

    expect(
      await screen.findByDisplayValue(
        'Calcium gluconate Thyroid surgery can injure the parathyroid glands.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the end of a run', () => {
  it('goes back without a summary when nothing was answered', async () => {
    const { navigation } = await renderQuestion();

    await pressWhenEnabled('End');

    expect(navigation.getRootState().routes).toMatchObject([{ name: 'Main' }]);
  });

  it('shows the summary, not the Paywall, after the 20th free answer', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 19);
    const navigation = await renderRoute(app, 'Practice');
    await submitChoice(/Calcium gluconate/);

    await pressWhenEnabled('Next');

    expect(navigation.getCurrentRoute().name).toBe('SessionSummary');
  });
});

describe('a flashcard', () => {
  it('hides its back until it is flipped', async () => {
    await renderFlashcards();
    await screen.findByRole('button', { name: 'Front: Heparin antidote' });

    expect(screen.queryByText('Protamine sulfate')).toBeNull();
  });

  it('labels a grade with its next interval', async () => {
    await renderFlashcards();

    await pressWhenEnabled('Front: Heparin antidote');

    expect(screen.getByRole('button', { name: 'Hard, 6 days' })).toBeOnTheScreen();
  });

  it('returns after its grade is undone', async () => {
    await renderFlashcards();
    await pressWhenEnabled('Show answer');
    await pressWhenEnabled('Good, 12 days');

    await pressWhenEnabled('Undo last grade');

    expect(screen.getByRole('button', { name: 'Front: Heparin antidote' })).toBeOnTheScreen();
  });
});
