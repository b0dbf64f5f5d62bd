import { screen, waitFor } from '@testing-library/react-native';

import type { NetworkMode } from '../../../../test/createTestDevice';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

async function renderEmptyCache(networkMode: NetworkMode) {
  const app = await launchTestApp();
  app.device.setNetworkMode(networkMode);
  return renderRoute(app, 'PracticeUnavailable', { reason: 'cacheEmpty' });
}

it('says that the cache is empty', async () => {
  await renderEmptyCache('offline');

  expect(
    screen.getByRole('heading', { name: "These questions aren't on your phone" }),
  ).toBeOnTheScreen();
});

it('says when a retry fails', async () => {
  await renderEmptyCache('offline');

  await pressWhenEnabled('Try again');

  expect(await screen.findByText(/^Still can't connect/)).toBeOnTheScreen();
});

it('returns to Home when a retry succeeds', async () => {
  const navigation = await renderEmptyCache('online');

  await pressWhenEnabled('Try again');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
});
