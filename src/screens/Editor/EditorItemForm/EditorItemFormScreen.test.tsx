import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEditorItem } from '../../../../test/api/editorRoutes';
import { refuseRequest } from '../../../../test/api/rows';
import { buildItem } from '../../../../test/builders';
import { launchEditorApp } from '../../../../test/launchEditorApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

async function renderForm() {
  const storedItem = buildEditorItem(buildItem());
  const { app } = await launchEditorApp({ items: [storedItem] });
  await renderRoute(app, 'EditorItemForm', { examId: 'pnle', item: { ...storedItem } });
  await screen.findByLabelText('Question');
  return { app, storedItem };
}

function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function saveDraft() {
  await pressWhenEnabled('Save');
  await screen.findByText('Saved as a draft');
}

async function causeConflict() {
  const { storedItem } = await renderForm();
  await typeText('Question', 'My stem');
  storedItem.revision = 2;
  storedItem.content = { ...storedItem.content, stem: 'Their stem', rationale: 'Their rationale' };
  await pressWhenEnabled('Save');
  return storedItem;
}

it('refuses to save once the correct choice is removed', async () => {
  const { storedItem } = await renderForm();
  await pressWhenEnabled('Remove choice B');

  await pressWhenEnabled('Save');

  expect(screen.getByRole('alert', { name: /not among the choices/ })).toBeOnTheScreen();
  expect(storedItem.revision).toBe(1);
});

it('refuses to save two identical choices', async () => {
  const { storedItem } = await renderForm();
  await typeText('Choice A', 'Calcium');
  await typeText('Choice B', 'Calcium ');

  await pressWhenEnabled('Save');

  expect(screen.getByText('This is the same as an earlier choice.')).toBeOnTheScreen();
  expect(storedItem.revision).toBe(1);
});

it('does not make a new choice correct when it takes the letter of the removed key', async () => {
  await renderForm();
  await pressWhenEnabled('Remove choice B');

  await pressWhenEnabled('Add a choice');

  expect(screen.getByRole('radio', { name: 'Choice B is correct' })).not.toBeChecked();
});

it('saves several keys for a multiple-select question', async () => {
  const { storedItem } = await renderForm();
  await pressWhenEnabled('Multiple', 'radio');
  await pressWhenEnabled('Choice A is correct', 'checkbox');

  await saveDraft();

  expect(storedItem.content).toMatchObject({ type: 'multi', correctKeys: ['A', 'B'] });
});

it('saves a numeric answer of 0 without choices', async () => {
  const { storedItem } = await renderForm();
  await pressWhenEnabled('Numeric', 'radio');
  await typeText('Correct value', '0');

  await saveDraft();

  expect(storedItem.content).toMatchObject({
    numericAnswer: 0,
    tolerance: 0,
    choices: [],
    correctKeys: [],
  });
});

it('keeps the choices while another type is selected', async () => {
  await renderForm();
  await pressWhenEnabled('Numeric', 'radio');

  await pressWhenEnabled('Single', 'radio');

  expect(screen.getByLabelText('Choice B')).toHaveDisplayValue('Calcium gluconate');
});

it('creates a draft', async () => {
  const { app, rows } = await launchEditorApp();
  await renderRoute(app, 'EditorItemForm', { examId: 'pnle' });
  await pressWhenEnabled(/^Subject/);
  await pressWhenEnabled(/^Metabolism/, 'radio');
  await pressWhenEnabled('Numeric', 'radio');
  await typeText('Question', 'How many?');
  await typeText('Correct value', '-1/4');
  await typeText('Rationale', 'Because.');

  await saveDraft();

  expect(rows.items).toMatchObject([
    { status: 'draft', content: { domainId: 'pnle-d4', numericAnswer: -0.25 } },
  ]);
});

it('keeps the text when saving fails', async () => {
  const { app } = await renderForm();
  app.api.addRoute('put', '/items/{id}', () => refuseRequest(500, 'internal_error'));
  await typeText('Question', 'My stem');

  await pressWhenEnabled('Save');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('My stem');
});

it("saves the editor's changes on top of a conflicting edit", async () => {
  const storedItem = await causeConflict();

  await pressWhenEnabled('Keep my changes');
  await saveDraft();

  expect(storedItem.content).toMatchObject({ stem: 'My stem', rationale: 'Their rationale' });
});

it('asks before discarding merged changes', async () => {
  await causeConflict();
  await pressWhenEnabled('Keep my changes');

  await pressWhenEnabled('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it("loads the other editor's version on request", async () => {
  await causeConflict();

  await pressWhenEnabled('Discard mine, use theirs');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Their stem');
});
