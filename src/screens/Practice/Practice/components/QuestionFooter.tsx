import type { ReactElement } from 'react';

import { useAnswerCheck } from '../hooks/useAnswerCheck';
import { AnswerFooter, type AnswerFooterProps } from './AnswerFooter';
import { VerdictFooter } from './VerdictFooter';

/** Holds the verdict's state, so that the frame after "Check answer" renders only the footer. */
export function QuestionFooter(props: Omit<AnswerFooterProps, 'onSubmit'>): ReactElement {
  const { step } = props;
  const { verdict, submitAnswer } = useAnswerCheck(step);
  return verdict ? (
    <VerdictFooter step={step} verdict={verdict} />
  ) : (
    <AnswerFooter {...props} onSubmit={submitAnswer} />
  );
}
