import { launchTestApp } from '../../../test/launchTestApp';
import { answerTestItems } from '../../../test/studyActions';
import { getTestRun, launchWithTest, MINUTE_MS } from '../../../test/testRunActions';
import { handleAppForeground } from '../sync/deviceThunks';
import { synchronize } from '../sync/thunks';
import { enforceMockDeadlines } from './submissionThunks';
import { getRemainingMs, startTest } from './thunks';

async function launchWithTenMinutesLeft() {
  const app = await launchWithTest('mock');
  app.clock.advanceTime(20 * MINUTE_MS);
  app.store.dispatch(enforceMockDeadlines());
  return app;
}

describe("a mock's remaining time", () => {
  it('falls from 600 s to 360 s while the app is suspended for 240 s', async () => {
    const { clock, store, sessionId } = await launchWithTenMinutesLeft();
    clock.advanceTime(240_000);

    await store.dispatch(handleAppForeground());

    expect(store.dispatch(getRemainingMs(sessionId))).toBe(360_000);
  });

  it('does not grow when the clock is set back and the app restarts offline', async () => {
    const { device, sessionId } = await launchWithTenMinutesLeft();
    device.setNetworkMode('offline');
    device.setClockOffset(-15 * MINUTE_MS);

    const { store } = await device.launchApp();

    expect(store.dispatch(getRemainingMs(sessionId))).toBe(600_000);
  });

  it('keeps falling after the clock is set back', async () => {
    const { clock, device, store, sessionId } = await launchWithTenMinutesLeft();
    device.setClockOffset(-15 * MINUTE_MS);
    store.dispatch(enforceMockDeadlines());

    clock.advanceTime(MINUTE_MS);

    expect(store.dispatch(getRemainingMs(sessionId))).toBe(540_000);
  });

  it("is corrected from the server's time by a sync", async () => {
    const { clock, device, store, sessionId } = await launchWithTenMinutesLeft();
    clock.advanceTime(5 * MINUTE_MS);
    device.setClockOffset(-5 * MINUTE_MS);

    await store.dispatch(synchronize());

    expect(store.dispatch(getRemainingMs(sessionId))).toBe(300_000);
  });

  it('is the full limit on a phone whose clock is three hours ahead', async () => {
    const { device, store } = await launchTestApp({ isPro: true });
    device.setClockOffset(180 * MINUTE_MS);

    const { id } = await store.dispatch(startTest({ examId: 'pnle', kind: 'mock' }));

    expect(store.dispatch(getRemainingMs(id))).toBe(1_800_000);
  });
});

describe("a mock's deadline", () => {
  it.each([
    ['2027-01-10T17:29:59Z', 'active'],
    ['2027-01-10T17:30:00Z', 'submitted'],
  ])('at %s leaves the session %s', async (time, expectedState) => {
    const app = await launchWithTest('mock');
    app.clock.setTime(time);

    app.store.dispatch(enforceMockDeadlines());

    expect(getTestRun(app, app.sessionId).session.state).toBe(expectedState);
  });

  it('refuses a later answer', async () => {
    const app = await launchWithTest('mock');
    app.clock.advanceTime(30 * MINUTE_MS);

    answerTestItems(app, app.sessionId, 1);

    expect(getTestRun(app, app.sessionId).responsesByItemId).toEqual({});
  });

  it('counts answers that were given offline in time and uploaded hours later', async () => {
    const app = await launchWithTest('mock');
    app.device.setNetworkMode('offline');
    answerTestItems(app, app.sessionId, 20);
    app.clock.advanceTime(480 * MINUTE_MS);
    app.device.setNetworkMode('online');

    await app.store.dispatch(handleAppForeground());

    expect(app.account.sessions[app.sessionId]).toMatchObject({
      score: 0.8,
      submittedAt: '2027-01-10T17:30:00.000Z',
    });
  });
});
