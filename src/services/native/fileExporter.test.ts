import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { fileExporter } from './fileExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  fileName: 'handa.json',
  mimeType: 'application/json',
  content: '{}',
  encoding: 'utf8',
} as const;

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['handa.json', '/cache/exports/handa.json'],
  ['../my data#1.json', '/cache/exports/.._my_data_1.json'],
])('writes %p to %p', async (fileName, expectedPath) => {
  await fileExporter.shareFile({ ...file, fileName });

  expect(writeFile).toHaveBeenCalledWith(expectedPath, '{}', 'utf8');
});

it('opens the share sheet with the written file', async () => {
  await fileExporter.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/handa.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('rejects when the file cannot be written', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileExporter.shareFile(file)).rejects.toThrow('ENOSPC');
});

it('deletes the export directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await fileExporter.deleteExportedFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});

it('deletes nothing when no file was exported', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await fileExporter.deleteExportedFiles();

  expect(unlink).not.toHaveBeenCalled();
});
