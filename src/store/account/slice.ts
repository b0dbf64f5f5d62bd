import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement, User } from '../../services/api/types';

interface AccountState {
  user: User | null;
  /** The last known entitlement. It holds offline until its `expiresAt`. */
  entitlement: Entitlement | null;
  /** Whether this phone has downloaded the account's state at least once. */
  isRestored: boolean;
}

const initialState: AccountState = { user: null, entitlement: null, isRestored: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userReceived(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    entitlementReceived(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      state.entitlement = entitlement;
    },
    accountRestored(state) {
      state.isRestored = true;
    },
  },
});

export const { accountRestored, entitlementReceived, userReceived } = accountSlice.actions;
