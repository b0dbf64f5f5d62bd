import { launchTestApp } from '../../../test/launchTestApp';
import { synchronize } from '../sync/thunks';
import { selectBookmarkedItemIds } from './selectors';
import { toggleBookmark } from './thunks';

it('uploads a bookmark that was made offline', async () => {
  const { account, device, store } = await launchTestApp();
  device.setNetworkMode('offline');
  store.dispatch(toggleBookmark('pnle-item-3', 'pnle'));

  device.setNetworkMode('online');
  await store.dispatch(synchronize());

  expect(account.bookmarks['pnle-item-3']).toMatchObject({ examId: 'pnle' });
});

it('removes a bookmark on the second toggle', async () => {
  const { store } = await launchTestApp();
  store.dispatch(toggleBookmark('pnle-item-3', 'pnle'));

  store.dispatch(toggleBookmark('pnle-item-3', 'pnle'));
  await store.dispatch(synchronize());

  expect(selectBookmarkedItemIds(store.getState())).toEqual([]);
});

it('lists the newest bookmark first', async () => {
  const { clock, store } = await launchTestApp();
  store.dispatch(toggleBookmark('pnle-item-1', 'pnle'));
  clock.advanceTime(1_000);

  store.dispatch(toggleBookmark('pnle-item-2', 'pnle'));

  expect(selectBookmarkedItemIds(store.getState())).toEqual(['pnle-item-2', 'pnle-item-1']);
});

it('leaves out an item that is no longer published', async () => {
  const { store } = await launchTestApp();

  store.dispatch(toggleBookmark('retired-item', 'pnle'));

  expect(selectBookmarkedItemIds(store.getState())).toEqual([]);
});
