import { pick } from '@react-native-documents/picker';

import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { csv: ['text/csv', 'text/comma-separated-values'], xlsx: 'application/xlsx' },
}));

const pickedDocument = {
  uri: 'content://documents/1',
  name: 'items.csv',
  size: 2048,
  type: 'text/csv',
};

it('offers every CSV and XLSX type', async () => {
  jest.mocked(pick).mockResolvedValue([pickedDocument]);

  await filePicker.pickSpreadsheet();

  expect(pick).toHaveBeenCalledWith({
    type: ['text/csv', 'text/comma-separated-values', 'application/xlsx'],
  });
});

it('appends the file to a multipart body by its URI', async () => {
  jest.mocked(pick).mockResolvedValue([pickedDocument]);
  const formData = { append: jest.fn() };
  const file = await filePicker.pickSpreadsheet();

  file.appendTo(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'content://documents/1',
    name: 'items.csv',
    type: 'text/csv',
  });
});

it('accepts a document without metadata', async () => {
  jest.mocked(pick).mockResolvedValue([{ ...pickedDocument, name: null, size: null, type: null }]);

  expect(await filePicker.pickSpreadsheet()).toMatchObject({
    fileName: 'spreadsheet',
    sizeBytes: 0,
  });
});

it('returns null when the picker is dismissed', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
