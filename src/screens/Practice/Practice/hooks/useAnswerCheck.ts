import { useState } from 'react';

import { gradeAnswer } from '../../../../../engine/src/index.ts';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useAppDispatch } from '../../../../hooks/useStore';
import { checkAnswer } from '../../../../store/practice/answerThunks';
import type { QuestionOutcome, QuestionStep } from '../../../../store/practice/types';
import { parseAnswerDraft } from '../../../../utils/answerDraft';
import { runAfterNextFrame } from '../../../../utils/runAfterNextFrame';

export type Verdict = Pick<QuestionOutcome, 'answer' | 'isCorrect'>;

interface AnswerCheck {
  /** Null until the answer is submitted. */
  verdict: Verdict | null;
  submitAnswer(): void;
}

/**
 * Shows the verdict in the frame after the press, and records the answer after that frame.
 * Recording updates progress, starts the upload and, once a day, refits the forgetting curve.
 */
export function useAnswerCheck({ item, draft, outcome }: QuestionStep): AnswerCheck {
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();
  const [unrecordedVerdict, setUnrecordedVerdict] = useState<Verdict | null>(null);

  function submitAnswer(): void {
    const answer = parseAnswerDraft(item.type, draft);
    if (answer === null) {
      return;
    }
    const isCorrect = gradeAnswer(item, answer);
    setUnrecordedVerdict({ answer, isCorrect });
    triggerHaptic(isCorrect ? 'success' : 'error');
    runAfterNextFrame(() => {
      dispatch(checkAnswer());
      setUnrecordedVerdict(null);
    });
  }

  return { verdict: outcome ?? unrecordedVerdict, submitAnswer };
}
