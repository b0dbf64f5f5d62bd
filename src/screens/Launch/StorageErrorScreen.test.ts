import { screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderApp } from '../../../test/renderApp';
import { getUserDatabaseName } from '../../store/persistence/storageFormats';

async function renderAfterFailedRead() {
  const { account, device, services } = await launchTestApp();
  const storage = services.openStorage(getUserDatabaseName(account.user.id));
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp(await device.launchApp());
}

it('says that the stored state could not be read', async () => {
  await renderAfterFailedRead();

  expect(
    screen.getByRole('heading', { name: "We couldn't open your saved work" }),
  ).toBeOnTheScreen();
});

it('opens Home after a successful retry', async () => {
  await renderAfterFailedRead();

  await pressWhenEnabled('Try again');

  expect(await screen.findByRole('button', { name: 'Start adaptive session' })).toBeOnTheScreen();
});
