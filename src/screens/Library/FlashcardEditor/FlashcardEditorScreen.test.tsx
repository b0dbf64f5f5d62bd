import { fireEventAsync, screen } from '@testing-library/react-native';

import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';

const LONG_CONTENT = { examId: 'pnle', domainId: null, front: 'Why?', back: 'x'.repeat(4_002) };

async function renderEditor(params = {}) {
  const app = await launchTestApp();
  await renderRoute(app, 'FlashcardEditor', params);
  return () => Object.values(app.store.getState().flashcards);
}

it('says at once that prefilled text is too long', async () => {
  await renderEditor({ initialContent: LONG_CONTENT });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is 2 characters too long. Shorten it to save.',
  );
});

it('keeps a draft that is too long instead of saving it', async () => {
  const listFlashcards = await renderEditor({ initialContent: LONG_CONTENT });

  await pressWhenEnabled('Save');

  expect(screen.getByDisplayValue(LONG_CONTENT.back)).toBeOnTheScreen();
  expect(listFlashcards()).toEqual([]);
});

it('rejects a front of only spaces', async () => {
  await renderEditor();
  await fireEventAsync.changeText(await screen.findByLabelText('Front'), '   ');

  await pressWhenEnabled('Save');

  expect(screen.getByText('Write something on the front.')).toBeOnTheScreen();
});

it('saves prefilled content under its own exam', async () => {
  const listFlashcards = await renderEditor({
    initialContent: { ...LONG_CONTENT, examId: 'let', back: 'Because.' },
  });

  await pressWhenEnabled('Save');

  expect(listFlashcards()).toMatchObject([{ examId: 'let', back: 'Because.' }]);
});
