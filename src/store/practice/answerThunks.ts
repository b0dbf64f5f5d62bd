import { clampValue, getReviewCard, MAX_ANSWER_DURATION_MS } from '../../../engine/src/index.ts';
import type { AttemptUpload } from '../../services/api/types';
import { parseAnswerDraft } from '../../utils/answerDraft';
import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { choiceOrdersShown } from '../itemCache/slice';
import { mutationEnqueued } from '../outbox/slice';
import { buildAttemptEvent } from '../progress/attemptEvent';
import { studyEventsRecorded } from '../progress/slice';
import type { AppThunk } from '../types';
import { questionAnswered } from './slice';

/** Grades the current draft on the phone. Does nothing if there is no answer to record. */
export function checkAnswer(): AppThunk {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    if (run?.step?.type !== 'question' || run.step.outcome !== null) {
      return;
    }
    const { examId, step } = run;
    const { item } = step;
    const answer = parseAnswerDraft(item.type, step.draft);
    if (answer === null) {
      return;
    }

    const { now, localDate } = dispatch(updateClock());
    const attempt: AttemptUpload = {
      id: step.id,
      sessionId: run.sessionId,
      itemId: item.id,
      itemRevision: item.revision,
      difficulty: item.difficulty,
      answer,
      msTaken: clampValue(now - step.shownAt, 0, MAX_ANSWER_DURATION_MS),
      confidence: step.confidence,
      answeredAt: formatIsoTime(now),
      localDate,
    };
    const event = buildAttemptEvent(item, attempt, run.kind);
    dispatch(studyEventsRecorded({ examId, events: [event] }));
    dispatch(mutationEnqueued({ kind: 'attempt', attempt }));
    dispatch(choiceOrdersShown({ [item.id]: step.choiceOrder }));

    const progress = getState().progress.byExamId[examId];
    const card = progress && getReviewCard(progress, item.id);
    const outcome = {
      answer,
      isCorrect: event.isCorrect,
      msTaken: attempt.msTaken,
      reviewDueAt: card?.dueAt ?? null,
    };
    dispatch(questionAnswered({ ...step, outcome }));
  };
}

/** Records the current answer if it is submitted and not recorded yet. */
export function recordSubmittedAnswer(): AppThunk {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    if (run?.step && run.step.id === run.submittedStepId) {
      dispatch(checkAnswer());
    }
  };
}
