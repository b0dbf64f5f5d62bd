import {
  getEntitlement,
  getUser,
  updateUser,
  type UserUpdate,
} from '../../services/api/accountApi';
import type { AppThunk } from '../types';
import { entitlementReceived, userReceived } from './slice';

export function updateProfile(update: UserUpdate): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(userReceived(await updateUser(apiClient, update)));
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(entitlementReceived(await getEntitlement(apiClient)));
  };
}

export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const user = await getUser(apiClient);
    dispatch(userReceived(user));

    // The disclaimer is accepted before sign-in, when there is no account to record it on.
    const { disclaimerAcceptedAt } = getState().settings;
    if (user.disclaimerAcceptedAt === null && disclaimerAcceptedAt !== null) {
      await dispatch(updateProfile({ disclaimerAcceptedAt }));
    }
  };
}
