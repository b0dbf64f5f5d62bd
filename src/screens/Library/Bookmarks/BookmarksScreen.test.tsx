import { screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { toggleBookmark } from '../../../store/bookmarks/thunks';

async function renderUncachedBookmark(networkMode) {
  const app = await launchTestApp();
  const { itemsById } = app.store.getState().itemCache;
  app.device.setNetworkMode(networkMode);
  app.store.dispatch(toggleBookmark(app.api.items.find(({ id }) => !(id in itemsById)).id, 'pnle'));
  await renderRoute(app, 'Bookmarks');
}

it('downloads a bookmarked question that is not on the phone', async () => {
  await renderUncachedBookmark('online');

  expect(await screen.findByRole('button', { name: /Not answered$/ })).toBeOnTheScreen();
});

it('offers a retry when that download fails', async () => {
  await renderUncachedBookmark('unresponsive');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('counts the missing questions while offline', async () => {
  await renderUncachedBookmark('offline');

  expect(
    await screen.findByText("1 bookmarked question isn't on this phone yet."),
  ).toBeOnTheScreen();
});

it('starts a run of the bookmarked questions', async () => {
  await renderUncachedBookmark('online');

  await pressWhenEnabled('Practice these');

  expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
});
