import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate, Timestamp } from '../../../engine/src/index.ts';

/** The latest reading of the device's clock, so that selectors stay pure. */
export interface ClockState {
  now: Timestamp;
  localDate: LocalDate;
}

const initialState: ClockState = { now: 0, localDate: '1970-01-01' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockUpdated: (_state, { payload }: PayloadAction<ClockState>) => payload,
  },
});

export const { clockUpdated } = clockSlice.actions;
