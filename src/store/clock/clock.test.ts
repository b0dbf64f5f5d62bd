import { MS_PER_DAY } from '../../../engine/src/index.ts';
import { launchTestApp } from '../../../test/launchTestApp';
import { answerQuestion, practiceQuestions } from '../../../test/studyActions';
import { selectReadiness, selectTodayAnswerCount } from '../progress/selectors';
import { synchronize } from '../sync/thunks';
import { updateClock } from './thunks';

afterEach(() => jest.restoreAllMocks());

it.each([
  { time: '2027-03-15T03:59:00Z', expectedCount: 20 },
  { time: '2027-03-15T04:00:00Z', expectedCount: 0 },
])(
  "counts $expectedCount answers at $time after New York's clocks change",
  async ({ time, expectedCount }) => {
    const app = await launchTestApp();
    app.clock.setTime('2027-03-14T05:30:00Z');
    await practiceQuestions(app, 20);

    app.clock.setTime(time);
    app.store.dispatch(updateClock());

    expect(selectTodayAnswerCount(app.store.getState())).toBe(expectedCount);
  },
);

it('resets the counter when the phone moves to a time zone where it is tomorrow', async () => {
  const app = await launchTestApp();
  await practiceQuestions(app, 20);

  // Jest cannot change the zone of a running test. At noon in New York it is the 11th in Manila.
  jest.spyOn(Date.prototype, 'getDate').mockReturnValue(11);
  app.store.dispatch(updateClock());

  expect(selectTodayAnswerCount(app.store.getState())).toBe(0);
});

describe('a clock set three days before the last practice', () => {
  it('does not raise the displayed mastery', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 1);
    const { domains } = selectReadiness(app.store.getState());

    app.device.setClockOffset(-3 * MS_PER_DAY);
    app.store.dispatch(updateClock());

    expect(selectReadiness(app.store.getState()).domains).toEqual(domains);
  });

  it('records an answer time of 0, not a negative one', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 1);

    app.device.setClockOffset(-3 * MS_PER_DAY);

    expect(answerQuestion(app).msTaken).toBe(0);
  });

  it('uploads the answers', async () => {
    const app = await launchTestApp();
    await practiceQuestions(app, 1);
    app.device.setClockOffset(-3 * MS_PER_DAY);

    await practiceQuestions(app, 1);
    await app.store.dispatch(synchronize());

    expect(app.account.events).toHaveLength(2);
  });
});
