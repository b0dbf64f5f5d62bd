import { waitFor } from '@testing-library/react-native';

import { addAccountDataRoutes } from '../../../test/api/accountDataRoutes';
import { launchTestApp } from '../../../test/launchTestApp';
import { practiceQuestions } from '../../../test/studyActions';
import { getUserDatabaseName } from '../persistence/storageFormats';
import { synchronize } from '../sync/thunks';
import { deleteAccountAndLocalData, shareAccountExport } from './accountThunks';

async function launchWithUnsyncedAnswers() {
  const app = await launchTestApp();
  addAccountDataRoutes(app.api);
  app.device.setNetworkMode('unresponsive');
  await practiceQuestions(app, 3);
  return { ...app, userStorage: app.services.openStorage(getUserDatabaseName('user-bea')) };
}

it('exports the answers that were waiting in the outbox', async () => {
  const { device, services, store } = await launchWithUnsyncedAnswers();
  device.setNetworkMode('online');

  await store.dispatch(shareAccountExport());

  const [file] = services.fileExporter.shareFile.mock.lastCall;
  expect(JSON.parse(file.content).attempts).toHaveLength(3);
});

it('erases the stored state after deletion', async () => {
  const { device, store, userStorage } = await launchWithUnsyncedAnswers();
  device.setNetworkMode('online');

  await store.dispatch(deleteAccountAndLocalData());

  expect(await userStorage.getAllKeys()).toEqual([]);
});

it('stays signed in when the deletion does not reach the server', async () => {
  const { store } = await launchWithUnsyncedAnswers();

  await expect(store.dispatch(deleteAccountAndLocalData())).rejects.toThrow('Network Error');

  expect(store.getState().auth.status).toBe('signedIn');
});

it('keeps the stored state when the token expired before the deletion', async () => {
  const { api, device, store, userStorage } = await launchWithUnsyncedAnswers();
  api.accounts = {};
  device.setNetworkMode('online');

  await expect(store.dispatch(deleteAccountAndLocalData())).rejects.toThrow();

  expect(store.getState().auth.signOutReason).toBe('expired');
  expect(await userStorage.getAllKeys()).not.toEqual([]);
});

describe('after a deletion without a response', () => {
  /** The connection fails during `DELETE /me` and returns afterwards. */
  async function launchWithUnconfirmedDeletion() {
    const app = await launchTestApp();
    app.api.addRoute('delete', '/me', () => {
      app.device.setNetworkMode('unresponsive');
      throw new Error('Network Error');
    });
    await expect(app.store.dispatch(deleteAccountAndLocalData())).rejects.toThrow('Network Error');
    await app.store.dispatch(synchronize());
    app.device.setNetworkMode('online');
    return { ...app, userStorage: app.services.openStorage(getUserDatabaseName('user-bea')) };
  }

  it('erases the stored state when the retry receives a 401', async () => {
    const { api, store, userStorage } = await launchWithUnconfirmedDeletion();
    api.accounts = {};

    await expect(store.dispatch(deleteAccountAndLocalData())).rejects.toThrow();

    await waitFor(async () => expect(await userStorage.getAllKeys()).toEqual([]));
  });

  it('erases the stored state when the next launch receives a 401', async () => {
    const { api, device, userStorage } = await launchWithUnconfirmedDeletion();
    api.accounts = {};

    await device.launchApp();

    await waitFor(async () => expect(await userStorage.getAllKeys()).toEqual([]));
  });

  it('treats a 401 as expiry once the server has returned the user again', async () => {
    const { api, store } = await launchWithUnconfirmedDeletion();
    await store.dispatch(synchronize());
    api.accounts = {};

    await store.dispatch(synchronize());

    expect(store.getState().auth.signOutReason).toBe('expired');
  });
});
