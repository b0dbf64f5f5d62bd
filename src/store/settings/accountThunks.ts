import { deleteAccount, exportAccount } from '../../services/api/accountDataApi';
import { selectUser } from '../account/selectors';
import { eraseLocalUserData } from '../auth/thunks';
import { selectLocalDate } from '../clock/selectors';
import type { AppThunk } from '../types';

const JSON_INDENT_WIDTH = 2;

/** Uploads the outbox first, so that the file also holds what was only on this phone. */
export function shareAccountExport(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { apiClient, fileExporter, runOutboxUpload }) => {
    await runOutboxUpload();
    const accountExport = await exportAccount(apiClient);
    await fileExporter.shareFile({
      fileName: `handa-export-${selectLocalDate(getState())}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(accountExport, null, JSON_INDENT_WIDTH),
      encoding: 'utf8',
    });
  };
}

export function deleteAccountAndLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const userId = selectUser(getState()).id;
    await deleteAccount(apiClient);
    await dispatch(eraseLocalUserData(userId));
  };
}
