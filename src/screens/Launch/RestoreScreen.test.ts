import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/createTestDevice';
import { launchTestApp } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderApp } from '../../../test/renderApp';

async function renderFailedRestore() {
  const { account, api } = await launchTestApp();
  const device = createTestDevice(api, account.user);
  device.setNetworkMode('unresponsive');
  await renderApp(await device.launchApp());
  return device;
}

it('says that the account could not be downloaded', async () => {
  await renderFailedRestore();

  expect(screen.getByRole('heading', { name: "We couldn't load your account" })).toBeOnTheScreen();
});

it('opens Home after a successful retry', async () => {
  const device = await renderFailedRestore();
  device.setNetworkMode('online');

  await pressWhenEnabled('Try again');

  expect(await screen.findByRole('button', { name: 'Start adaptive session' })).toBeOnTheScreen();
});

it('signs out without a connection', async () => {
  const device = await renderFailedRestore();

  await pressWhenEnabled('Sign out');

  expect(await device.services.tokenStorage.getCredentials()).toBeNull();
});
