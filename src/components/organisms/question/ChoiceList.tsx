import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '../../../../engine/src/index.ts';
import type { AnswerDraft } from '../../../utils/answerDraft';
import { Stack } from '../../atoms/Stack';
import { Choice } from './Choice';
import {
  getDraftChoiceState,
  getGradedChoiceState,
  selectChoice,
  toggleCrossOut,
} from './choiceState';
import { GradedChoice } from './GradedChoice';
import type { QuestionItem } from './QuestionItem';

const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

interface ChoiceListProps {
  item: QuestionItem;
  choiceOrder: string[];
  draft: AnswerDraft;
  onChangeDraft?: (draft: AnswerDraft) => void;
  submittedAnswer?: Answer | null;
  isCrossOutMode: boolean;
}

export function ChoiceList({
  item,
  choiceOrder,
  draft,
  onChangeDraft,
  submittedAnswer,
  isCrossOutMode,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation('question');
  const isMultiSelect = item.type === 'multi';
  const isGraded = submittedAnswer !== undefined;
  const submittedKeys = Array.isArray(submittedAnswer) ? submittedAnswer : [];
  const orderedChoices = [...item.choices].sort(
    (first, second) => choiceOrder.indexOf(first.key) - choiceOrder.indexOf(second.key),
  );

  function handlePress(key: string): void {
    onChangeDraft?.(
      isCrossOutMode ? toggleCrossOut(draft, key) : selectChoice(draft, key, item.type),
    );
  }

  return (
    <Stack
      role={isMultiSelect || isGraded ? 'group' : 'radiogroup'}
      aria-label={t('choices')}
      gap="sm"
    >
      {orderedChoices.map(({ key, text, explanation }, index) => {
        const letter = String.fromCharCode(FIRST_LETTER_CODE + index);
        const appearance = { letter, text, isMultiSelect };
        if (isGraded) {
          const state = getGradedChoiceState(
            item.type,
            item.correctKeys.includes(key),
            submittedKeys.includes(key),
          );
          return <GradedChoice key={key} {...appearance} state={state} explanation={explanation} />;
        }
        const state = getDraftChoiceState(draft, key);
        return (
          <Choice
            key={key}
            {...appearance}
            state={state}
            label={t(state === 'crossedOut' ? 'choice.crossedOutLabel' : 'choice.label', {
              letter,
              text,
            })}
            isCrossOutMode={isCrossOutMode}
            onPress={() => handlePress(key)}
          />
        );
      })}
    </Stack>
  );
}
