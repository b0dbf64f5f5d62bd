import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Footer } from '../../../../components/organisms/Footer';
import { NumericKeypad } from '../../../../components/organisms/question/NumericKeypad';
import { useHaptics } from '../../../../hooks/useHaptics';
import { useAppDispatch } from '../../../../hooks/useStore';
import { checkAnswer } from '../../../../store/practice/answerThunks';
import { draftChanged } from '../../../../store/practice/slice';
import type { QuestionStep } from '../../../../store/practice/types';
import { parseAnswerDraft } from '../../../../utils/answerDraft';

interface AnswerFooterProps {
  step: QuestionStep;
  hasKeypad: boolean;
  hasBorder: boolean;
  onKeypadInput: () => void;
}

export function AnswerFooter({
  step: { item, draft },
  hasKeypad,
  hasBorder,
  onKeypadInput,
}: AnswerFooterProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();

  function changeNumericText(numericText: string): void {
    dispatch(draftChanged({ ...draft, numericText }));
    onKeypadInput();
  }

  function submitAnswer(): void {
    const outcome = dispatch(checkAnswer());
    if (outcome) {
      triggerHaptic(outcome.isCorrect ? 'success' : 'error');
    }
  }

  return (
    <Footer hasBorder={hasBorder}>
      {hasKeypad && <NumericKeypad text={draft.numericText} onChangeText={changeNumericText} />}
      <Button
        label={t('actions.checkAnswer')}
        isDisabled={parseAnswerDraft(item.type, draft) === null}
        onPress={submitAnswer}
      />
    </Footer>
  );
}
