import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../../../engine/src/index.ts';
import { buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import {
  answerTestItems,
  completeTest,
  practiceQuestions,
  WRONG_DRAFT,
} from '../../../../test/studyActions';
import { updateClock } from '../../../store/clock/thunks';
import { activeExamChanged } from '../../../store/exams/slice';
import { selectReadiness } from '../../../store/progress/selectors';
import { startTest } from '../../../store/testRuns/thunks';

describe('the daily plan', () => {
  it.each([
    { isPro: false, expectedText: '12 / 20 free' },
    { isPro: true, expectedText: '12 / 20 today' },
  ])('reads "$expectedText" after 12 answers', async ({ isPro, expectedText }) => {
    const app = await launchTestApp({ isPro });
    await practiceQuestions(app, 12);

    await renderRoute(app, 'Main');

    expect(screen.getByRole('progressbar', { name: expectedText })).toHaveTextContent(expectedText);
  });

  it.each([
    [null, 'Set your exam date'],
    ['2027-01-09', 'Your exam date has passed'],
    ['2027-01-10', 'Your exam is today'],
    ['2027-01-11', 'Your exam is tomorrow'],
    ['2027-02-26', '47 days to your exam'],
  ])('describes the target date %s as "%s"', async (targetDate, expectedText) => {
    await renderRoute(await launchTestApp({ targetDate }), 'Main');

    expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
  });

  it('counts down to a newly chosen date', async () => {
    await renderRoute(await launchTestApp({ targetDate: '2027-01-09' }), 'Main');

    await pressWhenEnabled('Set a new date');
    await userEvent.press(await screen.findByRole('button', { name: 'January 30, 2027' }));

    expect(await screen.findByText('20 days to your exam')).toBeOnTheScreen();
  });

  it('says why a date was not saved offline', async () => {
    const app = await launchTestApp();
    app.device.setNetworkMode('unresponsive');
    await renderRoute(app, 'Main');

    await pressWhenEnabled('Set your exam date');
    await userEvent.press(await screen.findByRole('button', { name: 'January 30, 2027' }));

    expect(await screen.findByText(/couldn't reach Handa/)).toBeOnTheScreen();
  });

  it('names the pace that the free cap cannot cover', async () => {
    await renderRoute(await launchTestApp({ targetDate: '2027-01-15' }), 'Main');

    expect(screen.getByText(/150 unseen questions takes about 43 answers a day/)).toBeOnTheScreen();
  });

  it('relates the planned reviews to all that are due', async () => {
    const app = await launchTestApp();
    await completeTest(app, 'diagnostic', WRONG_DRAFT);
    app.clock.advanceTime(30 * MS_PER_DAY);
    app.store.dispatch(updateClock());

    await renderRoute(app, 'Main');

    expect(screen.getByText("Today's plan takes 6 of your 60 due reviews.")).toBeOnTheScreen();
  });

  it('says when the goal is met', async () => {
    const app = await launchTestApp({ isPro: true });
    await practiceQuestions(app, 20);

    await renderRoute(app, 'Main');

    expect(screen.getByText("Today's goal met")).toBeOnTheScreen();
  });

  it('resets the counter at midnight without a restart', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 20);
    await renderRoute(app, 'Main');

    app.clock.setTime('2027-01-11T05:00:00Z');
    await act(async () => app.store.dispatch(updateClock()));

    expect(screen.getByText('0 / 20 free')).toBeOnTheScreen();
  });

  it('follows the exam chosen in the switcher', async () => {
    const exams = [buildExam(), buildExam({ id: 'let' })];
    await renderRoute(await launchTestApp({ exams }), 'Main');

    await pressWhenEnabled('Switch exam, PNLE');
    await userEvent.press(await screen.findByRole('radio', { name: 'LET' }));

    expect(screen.getByRole('button', { name: 'Switch exam, LET' })).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  it('says how many answers it still needs', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 3);

    await renderRoute(app, 'Main');

    expect(screen.getByText('22 answers to go')).toBeOnTheScreen();
  });

  it('asks for the submission of a paused diagnostic instead of more answers', async () => {
    const app = await launchTestApp();
    const { id } = await app.store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));
    answerTestItems(app, id, 40);

    await renderRoute(app, 'Main');

    expect(screen.getByText(/toward your forecast once you submit them/)).toBeOnTheScreen();
    expect(screen.queryByText(/answers to go/)).not.toBeOnTheScreen();
  });

  it.each([
    { overrides: {}, expectedText: '<5% chance to pass' },
    {
      overrides: { benchmarkName: 'Readiness' },
      expectedText: '<5% chance to reach the benchmark',
    },
    { overrides: { thresholdBasis: 'estimate' as const }, expectedText: /Handa's estimate/ },
  ])('reads $expectedText after a failed diagnostic', async ({ overrides, expectedText }) => {
    const app = await launchTestApp({ exams: [buildExam(overrides)] });
    await completeTest(app, 'diagnostic', WRONG_DRAFT);

    await renderRoute(app, 'Main');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('warns of sections under the minimum', async () => {
    const domains = buildExam().domains.map(domain => ({ ...domain, sectionCode: domain.code }));
    const sections = domains.map(({ code, name }) => ({
      code,
      name,
      itemCount: 5,
      minutes: 6,
      scaleAnchors: null,
    }));
    const app = await launchTestApp({
      exams: [buildExam({ domains, sections, sectionMinimum: 0.6 })],
    });
    await completeTest(app, 'diagnostic', WRONG_DRAFT);

    await renderRoute(app, 'Main');

    expect(screen.getByText(/^All subjects are forecast below the 60%/)).toBeOnTheScreen();
  });
});

describe('shortcuts', () => {
  it.each([
    { isPro: false, name: 'Mock exam', expectedRoute: 'Paywall' },
    { isPro: true, name: 'Mock exam', expectedRoute: 'MockList' },
    { isPro: false, name: /^Take your diagnostic/, expectedRoute: 'DiagnosticIntro' },
  ])('opens $expectedRoute from $name', async ({ isPro, name, expectedRoute }) => {
    const navigation = await renderRoute(await launchTestApp({ isPro }), 'Main');

    await pressWhenEnabled(name);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it.each([
    { kind: 'diagnostic' as const, name: /3 of 60 answered/, expectedRoute: 'DiagnosticRunner' },
    { kind: 'mock' as const, name: /^Continue your mock/, expectedRoute: 'MockRunner' },
  ])('resumes an unfinished $kind', async ({ kind, name, expectedRoute }) => {
    const app = await launchTestApp({ isPro: true });
    const { id } = await app.store.dispatch(startTest({ examId: 'pnle', kind }));
    answerTestItems(app, id, 3);
    const navigation = await renderRoute(app, 'Main');

    await pressWhenEnabled(name);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it("offers another exam's running mock", async () => {
    const app = await launchTestApp({
      isPro: true,
      exams: [buildExam(), buildExam({ id: 'let' })],
    });
    await app.store.dispatch(startTest({ examId: 'let', kind: 'mock' }));

    await renderRoute(app, 'Main');

    expect(screen.getByText('LET · 30 min left')).toBeOnTheScreen();
  });

  it("opens the report of today's mock", async () => {
    const app = await launchTestApp({ isPro: true });
    const sessionId = await completeTest(app, 'mock');
    const navigation = await renderRoute(app, 'Main');

    await pressWhenEnabled(/^See your Score Report/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScoreReport',
      params: { sessionId },
    });
  });

  it("does not link to yesterday's mock", async () => {
    const app = await launchTestApp({ isPro: true });
    await completeTest(app, 'mock');
    app.clock.advanceTime(MS_PER_DAY);
    app.store.dispatch(updateClock());

    await renderRoute(app, 'Main');

    expect(screen.queryByText('See your Score Report')).toBeNull();
  });

  it('starts practice in a weak subject with one tap', async () => {
    const app = await launchTestApp();
    await renderRoute(app, 'Main');

    await pressWhenEnabled(/^Practice Mother and Child/);

    await waitFor(() => expect(app.store.getState().practice.run?.focusDomainId).toBe('pnle-d2'));
  });
});

describe('under another screen', () => {
  it('ignores answers', async () => {
    const app = await launchTestApp();
    await renderRoute(app, 'MyExams');
    selectReadiness.resetRecomputations();

    await act(() => practiceQuestions(app, 3));

    expect(selectReadiness.recomputations()).toBe(0);
    expect(screen.getByText('0 / 20 free', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the answers once it is focused again', async () => {
    const app = await launchTestApp();
    await renderRoute(app, 'MyExams');
    await act(() => practiceQuestions(app, 3));

    await pressWhenEnabled('Back');

    expect(await screen.findByText('3 / 20 free')).toBeOnTheScreen();
  });
});

it('explains how the forecast works', async () => {
  await renderRoute(await launchTestApp(), 'Main');

  await pressWhenEnabled('How it works');

  expect(
    await screen.findByText(/^Your chance is how often you would reach 75%/),
  ).toBeOnTheScreen();
});

it('shows a streak that spans two exams', async () => {
  const app = await launchTestApp({ exams: [buildExam(), buildExam({ id: 'let' })] });
  await practiceQuestions(app, 1);
  app.clock.advanceTime(MS_PER_DAY);
  app.store.dispatch(activeExamChanged('let'));
  await practiceQuestions(app, 1);

  await renderRoute(app, 'Main');

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});
