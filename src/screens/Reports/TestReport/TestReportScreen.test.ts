import { screen, userEvent } from '@testing-library/react-native';

import { buildExam } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/createTestDevice';
import { renderRoute } from '../../../../test/renderApp';
import { answerTestItems, WRONG_DRAFT } from '../../../../test/studyActions';
import { buildSectionedExam, launchWithTest } from '../../../../test/testRunActions';
import { synchronize } from '../../../store/sync/thunks';
import { submitTest } from '../../../store/testRuns/submissionThunks';
import { startTest } from '../../../store/testRuns/thunks';

const SCALE_ANCHORS = [
  [0, 200],
  [1, 800],
];

/** Of 25 items, the first `correctCount` are correct, the last is unanswered and the rest wrong. */
async function submitMock(exam = buildExam(), correctCount = 20) {
  const app = await launchWithTest('mock', { exams: [exam] });
  answerTestItems(app, app.sessionId, 24, WRONG_DRAFT);
  answerTestItems(app, app.sessionId, correctCount);
  app.store.dispatch(submitTest(app.sessionId));
  await app.store.dispatch(synchronize());
  return app;
}

async function renderReport(exam = buildExam(), correctCount = 20) {
  const app = await submitMock(exam, correctCount);
  app.device.setNetworkMode('offline');
  return renderRoute(app, 'ScoreReport', { sessionId: app.sessionId });
}

async function renderUnansweredQuestion() {
  const navigation = await renderReport();
  await userEvent.press(await screen.findByRole('radio', { name: 'Unanswered 1' }));
  return navigation;
}

describe('a Score Report on the phone that took the mock, offline', () => {
  it.each([
    ['the share correct', buildExam(), '20 of 25'],
    ['the time used', buildExam(), 'Used 7 min of 30 min'],
    ['the penalty', buildExam({ wrongAnswerPenalty: 0.25 }), /^19 of 25 points/],
    ['partial credit', buildExam({ hasPartialCredit: true }), 'With partial credit'],
    [
      'the benchmark',
      buildExam({ benchmarkName: 'College readiness benchmark' }),
      /compares your score with the college readiness benchmark/,
    ],
    [
      'a scaled range',
      buildSectionedExam({ scaleAggregation: 'sum' }, SCALE_ANCHORS),
      /^1\d\d0–1\d\d0$/,
    ],
  ])('shows %s', async (_subject, exam, expectedText) => {
    await renderReport(exam);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the sections under the minimum', async () => {
    await renderReport(buildSectionedExam({ sectionMinimum: 0.6 }), 0);

    expect(
      await screen.findByText('Under the 60% minimum: Paper One, Paper Two'),
    ).toBeOnTheScreen();
  });

  it('marks an unanswered question wrong, with its key and rationale', async () => {
    await renderUnansweredQuestion();

    expect(screen.getByText('Wrong')).toBeOnTheScreen();
    expect(screen.getByText('Answer: Calcium gluconate')).toBeOnTheScreen();
    expect(screen.getByText(/injure the parathyroid glands/)).toBeOnTheScreen();
  });

  it.each([
    ['Ask tutor', { name: 'TutorChat', params: { question: { answer: null } } }],
    ['Full question', { name: 'QuestionDetail', params: { answer: null } }],
  ])('"%s" opens %j', async (name, expectedRoute) => {
    const navigation = await renderUnansweredQuestion();

    await userEvent.press(screen.getByRole('button', { name }));

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('a Score Report on another phone', () => {
  async function launchSecondDevice() {
    const { account, api, sessionId } = await submitMock();
    const device = createTestDevice(api, account.user);
    return {
      ...(await device.launchApp()),
      device,
      sessionId,
      session: account.sessions[sessionId],
    };
  }

  it('loads from the server, with the change since the last mock', async () => {
    const app = await launchSecondDevice();
    Object.assign(app.session ?? {}, { previousScore: 0.74 });

    await renderRoute(app, 'ScoreReport', { sessionId: app.sessionId });

    expect(await screen.findByText('Up 6 since last mock')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const app = await launchSecondDevice();
    app.device.setNetworkMode('offline');

    await renderRoute(app, 'ScoreReport', { sessionId: app.sessionId });

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });
});

it('hides the keys of questions that are in a running test', async () => {
  const app = await submitMock(buildExam({ publishedItemCount: 25 }));
  await app.store.dispatch(startTest({ examId: 'pnle', kind: 'mock' }));

  await renderRoute(app, 'ScoreReport', { sessionId: app.sessionId });
  await screen.findAllByText('The answer appears here once you submit it.');

  expect(screen.queryAllByText(/Calcium gluconate|parathyroid/)).toHaveLength(0);
});

it('says that the Wrong filter includes unanswered questions', async () => {
  await renderReport();

  await userEvent.press(await screen.findByRole('radio', { name: 'Wrong 5' }));

  expect(
    screen.getByText('Includes 1 unanswered question, which counts as wrong.'),
  ).toBeOnTheScreen();
});
