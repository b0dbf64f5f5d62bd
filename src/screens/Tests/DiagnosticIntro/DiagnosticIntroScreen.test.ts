import { screen, userEvent } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';

it('states the length and the estimated time', async () => {
  await renderRoute(await launchTestApp(), 'DiagnosticIntro');

  expect(await screen.findByText('60 questions')).toBeOnTheScreen();
  expect(screen.getByText('About 1 h 12 min')).toBeOnTheScreen();
});

it('starts the diagnostic at its first question', async () => {
  await renderRoute(await launchTestApp(), 'DiagnosticIntro');

  await userEvent.press(await screen.findByRole('button', { name: 'Start diagnostic' }));

  expect(await screen.findByText('1 / 60')).toBeOnTheScreen();
});

it('returns Home when the diagnostic is put off', async () => {
  const navigation = await renderRoute(await launchTestApp(), 'DiagnosticIntro');

  await userEvent.press(await screen.findByRole('button', { name: 'Do it later' }));

  expect(navigation.getRootState()?.routes).toMatchObject([{ name: 'Main' }]);
});

it('cannot start offline', async () => {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');

  await renderRoute(app, 'DiagnosticIntro');

  expect(await screen.findByRole('button', { name: 'Start diagnostic' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

it('says why starting failed when the server does not answer', async () => {
  const app = await launchTestApp();
  await renderRoute(app, 'DiagnosticIntro');
  app.device.setNetworkMode('unresponsive');

  await userEvent.press(await screen.findByRole('button', { name: 'Start diagnostic' }));

  expect(await screen.findByText(/We couldn't reach Handa/)).toBeOnTheScreen();
});
