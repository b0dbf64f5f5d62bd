import { createSlice } from '@reduxjs/toolkit';

import { userStateCleared } from '../actions';

interface AuthState {
  status: 'loading' | 'storageError' | 'signedOut' | 'signedIn';
  /** Whether the server ended the last sign-in, so that Welcome can say why it is shown. */
  hasSignInExpired: boolean;
}

const initialState: AuthState = { status: 'loading', hasSignInExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state) {
      state.status = 'signedIn';
      state.hasSignInExpired = false;
    },
    signInExpired(state) {
      state.hasSignInExpired = true;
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

export const { signedIn, signInExpired, storageReadFailed } = authSlice.actions;
