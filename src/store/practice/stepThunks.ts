import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { mutationEnqueued } from '../outbox/slice';
import type { AppThunk } from '../types';
import { recordSubmittedAnswer } from './answerThunks';
import { findNextStep } from './nextStep';
import { countResults } from './runResults';
import { runEnded, stepShown } from './slice';
import type { EndReason } from './types';

export function endPractice(reason: EndReason = 'endedByLearner'): AppThunk {
  return (dispatch, getState) => {
    dispatch(recordSubmittedAnswer());
    const { run } = getState().practice;
    if (!run || run.ending) {
      return;
    }
    const { now } = dispatch(updateClock());
    const hasResults = countResults(run) > 0;
    dispatch(
      mutationEnqueued({
        kind: 'updateSession',
        sessionId: run.sessionId,
        update: hasResults
          ? { state: 'submitted', submittedAt: formatIsoTime(now) }
          : { state: 'abandoned' },
      }),
    );
    dispatch(runEnded({ reason, endedAt: now }));
  };
}

/** Shows the next step or ends the run. An unanswered question is never skipped. */
export function advancePractice(): AppThunk {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    if (!run?.step || (run.step.type === 'question' && run.step.outcome === null)) {
      return;
    }
    dispatch(updateClock());
    const nextStep = findNextStep(getState(), run);
    if ('endReason' in nextStep) {
      dispatch(endPractice(nextStep.endReason));
    } else {
      dispatch(stepShown(nextStep));
    }
  };
}
