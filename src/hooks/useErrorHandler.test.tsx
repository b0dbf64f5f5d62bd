import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { refuseRequest } from '../../test/api/rows';
import { launchTestApp } from '../../test/launchTestApp';
import { renderRoute } from '../../test/renderApp';
import { synchronize } from '../store/sync/thunks';

it.each([
  ['pro_required', 'Go further with Pro'],
  ['daily_limit_reached', 'Keep going with Pro'],
  ['editor_required', /This area is for content editors/],
])("answers a user's action that is refused with %s", async (code, expectedText) => {
  const app = await launchTestApp();
  app.api.addRoute('get', '/me/export', () => refuseRequest(403, code));
  await renderRoute(app, 'Settings');

  await fireEventAsync.press(await screen.findByRole('button', { name: /^Export my data/ }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens no Paywall when a background request is refused', async () => {
  const app = await launchTestApp();
  app.api.addRoute('get', '/progress', () => refuseRequest(403, 'pro_required'));
  const navigation = await renderRoute(app, 'Settings');

  await act(() => app.store.dispatch(synchronize()));

  expect(navigation.getCurrentRoute()?.name).toBe('Settings');
});
