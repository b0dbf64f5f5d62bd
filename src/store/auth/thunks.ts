import { revokeToken } from '../../services/api/authApi';
import type { SignInResult } from '../../services/api/types';
import { userReceived } from '../account/slice';
import { userStateCleared } from '../actions';
import { updateClock } from '../clock/thunks';
import { DEVICE_DATABASE_NAME, getUserDatabaseName } from '../persistence/storageFormats';
import type { AppThunk } from '../types';
import { accountDeleted, signedIn, signInExpired, storageReadFailed } from './slice';

/** Loads the device's settings and the signed-in user's state. Needs no connection. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(updateClock());
    try {
      await context.devicePersistor.open(DEVICE_DATABASE_NAME);
      const credentials = await context.tokenStorage.getCredentials();
      if (credentials === null) {
        dispatch(userStateCleared());
        return;
      }
      await context.userPersistor.open(getUserDatabaseName(credentials.userId));
      context.apiClient.setToken(credentials.token);
      dispatch(signedIn());
    } catch (error) {
      context.crashReporter.recordError(error);
      dispatch(storageReadFailed());
    }
  };
}

/** Finishes a sign-in by code or passkey. */
export function completeSignIn({ token, user }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, tokenStorage, userPersistor }) => {
    await tokenStorage.saveCredentials({ userId: user.id, token });
    await userPersistor.open(getUserDatabaseName(user.id));
    apiClient.setToken(token);
    dispatch(userReceived(user));
    dispatch(signedIn());
  };
}

/** Removes the user from memory. The stored state, with its outbox, stays for the next sign-in. */
function unloadUser(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, queryClient, tokenStorage, userPersistor }) => {
    apiClient.setToken(null);
    const finalWrite = userPersistor.close();
    dispatch(userStateCleared());
    queryClient.clear();
    await Promise.all([finalWrite, tokenStorage.clearCredentials()]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, fileExporter }) => {
    // Sign-out works offline: a token that cannot be revoked is deleted here and expires there.
    revokeToken(apiClient).catch(() => undefined);
    await dispatch(unloadUser());
    await fileExporter.deleteExportedFiles();
  };
}

/** Signs out and erases what the phone stores for `userId`, after the account was deleted. */
export function eraseLocalUserData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileExporter, openStorage }) => {
    dispatch(accountDeleted());
    await dispatch(unloadUser());
    await openStorage(getUserDatabaseName(userId)).clear();
    await fileExporter.deleteExportedFiles();
  };
}

export function handleUnauthorized(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account, accountDeletion } = getState();
    if (account.user && accountDeletion.isUnconfirmed) {
      await dispatch(eraseLocalUserData(account.user.id));
      return;
    }
    dispatch(signInExpired());
    await dispatch(unloadUser());
  };
}
