import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Confidence, Grade, Timestamp } from '../../../engine/src/index.ts';
import type { AnswerDraft } from '../../utils/answerDraft';
import { flashcardDeleted, flashcardSaved } from '../flashcards/slice';
import type {
  AnsweredStep,
  EndReason,
  GradeUndo,
  PracticeRun,
  PracticeStep,
  QuestionStep,
} from './types';

interface PracticeState {
  /** The current run, or the latest one for its summary. */
  run: PracticeRun | null;
}

const initialState: PracticeState = { run: null };

function getUnansweredStep({ run }: PracticeState): QuestionStep | null {
  if (run?.step?.type !== 'question') {
    return null;
  }
  return run.step.outcome === null && run.step.id !== run.submittedStepId ? run.step : null;
}

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    runStarted(state, { payload: run }: PayloadAction<PracticeRun>) {
      state.run = run;
    },
    /** Shifts the run's times, so that its durations leave out the time that the app was closed. */
    runResumed({ run }, { payload: now }: PayloadAction<Timestamp>) {
      if (run?.step?.type !== 'question') {
        return;
      }
      const idleMs = now - run.step.shownAt - (run.step.outcome?.msTaken ?? 0);
      run.startedAt += idleMs;
      run.step.shownAt += idleMs;
    },
    runEnded({ run }, { payload }: PayloadAction<{ reason: EndReason; endedAt: Timestamp }>) {
      if (!run) {
        return;
      }
      run.ending = payload;
      run.step = null;
      // A learner who ends the run had the chance to undo on the step after the grade.
      if (payload.reason === 'endedByLearner') {
        run.gradeUndo = null;
      }
    },
    stepShown({ run }, { payload }: PayloadAction<{ step: PracticeStep; queueIndex: number }>) {
      if (run) {
        Object.assign(run, payload);
      }
    },
    draftChanged(state, { payload: draft }: PayloadAction<AnswerDraft>) {
      const step = getUnansweredStep(state);
      if (step) {
        step.draft = draft;
      }
    },
    confidenceChanged(state, { payload: confidence }: PayloadAction<Confidence | null>) {
      const step = getUnansweredStep(state);
      if (step) {
        step.confidence = confidence;
      }
    },
    answerSubmitted({ run }, { payload: stepId }: PayloadAction<string>) {
      if (run) {
        run.submittedStepId = stepId;
        run.gradeUndo = null;
      }
    },
    questionAnswered({ run }, { payload: step }: PayloadAction<AnsweredStep>) {
      if (!run) {
        return;
      }
      run.step = step;
      run.answers.push(step);
      run.gradeUndo = null;
    },
    flashcardGraded({ run }, { payload }: PayloadAction<{ grade: Grade; gradeUndo: GradeUndo }>) {
      if (!run) {
        return;
      }
      run.grades.push(payload.grade);
      run.gradeUndo = payload.gradeUndo;
      if (payload.grade === 'again') {
        const { cardId, cardSource } = payload.gradeUndo.step;
        run.queue.push({ type: 'flashcard', cardId, cardSource, isRepeat: true });
      }
    },
    gradeUndone({ run }, { payload: newStepId }: PayloadAction<string>) {
      if (!run?.gradeUndo) {
        return;
      }
      if (run.grades.pop() === 'again') {
        run.queue.pop();
      }
      run.step = { ...run.gradeUndo.step, id: newStepId };
      run.queueIndex = run.gradeUndo.queueIndex;
      run.gradeUndo = null;
      run.ending = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(flashcardSaved, ({ run }, { payload: { id, domainId, front, back } }) => {
      if (run?.step?.type === 'flashcard' && run.step.cardId === id) {
        Object.assign(run.step, { domainId, front, back });
      }
    });
    builder.addCase(flashcardDeleted, ({ run }, { payload: flashcardId }) => {
      if (run?.gradeUndo?.step.cardId === flashcardId) {
        run.gradeUndo = null;
      }
    });
  },
});

export const {
  answerSubmitted,
  confidenceChanged,
  draftChanged,
  flashcardGraded,
  gradeUndone,
  questionAnswered,
  runEnded,
  runResumed,
  runStarted,
  stepShown,
} = practiceSlice.actions;
