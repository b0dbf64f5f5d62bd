import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { FileExporter } from '../deviceTypes';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
/** Characters that could leave the directory or need escaping in a file URL. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]/g;

export const fileExporter: FileExporter = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const filePath = `${EXPORT_DIRECTORY}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_')}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(filePath, content, encoding);
    // The file is kept afterwards: on Android the receiving app reads it after this resolves.
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },

  async deleteExportedFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
