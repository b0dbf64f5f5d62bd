import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mutation, OutboxEntry, RejectedEntry } from './types';

interface OutboxState {
  nextSequence: number;
  /** Keyed by sequence number. Integer keys iterate in ascending order, which is upload order. */
  pendingEntries: Record<number, OutboxEntry>;
  rejectedEntries: Record<number, RejectedEntry>;
}

const initialState: OutboxState = { nextSequence: 1, pendingEntries: {}, rejectedEntries: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    mutationEnqueued(state, { payload: mutation }: PayloadAction<Mutation>) {
      state.pendingEntries[state.nextSequence] = { sequence: state.nextSequence, mutation };
      state.nextSequence += 1;
    },
    batchAcknowledged(
      state,
      { payload }: PayloadAction<{ batch: OutboxEntry[]; rejectedEntries: RejectedEntry[] }>,
    ) {
      for (const { sequence } of payload.batch) {
        delete state.pendingEntries[sequence];
      }
      for (const entry of payload.rejectedEntries) {
        state.rejectedEntries[entry.sequence] = entry;
      }
    },
    rejectedEntriesDismissed(state) {
      state.rejectedEntries = {};
    },
  },
});

export const { batchAcknowledged, mutationEnqueued, rejectedEntriesDismissed } =
  outboxSlice.actions;
