import { createSlice } from '@reduxjs/toolkit';

import { userReceived } from '../account/slice';

interface AccountDeletionState {
  /** Whether `DELETE /me` was sent and its outcome is unknown. A 401 then means that it succeeded. */
  isUnconfirmed: boolean;
}

const initialState: AccountDeletionState = { isUnconfirmed: false };

export const accountDeletionSlice = createSlice({
  name: 'accountDeletion',
  initialState,
  reducers: {
    deletionRequested(state) {
      state.isUnconfirmed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(userReceived, state => {
      state.isUnconfirmed = false;
    });
  },
});

export const { deletionRequested } = accountDeletionSlice.actions;
