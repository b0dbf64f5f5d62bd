import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEditorItem } from '../../../../test/api/editorRoutes';
import { buildItem } from '../../../../test/builders';
import { launchEditorApp } from '../../../../test/launchEditorApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

async function renderList() {
  const items = ['Digoxin', 'Insulin'].map(stem => buildEditorItem(buildItem({ id: stem, stem })));
  const { app } = await launchEditorApp({ items });
  await renderRoute(app, 'EditorItems', { examId: 'pnle' });
  await screen.findByText('2 questions');
  return items;
}

async function searchForInsulin() {
  await fireEventAsync.changeText(screen.getByRole('searchbox'), 'Insulin');
  await screen.findByText('1 question');
}

async function selectAllItems() {
  await pressWhenEnabled('Select');
  await pressWhenEnabled('Select all');
  await screen.findByText('2 selected');
}

it('hides the questions that a search does not match', async () => {
  await renderList();

  await searchForInsulin();

  expect(screen.queryByRole('button', { name: 'Digoxin, Draft' })).toBeNull();
});

it('retires only the selected question', async () => {
  const items = await renderList();
  await pressWhenEnabled('Select');
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Insulin, Draft' }));

  await pressWhenEnabled('Retire');
  await pressWhenEnabled('Retire now');

  await screen.findByRole('button', { name: 'Insulin, Retired' });
  expect(items.map(item => item.status)).toEqual(['draft', 'retired']);
});

it('publishes every match', async () => {
  await renderList();
  await selectAllItems();

  await pressWhenEnabled('Publish');
  await pressWhenEnabled('Publish now');

  expect(await screen.findByText('2 questions published')).toBeOnTheScreen();
});

it('drops the selection when the filter changes', async () => {
  await renderList();
  await selectAllItems();

  await searchForInsulin();

  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});
