import { fireEventAsync, screen } from '@testing-library/react-native';

import { findExam } from '../../../../test/api/rows';
import { launchEditorApp } from '../../../../test/launchEditorApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

async function editBlueprint(label: string, text: string) {
  const { app, rows } = await launchEditorApp();
  await renderRoute(app, 'EditorBlueprint', { examId: 'pnle' });
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  return { app, rows };
}

it('shows what a mock needs at the typed weight', async () => {
  await editBlueprint('Weight of Metabolism', '120');

  expect(screen.getByText('30 published · 15 needed')).toBeOnTheScreen();
});

it.each([
  ['Weight of Metabolism', '25', 'Weights must total 100%'],
  ['Near passing from', '50', 'Must exceed the one above'],
  ['Pass mark', '', 'Between 0 and 100'],
  ['Pass mark', '90', 'At least the pass mark'],
])('does not save with %s set to "%s"', async (label, text, expectedMessage) => {
  const { rows } = await editBlueprint(label, text);

  await pressWhenEnabled('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(rows.savedBlueprints).toEqual([]);
});

it("replaces another editor's blueprint after a confirmation", async () => {
  const { app, rows } = await editBlueprint('Pass mark', '72.5');
  findExam(app.api, 'pnle').passThreshold = 0.8;
  await pressWhenEnabled('Save');

  await pressWhenEnabled('Replace with mine');

  await screen.findByText('Blueprint saved');
  expect(rows.savedBlueprints).toMatchObject([{ passThreshold: 0.725 }]);
});
