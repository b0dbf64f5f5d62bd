import { launchTestApp } from '../../../test/launchTestApp';
import { addCustomSet } from '../../../test/libraryActions';
import { startCustomSet } from '../practice/queueThunks';
import { synchronize } from '../sync/thunks';
import { startTest } from '../testRuns/thunks';
import { selectActiveCustomSets, selectCustomSetPool } from './selectors';
import { deleteCustomSet, saveCustomSet } from './thunks';

it('renames a set on the server without creating another', async () => {
  const app = await launchTestApp();
  const customSet = addCustomSet(app);

  app.store.dispatch(saveCustomSet({ ...customSet, name: 'Renamed' }, customSet.id));
  await app.store.dispatch(synchronize());

  expect(Object.values(app.account.customSets)).toMatchObject([{ name: 'Renamed' }]);
});

it('keeps a set deleted after a sync', async () => {
  const app = await launchTestApp();
  const { id } = addCustomSet(app);

  app.store.dispatch(deleteCustomSet(id));
  await app.store.dispatch(synchronize());

  expect(selectActiveCustomSets(app.store.getState())).toEqual([]);
});

it("lists only the active exam's sets", async () => {
  const app = await launchTestApp();

  addCustomSet(app, { examId: 'let' });

  expect(selectActiveCustomSets(app.store.getState())).toEqual([]);
});

it('builds flashcards from the stem, key and rationale', async () => {
  const app = await launchTestApp();

  await app.store.dispatch(startCustomSet(addCustomSet(app, { mode: 'flashcards' })));

  expect(app.store.getState().practice.run.step).toMatchObject({
    front: 'Which drug should the nurse have ready?',
    back: 'Calcium gluconate',
    note: 'Thyroid surgery can injure the parathyroid glands.',
  });
});

it('draws from none of the 60 items of a running diagnostic', async () => {
  const { store } = await launchTestApp();

  await store.dispatch(startTest({ examId: 'pnle', kind: 'diagnostic' }));

  expect(selectCustomSetPool(store.getState()).bank).toHaveLength(90);
});
