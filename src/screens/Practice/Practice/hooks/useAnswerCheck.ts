import { useCallback, useEffect, useMemo } from 'react';

import { gradeAnswer } from '../../../../../engine/src/index.ts';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { recordSubmittedAnswer } from '../../../../store/practice/answerThunks';
import { selectPracticeRun } from '../../../../store/practice/selectors';
import { answerSubmitted } from '../../../../store/practice/slice';
import type { QuestionOutcome, QuestionStep } from '../../../../store/practice/types';
import { parseAnswerDraft } from '../../../../utils/answerDraft';
import { runAfterNextFrame } from '../../../../utils/runAfterNextFrame';

export type Verdict = Pick<QuestionOutcome, 'answer' | 'isCorrect'>;

interface AnswerCheck {
  /** The draft's verdict, known before it is submitted. Null while the draft holds no answer. */
  verdict: Verdict | null;
  isSubmitted: boolean;
  submitAnswer(): void;
}

/**
 * Reports a submission in the frame after the press, and records the answer after that frame.
 * Recording updates progress, starts the upload and, once a day, refits the forgetting curve.
 */
export function useAnswerCheck({ id, item, draft, outcome }: QuestionStep): AnswerCheck {
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();
  const isSubmitted = useAppSelector(state => selectPracticeRun(state)?.submittedStepId === id);

  useEffect(() => {
    if (isSubmitted) {
      runAfterNextFrame(() => dispatch(recordSubmittedAnswer()));
    }
  }, [dispatch, isSubmitted]);

  const verdict = useMemo(() => {
    const answer = parseAnswerDraft(item.type, draft);
    return answer === null ? null : { answer, isCorrect: gradeAnswer(item, answer) };
  }, [draft, item]);

  const submitAnswer = useCallback(() => {
    dispatch(answerSubmitted(id));
    triggerHaptic(verdict?.isCorrect ? 'success' : 'error');
  }, [dispatch, id, triggerHaptic, verdict]);

  return { verdict, isSubmitted: isSubmitted || outcome !== null, submitAnswer };
}
