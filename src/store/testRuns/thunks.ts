import { v4 as createUuid } from 'uuid';

import { clampValue, MAX_ANSWER_DURATION_MS, type Timestamp } from '../../../engine/src/index.ts';
import { createSession } from '../../services/api/sessionsApi';
import type { Session, SessionDetail } from '../../services/api/types';
import type { AnswerDraft } from '../../utils/answerDraft';
import { createChoiceOrder } from '../../utils/createChoiceOrder';
import { formatIsoTime, getLocalDate } from '../../utils/localDate';
import { choiceOrdersShown } from '../itemCache/slice';
import { mutationEnqueued } from '../outbox/slice';
import type { AppThunk } from '../types';
import { selectOpenTestRun } from './selectors';
import { testItemShown, testResponseChanged, testRunCreated } from './slice';
import { recordDiagnosticState } from './submissionThunks';
import {
  buildTestResponse,
  computeRemainingMs,
  estimateServerTime,
  isTestOpen,
  listTestDrafts,
} from './testRun';
import type { TestKind, TestRun } from './types';

export interface TestRequest {
  examId: string;
  kind: TestKind;
  /** Selects one section's paper instead of the full mock. */
  sectionCode?: string;
}

function buildTestRun(
  { session, items, serverTime }: SessionDetail,
  previousOrders: Record<string, string[]>,
  now: Timestamp,
): TestRun {
  const responsesByItemId = Object.fromEntries(
    session.answers.map(answer => [answer.itemId, buildTestResponse(answer)]),
  );
  const unansweredIndex = items.findIndex(item => !(item.id in responsesByItemId));
  return {
    session,
    items,
    choiceOrdersByItemId: Object.fromEntries(
      items.map(item => [item.id, createChoiceOrder(item.choices, previousOrders[item.id])]),
    ),
    responsesByItemId,
    currentItemIndex: unansweredIndex === -1 ? items.length - 1 : unansweredIndex,
    itemTimerStartedAt: now,
    clockOffsetMs: Date.parse(serverTime) - now,
    latestServerTime: Date.parse(serverTime),
    isReportPending: false,
  };
}

/**
 * Resumes the test that is open on this phone, or else starts or joins one online. The returned
 * session is already submitted if another device finished the diagnostic.
 */
export function startTest(request: TestRequest): AppThunk<Promise<Session>> {
  return async (dispatch, getState, { apiClient, clock, runOutboxUpload }) => {
    const openRun = selectOpenTestRun(getState(), request.examId, request.kind);
    if (openRun) {
      return openRun.session;
    }

    // The server draws unseen items first, so it needs every answer given so far.
    await runOutboxUpload();
    const detail = await createSession(apiClient, { ...request, id: createUuid() });
    const run = buildTestRun(detail, getState().itemCache.choiceOrdersByItemId, clock.now());
    dispatch(testRunCreated(run));
    dispatch(choiceOrdersShown(run.choiceOrdersByItemId));
    dispatch(recordDiagnosticState(run.session));
    return run.session;
  };
}

/** Moves to the item at `itemIndex` and starts timing it. A runner also calls it when it opens. */
export function showTestItem(sessionId: string, itemIndex: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(testItemShown({ sessionId, itemIndex, now: clock.now() }));
  };
}

/** Reads a mock's remaining time without changing the store, so that a tick renders no subscriber. */
export function getRemainingMs(sessionId: string): AppThunk<number> {
  return (_dispatch, getState, { clock }) => {
    const run = getState().testRuns[sessionId];
    return run ? computeRemainingMs(run, clock.now()) : 0;
  };
}

/** Stores the draft for `itemId`, unless the test is over. */
export function changeTestAnswer(sessionId: string, itemId: string, draft: AnswerDraft): AppThunk {
  return (dispatch, getState, { clock }) => {
    const run = getState().testRuns[sessionId];
    const now = clock.now();
    if (!run || !isTestOpen(run) || computeRemainingMs(run, now) === 0) {
      return;
    }

    const previousResponse = run.responsesByItemId[itemId];
    const msTaken = (previousResponse?.msTaken ?? 0) + now - run.itemTimerStartedAt;
    const response = {
      id: previousResponse?.id ?? createUuid(),
      itemId,
      draft,
      msTaken: clampValue(msTaken, 0, MAX_ANSWER_DURATION_MS),
      // Server time, because it is compared with the drafts of other devices.
      answeredAt: formatIsoTime(estimateServerTime(run, now)),
      localDate: getLocalDate(now),
    };
    dispatch(testResponseChanged({ sessionId, response, now }));
  };
}

/** Marks the session active. The response carries the drafts that another device has saved. */
export function requestServerDrafts(sessionId: string): AppThunk {
  return dispatch => {
    dispatch(mutationEnqueued({ kind: 'updateSession', sessionId, update: { state: 'active' } }));
  };
}

/** Uploads the drafts when the learner leaves a runner, so that another device can continue. */
export function saveTestDrafts(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const run = getState().testRuns[sessionId];
    if (!run || !isTestOpen(run)) {
      return;
    }
    const { kind, flagged } = run.session;
    const state = kind === 'diagnostic' ? 'paused' : 'active';
    dispatch(
      mutationEnqueued({
        kind: 'updateSession',
        sessionId,
        update: { state, answers: listTestDrafts(run), flagged },
      }),
    );
  };
}
