import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../components/organisms/toast/useToast';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { useServices } from '../../../../hooks/useServices';
import { ApiError, getErrorCode } from '../../../../services/api/apiError';
import type { ImportResult } from '../../../../services/api/editorApi';
import type { PickedFile } from '../../../../services/deviceTypes';
import { useImportItems } from '../../hooks/useSpreadsheets';

export type ImportStep =
  | { name: 'start' }
  | { name: 'checking'; file: PickedFile }
  | { name: 'refused'; file: PickedFile; error: Error }
  | { name: 'preview' | 'done'; file: PickedFile; result: ImportResult };

export interface ImportFlow {
  step: ImportStep;
  isImporting: boolean;
  pickFile(): void;
  checkFile(file: PickedFile): void;
  importFile(file: PickedFile, preview: ImportResult): void;
  resetFlow(): void;
}

/** A file is sent twice: as a dry run for the preview, then to be saved. */
export function useImportFlow(maxFileBytes = Infinity): ImportFlow {
  const { t } = useTranslation('editor');
  const { filePicker } = useServices();
  const { showToast } = useToast();
  const handleError = useErrorHandler();
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);
  const previewRequest = useImportItems();
  const importRequest = useImportItems();

  function checkFile(file: PickedFile): void {
    setPickedFile(file);
    importRequest.reset();
    // A size that Android omits is 0, and the server then enforces the limit.
    if (file.sizeBytes <= maxFileBytes) {
      previewRequest.mutate({ file, isDryRun: true });
    }
  }

  function importFile(file: PickedFile, preview: ImportResult): void {
    function handleImportError(error: Error): void {
      if (getErrorCode(error) !== 'conflict') {
        return handleError(error);
      }
      showToast({ message: t('transfer.stalePreview') });
      checkFile(file);
    }
    importRequest.mutate(
      { file, canUpdatePublished: preview.updatedPublishedCount > 0 },
      { onError: handleImportError },
    );
  }

  function getStep(file: PickedFile): ImportStep {
    if (file.sizeBytes > maxFileBytes) {
      const message = `sizeBytes must be at most ${maxFileBytes}, received ${file.sizeBytes}`;
      return {
        name: 'refused',
        file,
        error: new ApiError(413, { code: 'payload_too_large', message }),
      };
    }
    if (importRequest.data) {
      return { name: 'done', file, result: importRequest.data };
    }
    if (previewRequest.data) {
      return { name: 'preview', file, result: previewRequest.data };
    }
    if (previewRequest.error) {
      return { name: 'refused', file, error: previewRequest.error };
    }
    return { name: 'checking', file };
  }

  return {
    step: pickedFile ? getStep(pickedFile) : { name: 'start' },
    isImporting: importRequest.isPending,
    pickFile() {
      filePicker
        .pickSpreadsheet()
        .then(file => file && checkFile(file))
        .catch(handleError);
    },
    checkFile,
    importFile,
    resetFlow: () => setPickedFile(null),
  };
}
