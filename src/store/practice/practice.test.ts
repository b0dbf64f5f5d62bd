import { getReviewCard, MS_PER_DAY } from '../../../engine/src/index.ts';
import { buildExam } from '../../../test/builders';
import { launchTestApp } from '../../../test/launchTestApp';
import {
  answerQuestion,
  completeTest,
  CORRECT_DRAFT,
  practiceQuestions,
  WRONG_DRAFT,
} from '../../../test/studyActions';
import { activeExamChanged } from '../exams/slice';
import { selectTodayAnswerCount } from '../progress/selectors';
import { synchronize } from '../sync/thunks';
import { startTest } from '../testRuns/thunks';
import { startAdaptivePractice, startDomainPractice } from './adaptiveThunks';
import { checkAnswer } from './answerThunks';
import { startCustomSet, startReview } from './queueThunks';
import { draftChanged } from './slice';
import { advancePractice, endPractice } from './stepThunks';

const CUSTOM_SET = {
  count: 30,
  domainIds: ['pnle-d1', 'pnle-d2'],
  mode: 'questions',
  source: 'all',
};

describe('checking an answer', () => {
  it('moves theta from 0 to 0.2 after a correct answer at difficulty 0', async () => {
    const app = await launchTestApp();
    await app.store.dispatch(startDomainPractice('pnle-d2'));

    answerQuestion(app);

    expect(
      app.store.getState().progress.byExamId.pnle.summary.masteryByDomainId['pnle-d2'].theta,
    ).toBe(0.2);
  });

  it('records one attempt for a double tap', async () => {
    const app = await launchTestApp();
    await app.store.dispatch(startAdaptivePractice());
    answerQuestion(app);

    app.store.dispatch(checkAnswer());

    expect(selectTodayAnswerCount(app.store.getState())).toBe(1);
  });

  it('does not submit an empty draft', async () => {
    const { store } = await launchTestApp();
    await store.dispatch(startAdaptivePractice());

    store.dispatch(checkAnswer());

    expect(selectTodayAnswerCount(store.getState())).toBe(0);
  });

  it('does not skip an unanswered question', async () => {
    const { store } = await launchTestApp();
    await store.dispatch(startAdaptivePractice());
    const { step } = store.getState().practice.run;

    store.dispatch(advancePractice());

    expect(store.getState().practice.run.step).toBe(step);
  });
});

describe('the free cap', () => {
  it('shows the feedback of the 20th answer before ending the run', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 19);

    answerQuestion(app);

    expect(app.store.getState().practice.run).toMatchObject({
      ending: null,
      step: { outcome: { isCorrect: true } },
    });
  });

  it('is shared across exams', async () => {
    const app = await launchTestApp({ exams: [buildExam(), buildExam({ id: 'let' })] });
    await practiceQuestions(app, 20);
    app.store.dispatch(activeExamChanged('let'));

    expect(await app.store.dispatch(startAdaptivePractice())).toBe('dailyLimit');
  });

  it('does not apply to Pro', async () => {
    const app = await launchTestApp({ isPro: true });
    await practiceQuestions(app, 20);

    expect(await app.store.dispatch(startAdaptivePractice())).toBe('started');
  });

  it('does not count the diagnostic', async () => {
    const app = await launchTestApp();

    await completeTest(app, 'diagnostic');

    expect(selectTodayAnswerCount(app.store.getState())).toBe(0);
  });

  it('counts custom-set questions', async () => {
    const app = await launchTestApp();
    await app.store.dispatch(startCustomSet(CUSTOM_SET));

    answerQuestion(app);

    expect(selectTodayAnswerCount(app.store.getState())).toBe(1);
  });

  it.each([
    { isPro: false, expectedCount: 10 },
    { isPro: true, expectedCount: 30 },
  ])(
    'runs $expectedCount questions of a set of 30 when isPro is $isPro',
    async ({ isPro, expectedCount }) => {
      const { store } = await launchTestApp({ isPro });

      await store.dispatch(startCustomSet(CUSTOM_SET));

      expect(store.getState().practice.run.queue).toHaveLength(expectedCount);
    },
  );
});

describe('starting a run', () => {
  it('resumes the question and its draft after a restart', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 2);
    app.store.dispatch(draftChanged(CORRECT_DRAFT));
    const { step } = app.store.getState().practice.run;

    const { store } = await app.device.launchApp();
    await store.dispatch(startAdaptivePractice());

    expect(store.getState().practice.run.step).toEqual(step);
  });

  it('reports that nothing is left when the whole bank was answered today', async () => {
    const app = await launchTestApp({ exams: [buildExam({ publishedItemCount: 5 })] });
    await practiceQuestions(app, 5);

    expect(await app.store.dispatch(startAdaptivePractice())).toBe('nothingLeft');
  });

  it('reports an empty cache when the 40 cached questions were answered offline', async () => {
    const app = await launchTestApp({ isPro: true });
    app.device.setNetworkMode('offline');
    await practiceQuestions(app, 20);
    await practiceQuestions(app, 20);

    expect(await app.store.dispatch(startAdaptivePractice())).toBe('cacheEmpty');
  });

  it('offers no question of a running diagnostic', async () => {
    const { store } = await launchTestApp({ exams: [buildExam({ publishedItemCount: 60 })] });
    await store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

    expect(await store.dispatch(startAdaptivePractice())).toBe('nothingLeft');
  });

  it('marks a run without answers as abandoned on the server', async () => {
    const { account, store } = await launchTestApp();
    await store.dispatch(startAdaptivePractice());

    store.dispatch(endPractice());
    await store.dispatch(synchronize());

    expect(Object.values(account.sessions)).toMatchObject([
      { kind: 'adaptive', state: 'abandoned' },
    ]);
  });
});

describe('reviewing a missed question', () => {
  async function startReviewOfMissedQuestion() {
    const app = await launchTestApp();
    await practiceQuestions(app, 1, WRONG_DRAFT);
    const [missedStep] = app.store.getState().practice.run.answers;
    app.clock.advanceTime(3 * MS_PER_DAY);
    await app.store.dispatch(startReview());
    return { ...app, missedStep };
  }

  it('shows the choices in a new order', async () => {
    const { store, missedStep } = await startReviewOfMissedQuestion();

    const { item, choiceOrder } = store.getState().practice.run.step;
    expect(item.id).toBe(missedStep.item.id);
    expect(choiceOrder).not.toEqual(missedStep.choiceOrder);
  });

  it('raises stability from 15 to 37.5 days after a correct answer', async () => {
    const app = await startReviewOfMissedQuestion();

    answerQuestion(app);

    const progress = app.store.getState().progress.byExamId.pnle;
    expect(getReviewCard(progress, app.missedStep.item.id).stabilityDays).toBe(37.5);
  });
});
