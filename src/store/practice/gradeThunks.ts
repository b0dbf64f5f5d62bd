import { v4 as createUuid } from 'uuid';

import type { Grade } from '../../../engine/src/index.ts';
import { formatIsoTime } from '../../utils/localDate';
import { updateClock } from '../clock/thunks';
import { mutationEnqueued } from '../outbox/slice';
import { createCardSnapshot } from '../progress/cardSnapshot';
import { cardSnapshotRestored, studyEventsRecorded } from '../progress/slice';
import type { AppThunk } from '../types';
import { flashcardGraded, gradeUndone } from './slice';
import { advancePractice } from './stepThunks';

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
