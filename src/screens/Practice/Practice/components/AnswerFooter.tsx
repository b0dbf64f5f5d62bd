import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Footer } from '../../../../components/organisms/Footer';
import { NumericKeypad } from '../../../../components/organisms/question/NumericKeypad';
import { useAppDispatch } from '../../../../hooks/useStore';
import { draftChanged } from '../../../../store/practice/slice';
import type { QuestionStep } from '../../../../store/practice/types';
import { parseAnswerDraft } from '../../../../utils/answerDraft';

export interface AnswerFooterProps {
  step: QuestionStep;
  hasKeypad: boolean;
  hasBorder: boolean;
  onKeypadInput: () => void;
  onSubmit: () => void;
}

export const AnswerFooter = memo(function AnswerFooter({
  step: { item, draft },
  hasKeypad,
  hasBorder,
  onKeypadInput,
  onSubmit,
}: AnswerFooterProps): ReactElement {
  const { t } = useTranslation('practice');
  const dispatch = useAppDispatch();

  function changeNumericText(numericText: string): void {
    dispatch(draftChanged({ ...draft, numericText }));
    onKeypadInput();
  }

  return (
    <Footer hasBorder={hasBorder}>
      {hasKeypad && <NumericKeypad text={draft.numericText} onChangeText={changeNumericText} />}
      <Button
        label={t('actions.checkAnswer')}
        isDisabled={parseAnswerDraft(item.type, draft) === null}
        onPress={onSubmit}
      />
    </Footer>
  );
});
