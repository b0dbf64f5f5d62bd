import { buildBank, buildExam } from '../../../test/builders';
import { answerTestItems, CORRECT_DRAFT, WRONG_DRAFT } from '../../../test/studyActions';
import { getTestRun, joinOnSecondDevice, launchWithTest } from '../../../test/testRunActions';
import { EMPTY_ANSWER_DRAFT } from '../../utils/answerDraft';
import { selectActiveEnrolledExam } from '../exams/selectors';
import { synchronize } from '../sync/thunks';
import type { RootState } from '../types';
import { testFlagToggled } from './slice';
import { submitTest } from './submissionThunks';

function getToday(state: RootState) {
  return selectActiveEnrolledExam(state).progress.days['2027-01-10'];
}

it('keeps selections, cross-outs, flags and choice orders across a restart', async () => {
  const app = await launchWithTest('mock');
  const { sessionId } = app;
  answerTestItems(app, sessionId, 3, { ...CORRECT_DRAFT, crossedOutKeys: ['C'] });
  const { choiceOrdersByItemId, responsesByItemId, session } = getTestRun(app, sessionId);
  const [itemId = ''] = session.itemIds;
  app.store.dispatch(testFlagToggled({ sessionId, itemId }));

  const run = getTestRun(await app.device.launchApp(), sessionId);

  expect(run).toMatchObject({
    choiceOrdersByItemId,
    responsesByItemId,
    session: { flagged: [itemId] },
  });
});

describe('submitting a mock', () => {
  it('scores unanswered items as wrong, offline', async () => {
    const app = await launchWithTest('mock');
    app.device.setNetworkMode('offline');
    answerTestItems(app, app.sessionId, 10);

    app.store.dispatch(submitTest(app.sessionId));

    expect(getTestRun(app, app.sessionId).session.result).toMatchObject({
      score: 0.4,
      unansweredCount: 15,
    });
  });

  it('changes no mastery or card for unanswered items', async () => {
    const { store, sessionId } = await launchWithTest('mock');

    store.dispatch(submitTest(sessionId));

    const { summary, cards } = selectActiveEnrolledExam(store.getState()).progress;
    expect([summary.masteryByDomainId, cards]).toEqual([{}, {}]);
  });

  it('twice records its answers once', async () => {
    const app = await launchWithTest('mock');
    answerTestItems(app, app.sessionId, 5);
    app.store.dispatch(submitTest(app.sessionId));

    app.store.dispatch(submitTest(app.sessionId));

    expect(getToday(app.store.getState())?.attemptCount).toBe(5);
  });

  it.each([
    ['-5/2', { correctCount: 1, unansweredCount: 24 }],
    ['-', { correctCount: 0, unansweredCount: 25 }],
  ])('with "%s" still in the numeric field gives %o', async (numericText, expectedResult) => {
    const items = buildBank(buildExam(), {
      type: 'numeric',
      choices: [],
      correctKeys: [],
      numericAnswer: -2.5,
      tolerance: 0,
    });
    const app = await launchWithTest('mock', { items });
    answerTestItems(app, app.sessionId, 1, { ...EMPTY_ANSWER_DRAFT, numericText });

    app.store.dispatch(submitTest(app.sessionId));

    expect(getTestRun(app, app.sessionId).session.result).toMatchObject(expectedResult);
  });

  it('succeeds after Pro has lapsed', async () => {
    const app = await launchWithTest('mock');
    app.account.entitlement = { pro: false, expiresAt: null, source: 'none' };
    await app.store.dispatch(synchronize());
    answerTestItems(app, app.sessionId, 25);

    app.store.dispatch(submitTest(app.sessionId));
    await app.store.dispatch(synchronize());

    expect(app.account.sessions[app.sessionId]).toMatchObject({ state: 'submitted', score: 1 });
  });
});

describe('the second device to submit one mock', () => {
  async function submitFromBothDevices() {
    const app = await launchWithTest('mock');
    const { sessionId } = app;
    const secondApp = await joinOnSecondDevice(app, 'mock');
    answerTestItems(app, sessionId, 20);
    answerTestItems(secondApp, sessionId, 25, WRONG_DRAFT);
    app.store.dispatch(submitTest(sessionId));
    await app.store.dispatch(synchronize());
    secondApp.store.dispatch(submitTest(sessionId));
    await secondApp.store.dispatch(synchronize());
    return { secondApp, sessionId };
  }

  it('shows the first result', async () => {
    const { secondApp, sessionId } = await submitFromBothDevices();

    expect(getTestRun(secondApp, sessionId).session.score).toBe(0.8);
  });

  it('drops its own answers from the progress', async () => {
    const { secondApp } = await submitFromBothDevices();

    expect(getToday(secondApp.store.getState())).toMatchObject({
      attemptCount: 20,
      correctCount: 20,
    });
  });
});
