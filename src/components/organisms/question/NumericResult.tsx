import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Answer, gradeAnswer } from '../../../../engine/src/index.ts';
import { formatQuantity } from '../../../utils/formatNumber';
import { Stack } from '../../atoms/Stack';
import { GradedChoice } from './GradedChoice';
import type { QuestionItem } from './QuestionItem';

interface NumericResultProps {
  item: QuestionItem;
  submittedAnswer: Answer | null;
}

export function NumericResult({ item, submittedAnswer }: NumericResultProps): ReactElement {
  const { t } = useTranslation('question');
  const submittedText =
    typeof submittedAnswer === 'number' ? formatQuantity(submittedAnswer, item.unit) : null;
  const correctText =
    item.numericAnswer === null ? '' : formatQuantity(item.numericAnswer, item.unit);
  const isCorrect = submittedAnswer !== null && gradeAnswer(item, submittedAnswer);
  const isApproximate = isCorrect && submittedText !== correctText;

  return (
    <Stack gap="sm">
      {submittedText !== null && !isCorrect && (
        <GradedChoice
          letter=""
          isMultiSelect={false}
          state="wrong"
          text={submittedText}
          explanation=""
        />
      )}
      <GradedChoice
        letter=""
        isMultiSelect={false}
        state="correct"
        text={correctText}
        explanation={isApproximate ? t('numeric.closeEnough', { value: submittedText }) : ''}
      />
    </Stack>
  );
}
