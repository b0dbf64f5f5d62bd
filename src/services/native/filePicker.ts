import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import type { FilePicker, PickedFile } from '../deviceTypes';

/** `types.csv` is a list on Android and a single type on iOS. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx].flat();

/** An Android document provider may omit the name, size and type. */
function convertDocument({ uri, name, size, type }: DocumentPickerResponse): PickedFile {
  const fileName = name ?? 'spreadsheet';
  return {
    fileName,
    sizeBytes: size ?? 0,
    appendTo(formData, fieldName) {
      formData.append(fieldName, { uri, name: fileName, type: type ?? 'application/octet-stream' });
    },
  };
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [pickedDocument] = await pick({ type: SPREADSHEET_TYPES });
      return convertDocument(pickedDocument);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
