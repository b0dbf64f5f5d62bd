import { act, screen } from '@testing-library/react-native';

import { renderApp, renderRoute } from '../../test/renderApp';
import { getTestRun, launchWithTest, MINUTE_MS } from '../../test/testRunActions';
import { startAdaptivePractice } from '../store/practice/adaptiveThunks';
import { handleAppForeground } from '../store/sync/deviceThunks';

/** Longer than the interval of the deadline timer. */

function findScoreReport() {
  return screen.findByRole('heading', { name: 'Score Report' });
}

async function expireDuringPractice() {
  const app = await launchWithTest('mock');
  await app.store.dispatch(startAdaptivePractice());
  const navigation = await renderRoute(app, 'Practice');
  app.clock.advanceTime(31 * MINUTE_MS);
  await act(() => app.store.dispatch(handleAppForeground()));
  return { app, navigation };
}

describe('the Score Report of an expired mock', () => {
  it('replaces the open runner', async () => {
    const app = await launchWithTest('mock');
    const navigation = await renderRoute(app, 'MockRunner', { sessionId: app.sessionId });

    app.clock.advanceTime(30 * MINUTE_MS);
    await findScoreReport();

    expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual([
      'Main',
      'ScoreReport',
    ]);
  });

  it('opens over Home when the app returns from the background', async () => {
    const app = await launchWithTest('mock');
    await renderRoute(app, 'Main');
    app.clock.advanceTime(31 * MINUTE_MS);

    await act(() => app.store.dispatch(handleAppForeground()));

    expect(await findScoreReport()).toBeOnTheScreen();
  });

  it('opens when the app starts offline after the deadline', async () => {
    const { clock, device } = await launchWithTest('mock');
    device.setNetworkMode('offline');
    clock.advanceTime(600 * MINUTE_MS);

    await renderApp(await device.launchApp());

    expect(await findScoreReport()).toBeOnTheScreen();
  });

  it('does not interrupt a practice run', async () => {
    const { app, navigation } = await expireDuringPractice();

    expect(getTestRun(app, app.sessionId).session.state).toBe('submitted');
    expect(navigation.getCurrentRoute()?.name).toBe('Practice');
  });

  it('opens once the practice run is left', async () => {
    const { navigation } = await expireDuringPractice();

    await act(async () => navigation.resetRoot({ routes: [{ name: 'Main' }] }));

    expect(await findScoreReport()).toBeOnTheScreen();
  });
});
