import { createSlice } from '@reduxjs/toolkit';

import { userStateCleared } from '../actions';

interface AuthState {
  status: 'loading' | 'storageError' | 'signedOut' | 'signedIn';
  /** Why the server ended the last sign-in, so that Welcome can say why it is shown. */
  signOutReason: 'expired' | 'accountDeleted' | null;
}

const initialState: AuthState = { status: 'loading', signOutReason: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state) {
      state.status = 'signedIn';
      state.signOutReason = null;
    },
    signInExpired(state) {
      state.signOutReason = 'expired';
    },
    accountDeleted(state) {
      state.signOutReason = 'accountDeleted';
    },
    storageReadFailed(state) {
      state.status = 'storageError';
    },
  },
  extraReducers: builder => {
    builder.addCase(userStateCleared, state => {
      state.status = 'signedOut';
    });
  },
});

export const { accountDeleted, signedIn, signInExpired, storageReadFailed } = authSlice.actions;
