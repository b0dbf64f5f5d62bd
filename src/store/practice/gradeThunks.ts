import { v4 as createUuid } from 'uuid';

import {
  clampValue,
  getReviewCard,
  type Grade,
  MAX_ANSWER_DURATION_MS,
} from '../../../engine/src/index.ts';
import type { AttemptUpload } from '../../services/api/types';
import { parseAnswerDraft } from '../../utils/answerDraft';
import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { choiceOrdersShown } from '../itemCache/slice';
import { mutationEnqueued } from '../outbox/slice';
import { buildAttemptEvent } from '../progress/attemptEvent';
import { createCardSnapshot } from '../progress/cardSnapshot';
import { cardSnapshotRestored, studyEventsRecorded } from '../progress/slice';
import type { AppThunk } from '../types';
import { flashcardGraded, gradeUndone, questionAnswered } from './slice';
import { advancePractice } from './stepThunks';
import type { QuestionOutcome } from './types';

/** Grades the current draft on the phone. Returns null if there is nothing to submit. */
export function checkAnswer(): AppThunk<QuestionOutcome | null> {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    if (run?.step?.type !== 'question' || run.step.outcome !== null) {
      return null;
    }
    const { examId, step } = run;
    const { item } = step;
    const answer = parseAnswerDraft(item.type, step.draft);
    if (answer === null) {
      return null;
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
    return outcome;
  };
}

/** Grades the current flashcard and shows the next step. */
export function gradeFlashcard(grade: Grade): AppThunk {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    const progress = run && getState().progress.byExamId[run.examId];
    if (run?.step?.type !== 'flashcard' || run.step.isRepeat || !progress) {
      return;
    }

    const { examId, queueIndex, step } = run;
    const { now, localDate } = dispatch(updateClock());
    const snapshot = createCardSnapshot(progress, step.cardId, localDate);
    const fields = {
      id: step.id,
      cardId: step.cardId,
      cardSource: step.cardSource,
      grade,
      localDate,
    };
    dispatch(
      studyEventsRecorded({
        examId,
        events: [{ ...fields, kind: 'flashcardGrade', occurredAt: now }],
      }),
    );
    dispatch(
      mutationEnqueued({
        kind: 'flashcardGrade',
        grade: { ...fields, examId, gradedAt: formatIsoTime(now) },
      }),
    );
    dispatch(flashcardGraded({ grade, gradeUndo: { step, queueIndex, snapshot } }));
    dispatch(advancePractice());
  };
}

/** Reverts the latest flashcard grade and shows that card again, even if the grade ended the run. */
export function undoLastGrade(): AppThunk {
  return (dispatch, getState) => {
    const { run } = getState().practice;
    if (!run?.gradeUndo) {
      return;
    }
    dispatch(cardSnapshotRestored({ examId: run.examId, snapshot: run.gradeUndo.snapshot }));
    dispatch(mutationEnqueued({ kind: 'undoFlashcardGrade', gradeId: run.gradeUndo.step.id }));
    dispatch(gradeUndone(createUuid()));
  };
}
