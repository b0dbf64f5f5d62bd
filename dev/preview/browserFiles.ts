import type { FileExporter, FilePicker, PickedFile } from '../../src/services/deviceTypes';

/** Downloads the file in place of opening a share sheet. */
export const browserFileExporter: FileExporter = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const bytes =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
        : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteExportedFiles: async () => undefined,
};

function buildPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const browserFilePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.xlsx';
      input.onchange = () => resolve(input.files?.[0] ? buildPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
