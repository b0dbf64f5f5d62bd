import { screen } from '@testing-library/react-native';

import { refuseRequest } from '../../../test/api/rows';
import { launchTestApp } from '../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../test/pressWhenEnabled';
import { renderRoute } from '../../../test/renderApp';
import { practiceQuestions } from '../../../test/studyActions';
import { getUserDatabaseName } from '../../store/persistence/storageFormats';
import { synchronize } from '../../store/sync/thunks';

const REJECTION_TEXT = /^1 change from this phone wasn't accepted/;

async function renderWithRejectedAnswer() {
  const app = await launchTestApp();
  app.api.addRoute('post', '/attempts', () => refuseRequest(422, 'validation_failed'));
  await practiceQuestions(app, 1);
  await app.store.dispatch(synchronize());
  await renderRoute(app, 'Main');
}

it('counts the answers that are saved offline', async () => {
  const app = await launchTestApp();
  app.device.setNetworkMode('offline');
  await practiceQuestions(app, 2);

  await renderRoute(app, 'Main');

  expect(screen.getByText('2 answers are saved on this phone.')).toBeOnTheScreen();
});

it('shows a failed write', async () => {
  const app = await launchTestApp();
  const storage = app.services.openStorage(getUserDatabaseName(app.account.user.id));
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await practiceQuestions(app, 1);

  await renderRoute(app, 'Main');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This phone can't save right now/);
});

it('counts rejected changes', async () => {
  await renderWithRejectedAnswer();

  expect(screen.getByText(REJECTION_TEXT)).toBeOnTheScreen();
});

it('hides rejected changes when dismissed', async () => {
  await renderWithRejectedAnswer();

  await pressWhenEnabled('Dismiss');

  expect(screen.queryByText(REJECTION_TEXT)).not.toBeOnTheScreen();
});
