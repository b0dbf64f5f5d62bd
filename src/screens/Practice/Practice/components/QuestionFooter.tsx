import { Activity, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnswerCheck } from '../hooks/useAnswerCheck';
import { AnswerFooter, type AnswerFooterProps } from './AnswerFooter';
import { VerdictFooter } from './VerdictFooter';

/**
 * The verdict is rendered in the background as soon as there is an answer, and both footers are
 * memoized. "Check answer" therefore only switches which of them is visible.
 */
export function QuestionFooter(props: Omit<AnswerFooterProps, 'onSubmit'>): ReactElement {
  const { step } = props;
  const { verdict, isSubmitted, submitAnswer } = useAnswerCheck(step);
  return (
    <>
      <View style={isSubmitted && styles.hidden}>
        <AnswerFooter {...props} onSubmit={submitAnswer} />
      </View>
      <View style={!isSubmitted && styles.hidden}>
        <Activity mode={isSubmitted ? 'visible' : 'hidden'}>
          {verdict && <VerdictFooter step={step} verdict={verdict} />}
        </Activity>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
