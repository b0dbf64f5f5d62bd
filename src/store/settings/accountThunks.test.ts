import { addAccountDataRoutes } from '../../../test/api/accountDataRoutes';
import { launchTestApp } from '../../../test/launchTestApp';
import { practiceQuestions } from '../../../test/studyActions';
import { getUserDatabaseName } from '../persistence/storageFormats';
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
