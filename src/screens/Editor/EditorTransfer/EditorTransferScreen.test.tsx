import { screen } from '@testing-library/react-native';

import { launchEditorApp } from '../../../../test/launchEditorApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { ApiError } from '../../../services/api/apiError';
import type { ImportResult } from '../../../services/api/editorApi';

const RESULT: ImportResult = {
  examIds: ['pnle'],
  createdCount: 0,
  updatedCount: 1,
  unchangedCount: 0,
  updatedPublishedCount: 1,
  draftIds: [],
  ignoredColumns: [],
  changes: [{ externalId: 'q1', stem: 'Which?', status: 'published', isNew: false }],
};

async function pickFile(handleImport: jest.Mock, sizeBytes = 0) {
  const { app } = await launchEditorApp();
  app.api.addRoute('post', '/items/import', ({ query }) => handleImport(query));
  jest
    .mocked(app.services.filePicker.pickSpreadsheet)
    .mockResolvedValue({ fileName: 'items.csv', sizeBytes, appendTo: jest.fn() });
  await renderRoute(app, 'EditorTransfer', { examId: 'pnle' });
  await pressWhenEnabled('Choose a file');
}

it('warns of changes to published questions after only a dry run', async () => {
  const handleImport = jest.fn().mockReturnValue(RESULT);

  await pickFile(handleImport);

  expect(await screen.findByText('1 published question will change.')).toBeOnTheScreen();
  expect(handleImport.mock.calls).toEqual([[{ isDryRun: true }]]);
});

it.each([
  [0, false],
  [1, true],
])(
  'after a preview with %i published changes sends canUpdatePublished %s',
  async (updatedPublishedCount, canUpdatePublished) => {
    const handleImport = jest.fn().mockReturnValue({ ...RESULT, updatedPublishedCount });
    await pickFile(handleImport);

    await pressWhenEnabled('Import 1 question');

    await screen.findByText('Import complete');
    expect(handleImport).toHaveBeenLastCalledWith({ canUpdatePublished });
  },
);

it('lists an invalid cell by row and column', async () => {
  const issues = [{ path: '7.Question I.D.', message: 'Row 3 has the same ID.' }];
  const error = new ApiError(422, {
    code: 'invalid_file',
    message: 'The file has 1 problem.',
    issues,
  });

  await pickFile(jest.fn().mockRejectedValue(error));

  expect(await screen.findByText('Row 7 · Question I.D.')).toBeOnTheScreen();
});

it('does not upload a file over the size limit', async () => {
  const handleImport = jest.fn();

  await pickFile(handleImport, 40_000_000);

  expect(await screen.findByText(/over 30 MB/)).toBeOnTheScreen();
  expect(handleImport).not.toHaveBeenCalled();
});
