import { answerTestItems, WRONG_DRAFT } from '../../../test/studyActions';
import { getTestRun, joinOnSecondDevice, launchWithTest } from '../../../test/testRunActions';
import { selectActiveEnrolledExam } from '../exams/selectors';
import { selectReadiness, selectTodayAnswerCount } from '../progress/selectors';
import { synchronize } from '../sync/thunks';
import { submitTest } from './submissionThunks';
import { listTestAnswers } from './testRun';
import { requestServerDrafts, saveTestDrafts, startTest } from './thunks';

describe('an open diagnostic', () => {
  it('resumes at item 60 with 59 answers after a restart', async () => {
    const app = await launchWithTest('diagnostic');
    answerTestItems(app, app.sessionId, 59);

    const run = getTestRun(await app.device.launchApp(), app.sessionId);

    expect(run.currentItemIndex).toBe(59);
    expect(listTestAnswers(run)).toHaveLength(59);
  });

  it('resumes offline', async () => {
    const { device, store, sessionId } = await launchWithTest('diagnostic');
    device.setNetworkMode('offline');

    const session = await store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

    expect(session.id).toBe(sessionId);
  });

  it('changes no mastery', async () => {
    const app = await launchWithTest('diagnostic');

    answerTestItems(app, app.sessionId, 60);

    const { progress } = selectActiveEnrolledExam(app.store.getState());
    expect(progress.summary.masteryByDomainId).toEqual({});
  });
});

describe('a submitted diagnostic', () => {
  async function submitWrongAnswers() {
    const app = await launchWithTest('diagnostic', { isPro: false });
    answerTestItems(app, app.sessionId, 60, WRONG_DRAFT);
    app.store.dispatch(submitTest(app.sessionId));
    return app.store.getState();
  }

  it('gives every domain a band', async () => {
    const { domains } = selectReadiness(await submitWrongAnswers());

    expect(domains.map(domain => domain.band)).toEqual(Array(5).fill('wellBelow'));
  });

  it('does not count toward the free cap', async () => {
    expect(selectTodayAnswerCount(await submitWrongAnswers())).toBe(0);
  });

  it('creates a review card for each wrong answer', async () => {
    const { progress } = selectActiveEnrolledExam(await submitWrongAnswers());

    expect(Object.keys(progress.cards)).toHaveLength(60);
  });
});

describe('a diagnostic on two devices', () => {
  async function pauseAfterTenAnswers() {
    const app = await launchWithTest('diagnostic');
    const { sessionId } = app;
    answerTestItems(app, sessionId, 10);
    app.store.dispatch(saveTestDrafts(sessionId));
    await app.store.dispatch(synchronize());
    return { app, sessionId, secondApp: await joinOnSecondDevice(app, 'diagnostic') };
  }

  it('continues on the second device at the first unanswered item', async () => {
    const { secondApp, sessionId } = await pauseAfterTenAnswers();

    expect(getTestRun(secondApp, sessionId).currentItemIndex).toBe(10);
  });

  it("gains the second device's answers when the first one resumes", async () => {
    const { app, secondApp, sessionId } = await pauseAfterTenAnswers();
    answerTestItems(secondApp, sessionId, 40);
    secondApp.store.dispatch(saveTestDrafts(sessionId));
    await secondApp.store.dispatch(synchronize());

    app.store.dispatch(requestServerDrafts(sessionId));
    await app.store.dispatch(synchronize());

    expect(listTestAnswers(getTestRun(app, sessionId))).toHaveLength(40);
  });

  it("keeps an answer that is newer than the server's draft", async () => {
    const { app, sessionId } = await pauseAfterTenAnswers();
    answerTestItems(app, sessionId, 1, WRONG_DRAFT);

    app.store.dispatch(requestServerDrafts(sessionId));
    await app.store.dispatch(synchronize());

    expect(listTestAnswers(getTestRun(app, sessionId)).at(-1)?.answer).toEqual(['A']);
  });

  it('closes on the first device once the second has submitted it', async () => {
    const { app, secondApp, sessionId } = await pauseAfterTenAnswers();
    secondApp.store.dispatch(submitTest(sessionId));
    await secondApp.store.dispatch(synchronize());

    await app.store.dispatch(synchronize());

    expect(getTestRun(app, sessionId).session.state).toBe('submitted');
  });
});
