import { useCallback, useMemo, useState } from 'react';

import { gradeAnswer } from '../../../../../engine/src/index.ts';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useAppDispatch } from '../../../../hooks/useStore';
import { checkAnswer } from '../../../../store/practice/answerThunks';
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
export function useAnswerCheck({ item, draft, outcome }: QuestionStep): AnswerCheck {
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();
  const [isRecording, setIsRecording] = useState(false);

  const verdict = useMemo(() => {
    const answer = parseAnswerDraft(item.type, draft);
    return answer === null ? null : { answer, isCorrect: gradeAnswer(item, answer) };
  }, [draft, item]);

  const submitAnswer = useCallback(() => {
    setIsRecording(true);
    triggerHaptic(verdict?.isCorrect ? 'success' : 'error');
    runAfterNextFrame(() => {
      dispatch(checkAnswer());
      setIsRecording(false);
    });
  }, [dispatch, triggerHaptic, verdict]);

  return { verdict, isSubmitted: isRecording || outcome !== null, submitAnswer };
}
