import { v4 as createUuid } from 'uuid';

import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { selectActiveExam } from '../exams/selectors';
import { mutationEnqueued } from '../outbox/slice';
import { selectReadiness } from '../progress/selectors';
import type { AppThunk } from '../types';
import { recordSubmittedAnswer } from './answerThunks';
import { findNextStep } from './nextStep';
import { runStarted } from './slice';
import { endPractice } from './stepThunks';
import type { EndReason, PracticeRun, UnavailableReason } from './types';

export type StartResult = 'started' | UnavailableReason;

type RunPlan = Pick<PracticeRun, 'kind' | 'focusDomainId' | 'queue' | 'targetCount'>;

function getUnavailableReason(endReason: EndReason, { queue }: RunPlan): UnavailableReason {
  if (endReason !== 'completed' && endReason !== 'endedByLearner') {
    return endReason;
  }
  return queue.length > 0 ? 'cacheEmpty' : 'nothingLeft';
}

/** Starts a run of the active exam, unless it would have no first step. */
export function startRun(plan: RunPlan): AppThunk<StartResult> {
  return (dispatch, getState) => {
    // The first step must not repeat a question that was submitted just before the app was closed.
    dispatch(recordSubmittedAnswer());
    const { now, localDate } = dispatch(updateClock());
    const state = getState();
    const run: PracticeRun = {
      ...plan,
      sessionId: createUuid(),
      examId: selectActiveExam(state).id,
      startedAt: now,
      localDate,
      queueIndex: 0,
      step: null,
      answers: [],
      grades: [],
      gradeUndo: null,
      initialMasteryByDomainId: Object.fromEntries(
        selectReadiness(state).domains.map(({ domainId, mastery }) => [domainId, mastery]),
      ),
      ending: null,
    };
    const firstStep = findNextStep(state, run);
    if ('endReason' in firstStep) {
      return getUnavailableReason(firstStep.endReason, plan);
    }

    dispatch(endPractice());
    dispatch(runStarted({ ...run, ...firstStep }));
    const { sessionId: id, examId, kind } = run;
    dispatch(
      mutationEnqueued({
        kind: 'createSession',
        session: { id, examId, kind, startedAt: formatIsoTime(now) },
      }),
    );
    return 'started';
  };
}
