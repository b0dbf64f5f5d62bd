import { act, screen } from '@testing-library/react-native';

import { refuseRequest } from '../../../../test/api/rows';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderApp } from '../../../../test/renderApp';
import { settingsChanged } from '../../../store/settings/slice';
import { synchronize } from '../../../store/sync/thunks';

it('records when the disclaimer of the first launch is accepted', async () => {
  const app = await launchTestApp({ isSignedIn: false });
  await renderApp(app);

  await pressWhenEnabled('Accept and continue');

  expect(app.store.getState().settings.disclaimerAcceptedAt).toBe('2027-01-10T17:00:00.000Z');
});

it.each(['Continue with e-mail', 'Use a passkey'])(
  'shows a dismissed disclaimer again on "%s"',
  async name => {
    await renderApp(await launchTestApp({ isSignedIn: false }));
    await pressWhenEnabled('Close');

    await pressWhenEnabled(name);

    expect(await screen.findByText(/It is not medical advice/)).toBeOnTheScreen();
  },
);

it('continues the chosen sign-in once the disclaimer is accepted', async () => {
  await renderApp(await launchTestApp({ isSignedIn: false }));
  await pressWhenEnabled('Close');
  await pressWhenEnabled('Continue with e-mail');

  await pressWhenEnabled('Accept and continue');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

it('says why it is shown after a 401', async () => {
  const app = await launchTestApp();
  app.store.dispatch(settingsChanged({ disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z' }));
  await renderApp(app);
  app.api.addRoute('get', '/me', () => refuseRequest(401, 'unauthorized'));

  await act(() => app.store.dispatch(synchronize()));

  expect(await screen.findByText(/^Your sign-in expired/)).toBeOnTheScreen();
});
