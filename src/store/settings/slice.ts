import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userStateCleared } from '../actions';

/** Local wall-clock time. `hour` is 0 to 23. */
export interface ReminderTime {
  hour: number;
  minute: number;
}

/** Settings of the device. They apply before sign-in and to every account on it. */
export interface SettingsState {
  appearance: 'system' | 'light' | 'dark';
  disclaimerAcceptedAt: string | null;
  isCrashReportingEnabled: boolean;
  isHapticsEnabled: boolean;
  /** Lasts until sign-out, so the offer follows each sign-in by e-mail. */
  isPasskeyOfferDismissed: boolean;
  isReminderEnabled: boolean;
  reminderTime: ReminderTime;
}

const initialState: SettingsState = {
  appearance: 'system',
  disclaimerAcceptedAt: null,
  isCrashReportingEnabled: true,
  isHapticsEnabled: true,
  isPasskeyOfferDismissed: false,
  isReminderEnabled: false,
  reminderTime: { hour: 19, minute: 0 },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload: changes }: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, changes);
    },
    passkeyOfferDismissed(state) {
      state.isPasskeyOfferDismissed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(userStateCleared, state => {
      state.isPasskeyOfferDismissed = false;
    });
  },
});

export const { passkeyOfferDismissed, settingsChanged } = settingsSlice.actions;
