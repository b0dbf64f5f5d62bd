import { deleteAccount, exportAccount } from '../../services/api/accountDataApi';
import { selectUser } from '../account/selectors';
import { refreshUser } from '../account/thunks';
import { deletionRequested } from '../accountDeletion/slice';
import { eraseLocalUserData } from '../auth/thunks';
import { selectLocalDate } from '../clock/selectors';
import { synchronize } from '../sync/thunks';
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
    // This proves that the token is valid, so a later 401 means deletion and not expiry.
    await dispatch(refreshUser());
    dispatch(deletionRequested());
    try {
      await deleteAccount(apiClient);
    } catch (error) {
      // A sync that began before the request can have cleared the record. A new one finds the outcome.
      dispatch(deletionRequested());
      void dispatch(synchronize());
      throw error;
    }
    await dispatch(eraseLocalUserData(userId));
  };
}
