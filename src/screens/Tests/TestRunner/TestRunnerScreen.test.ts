import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { answerTestItems } from '../../../../test/studyActions';
import { getTestRun, launchWithTest, MINUTE_MS } from '../../../../test/testRunActions';
import * as questionViewModule from '../../../components/organisms/question/QuestionView';
import { enforceMockDeadlines } from '../../../store/testRuns/submissionThunks';
import type { TestKind } from '../../../store/testRuns/types';
import { RUNNER_ROUTE_NAMES } from '../testRouteNames';

async function renderRunner(kind: TestKind, answerCount = 0) {
  const app = await launchWithTest(kind);
  answerTestItems(app, app.sessionId, answerCount);
  await renderRoute(app, RUNNER_ROUTE_NAMES[kind], { sessionId: app.sessionId });
  await screen.findByRole('button', { name: 'All questions' });
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('the diagnostic runner', () => {
  it('shows no rationale after an answer', async () => {
    await renderRunner('diagnostic');

    await pressWhenEnabled(/Potassium chloride/, 'radio');

    expect(screen.queryByText(/parathyroid/)).not.toBeOnTheScreen();
  });

  it('shows the earlier selection on the previous question', async () => {
    await renderRunner('diagnostic');
    await pressWhenEnabled(/Levothyroxine/, 'radio');
    await pressWhenEnabled('Next');

    await pressWhenEnabled('Previous question');

    expect(screen.getByRole('radio', { name: /Levothyroxine/ })).toBeChecked();
  });

  it('disables Next just after a tap, so that a double tap skips no question', async () => {
    await renderRunner('diagnostic');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('uploads the drafts when paused', async () => {
    const { account, sessionId } = await renderRunner('diagnostic', 3);

    await pressWhenEnabled('Pause');

    await waitFor(() => expect(account.sessions[sessionId]?.state).toBe('paused'));
    expect(account.sessions[sessionId]?.answers).toHaveLength(3);
  });

  it('warns of its single attempt when questions are unanswered', async () => {
    await renderRunner('diagnostic', 59);

    await pressWhenEnabled('Finish');

    expect(await screen.findByText('You can take the diagnostic only once.')).toBeOnTheScreen();
  });

  it('ends on the Diagnostic Result', async () => {
    await renderRunner('diagnostic', 60);
    await pressWhenEnabled('Finish');

    await pressWhenEnabled('Submit');

    expect(await screen.findByRole('heading', { name: 'Diagnostic result' })).toBeOnTheScreen();
  });
});

describe('the mock runner', () => {
  it('does not render the question when the timer ticks', async () => {
    const renderQuestion = jest.spyOn(questionViewModule, 'QuestionView');
    const { clock, store } = await renderRunner('mock');
    expect(renderQuestion).toHaveBeenCalled();
    renderQuestion.mockClear();

    clock.advanceTime(MINUTE_MS);
    await act(async () => store.dispatch(enforceMockDeadlines()));
    await screen.findByRole('timer', { name: 'Time left 29:00' });

    expect(renderQuestion).not.toHaveBeenCalled();
  });

  it('moves to the question chosen in the navigator', async () => {
    await renderRunner('mock');
    await pressWhenEnabled('All questions');

    await pressWhenEnabled('Question 17, unanswered');

    expect(await screen.findByText(/17 of 25$/)).toBeOnTheScreen();
  });

  it('filters the navigator by flag', async () => {
    await renderRunner('mock', 2);
    await pressWhenEnabled('Flag for review');
    await pressWhenEnabled('All questions');

    await pressWhenEnabled('Flagged 1', 'radio');

    expect(screen.getByRole('button', { name: /^Question \d+/ })).toHaveAccessibleName(
      'Question 3, unanswered, flagged',
    );
  });

  it('leads from the submit dialog to the first unanswered question', async () => {
    await renderRunner('mock', 2);
    await pressWhenEnabled('Next');
    await pressWhenEnabled('All questions');
    await pressWhenEnabled('Submit this paper');

    await pressWhenEnabled('Go to unanswered');

    expect(await screen.findByText(/\b3 of 25$/)).toBeOnTheScreen();
  });

  it('states the unanswered count before submitting', async () => {
    await renderRunner('mock', 21);
    await pressWhenEnabled('All questions');

    await pressWhenEnabled('Submit this paper');

    expect(
      await screen.findByText('4 questions are unanswered and will count as wrong.'),
    ).toBeOnTheScreen();
  });
});

describe.each(['diagnostic', 'mock'] as const)('in a %s', kind => {
  it('a problem report names the current question', async () => {
    const app = await renderRunner(kind, 2);
    await pressWhenEnabled('Report a problem');
    await pressWhenEnabled("There's a typo", 'radio');

    await pressWhenEnabled('Send report');

    const itemId = getTestRun(app, app.sessionId).items[2]?.id;
    await waitFor(() =>
      expect(app.account.itemReports).toMatchObject([{ itemId, reason: 'typo' }]),
    );
  });

  it('the report sheet does not show the key', async () => {
    await renderRunner(kind);

    await pressWhenEnabled('Report a problem');

    expect(await screen.findByLabelText("What's wrong with this question?")).toBeOnTheScreen();
    expect(screen.queryByText(/Calcium gluconate|parathyroid/)).not.toBeOnTheScreen();
  });
});
