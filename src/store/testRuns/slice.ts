import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clampValue, type Timestamp } from '../../../engine/src/index.ts';
import type { Session } from '../../services/api/types';
import { buildTestResponse, estimateServerTime, isTestOpen } from './testRun';
import type { TestResponse, TestRun } from './types';

type RunAction<Fields> = PayloadAction<{ sessionId: string } & Fields>;

/** Keyed by session id. */
const initialState: Record<string, TestRun> = {};

export const testRunsSlice = createSlice({
  name: 'testRuns',
  initialState,
  reducers: {
    /** Starting a test follows an upload, so the server holds the reports of the finished ones. */
    testRunCreated(state, { payload: newRun }: PayloadAction<TestRun>) {
      for (const run of Object.values(state)) {
        if (!isTestOpen(run)) {
          delete state[run.session.id];
        }
      }
      state[newRun.session.id] = newRun;
    },
    testItemShown(state, { payload }: RunAction<{ itemIndex: number; now: Timestamp }>) {
      const run = state[payload.sessionId];
      if (!run) {
        return;
      }
      run.currentItemIndex = clampValue(payload.itemIndex, 0, run.items.length - 1);
      run.itemTimerStartedAt = payload.now;
    },
    testResponseChanged(state, { payload }: RunAction<{ response: TestResponse; now: Timestamp }>) {
      const run = state[payload.sessionId];
      if (!run) {
        return;
      }
      run.responsesByItemId[payload.response.itemId] = payload.response;
      run.itemTimerStartedAt = payload.now;
    },
    testFlagToggled(state, { payload: { sessionId, itemId } }: RunAction<{ itemId: string }>) {
      const session = state[sessionId]?.session;
      if (!session) {
        return;
      }
      const otherIds = session.flagged.filter(flaggedId => flaggedId !== itemId);
      session.flagged = session.flagged.includes(itemId) ? otherIds : [...otherIds, itemId];
    },
    /** For each item, the later of the phone's draft and the server's is kept. */
    serverDraftsReceived(state, { payload: session }: PayloadAction<Session>) {
      const run = state[session.id];
      if (!run || !isTestOpen(run)) {
        return;
      }
      for (const answer of session.answers) {
        const response = run.responsesByItemId[answer.itemId];
        if (response && Date.parse(response.answeredAt) >= Date.parse(answer.answeredAt)) {
          continue;
        }
        run.responsesByItemId[answer.itemId] = buildTestResponse(answer);
      }
    },
    testSessionChanged(state, { payload: session }: PayloadAction<Session>) {
      const run = state[session.id];
      if (run) {
        run.session = session;
      }
    },
    mockExpired(state, { payload: sessionId }: PayloadAction<string>) {
      const run = state[sessionId];
      // The mock of a removed exam has no result to show.
      if (run?.session.result) {
        run.isReportPending = true;
      }
    },
    pendingReportOpened(state, { payload: sessionId }: PayloadAction<string>) {
      const run = state[sessionId];
      if (run) {
        run.isReportPending = false;
      }
    },
    /** If the device's clock was set back, the offset grows so that the countdown continues. */
    testClockRecorded(state, { payload: { sessionId, now } }: RunAction<{ now: Timestamp }>) {
      const run = state[sessionId];
      if (!run) {
        return;
      }
      run.latestServerTime = estimateServerTime(run, now);
      run.clockOffsetMs = run.latestServerTime - now;
    },
    serverClockMeasured(state, { payload: clockOffsetMs }: PayloadAction<number>) {
      for (const run of Object.values(state).filter(isTestOpen)) {
        run.clockOffsetMs = clockOffsetMs;
      }
    },
  },
});

export const {
  mockExpired,
  pendingReportOpened,
  serverClockMeasured,
  serverDraftsReceived,
  testClockRecorded,
  testFlagToggled,
  testItemShown,
  testResponseChanged,
  testRunCreated,
  testSessionChanged,
} = testRunsSlice.actions;
