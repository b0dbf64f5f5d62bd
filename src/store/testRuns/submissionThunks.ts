import { computeReadiness, scoreTest } from '../../../engine/src/index.ts';
import { getSession } from '../../services/api/sessionsApi';
import type { Session, SessionAnswer, SessionResult } from '../../services/api/types';
import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { selectEnrolledExam } from '../exams/selectors';
import { enrollmentChanged } from '../exams/slice';
import { itemsCached } from '../itemCache/slice';
import { mutationEnqueued } from '../outbox/slice';
import { buildAttemptEvent } from '../progress/attemptEvent';
import { progressDiverged, studyEventsRecorded } from '../progress/slice';
import type { AppThunk, RootState } from '../types';
import { selectOpenTestRuns } from './selectors';
import { mockExpired, serverDraftsReceived, testClockRecorded, testSessionChanged } from './slice';
import {
  computeRemainingMs,
  estimateServerTime,
  isTestOpen,
  listTestAnswers,
  listTestDrafts,
} from './testRun';
import type { TestRun } from './types';

/** A running mock's clock is stored this often, which bounds what setting the clock back gains. */
const CLOCK_RECORD_INTERVAL_MS = 5_000;

export function recordDiagnosticState({ id, examId, kind, state }: Session): AppThunk {
  return dispatch => {
    if (kind !== 'diagnostic') {
      return;
    }
    const diagnosticState = state === 'submitted' ? 'done' : 'inProgress';
    dispatch(enrollmentChanged({ examId, diagnosticSessionId: id, diagnosticState }));
  };
}

/** `state` must already include the test's attempts. Null if the exam was removed meanwhile. */
function computeResult(
  state: RootState,
  { session, items }: TestRun,
  answers: SessionAnswer[],
): SessionResult | null {
  const enrolledExam = selectEnrolledExam(state, session.examId);
  if (!enrolledExam) {
    return null;
  }
  const { exam: blueprint, bank, progress } = enrolledExam;
  const { estimatedScore, forecast } = computeReadiness({
    blueprint,
    bank,
    progress,
    now: state.clock.now,
  });
  const passProbability = forecast?.passProbability ?? null;
  return { ...scoreTest({ blueprint, items, answers, passProbability }), estimatedScore };
}

/** Keeps the test's current items, so that the reviews it creates work offline. */
function cacheTestItems({ session, items }: TestRun): AppThunk {
  return (dispatch, getState) => {
    const bank = getState().itemIndexes[session.examId]?.items ?? [];
    const revisionsById = new Map(bank.map(({ id, revision }) => [id, revision]));
    dispatch(itemsCached(items.filter(({ id, revision }) => revisionsById.get(id) === revision)));
  };
}

/** Scores the test on the phone and enqueues the submission. Needs no connection. */
export function submitTest(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const run = getState().testRuns[sessionId];
    if (!run || !isTestOpen(run)) {
      return;
    }
    const { examId, kind, endsAt, flagged } = run.session;
    const serverTime = estimateServerTime(run, dispatch(updateClock()).now);
    const submittedAt = formatIsoTime(
      endsAt ? Math.min(serverTime, Date.parse(endsAt)) : serverTime,
    );
    const answers = listTestAnswers(run);
    const update = {
      state: 'submitted' as const,
      answers: listTestDrafts(run),
      flagged,
      submittedAt,
    };

    const events = answers.flatMap(answer => {
      const item = run.items.find(({ id }) => id === answer.itemId);
      return item ? [buildAttemptEvent(item, answer, kind)] : [];
    });
    dispatch(studyEventsRecorded({ examId, events }));
    const result = computeResult(getState(), run, answers);
    const session = {
      ...run.session,
      ...update,
      answers,
      result,
      score: result?.score ?? null,
      band: result?.band ?? null,
    };
    dispatch(testSessionChanged(session));
    dispatch(recordDiagnosticState(session));
    dispatch(cacheTestItems(run));
    dispatch(mutationEnqueued({ kind: 'updateSession', sessionId, update }));
  };
}

/** Submits every mock whose time has run out, and stores the clock of the others. */
export function enforceMockDeadlines(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.now();
    for (const run of selectOpenTestRuns(getState())) {
      const { id: sessionId, kind } = run.session;
      if (kind !== 'mock') {
        continue;
      }
      const elapsedMs = now + run.clockOffsetMs - run.latestServerTime;
      if (computeRemainingMs(run, now) === 0) {
        dispatch(submitTest(sessionId));
        dispatch(mockExpired(sessionId));
      } else if (elapsedMs < 0 || elapsedMs >= CLOCK_RECORD_INTERVAL_MS) {
        dispatch(testClockRecorded({ sessionId, now }));
      }
    }
  };
}

/** Merges the server's drafts, or takes its submission in place of the phone's: the first wins. */
export function acceptServerSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    const run = getState().testRuns[session.id];
    if (!run) {
      return;
    }
    if (session.state !== 'submitted') {
      dispatch(serverDraftsReceived(session));
      return;
    }
    // The stored submission can hold another device's answers, in addition to or in place of these.
    if (!isTestOpen(run)) {
      dispatch(progressDiverged());
    }
    dispatch(testSessionChanged(session));
    dispatch(recordDiagnosticState(session));
  };
}

/** Closes this phone's copy of each diagnostic that another device has submitted. */
export function closeFinishedDiagnostics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const state = getState();
    for (const { session } of selectOpenTestRuns(state)) {
      const enrollment = state.exams.enrollmentsByExamId[session.examId];
      if (session.kind !== 'diagnostic' || enrollment?.diagnosticState !== 'done') {
        continue;
      }
      const detail = await getSession(apiClient, session.id);
      dispatch(acceptServerSession(detail.session));
    }
  };
}
