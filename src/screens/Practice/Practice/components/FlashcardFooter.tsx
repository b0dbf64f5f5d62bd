import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { DoubleTapGuard } from '../../../../components/atoms/DoubleTapGuard';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Footer } from '../../../../components/organisms/Footer';
import { useAppDispatch } from '../../../../hooks/useStore';
import { advancePractice } from '../../../../store/practice/stepThunks';
import type { FlashcardStep } from '../../../../store/practice/types';
import { GradeButtons } from './GradeButtons';

/** The same in every state, so that the card keeps its size while it flips. */
const ACTION_HEIGHT_DP = 58;

function PromptFooter({ prompt, children }: PropsWithChildren<{ prompt: string }>): ReactElement {
  return (
    <Footer>
      <Text variant="caption" align="center">
        {prompt}
      </Text>
      <DoubleTapGuard key={prompt}>
        <Row align="stretch" style={{ minHeight: ACTION_HEIGHT_DP }}>
          {children}
        </Row>
      </DoubleTapGuard>
    </Footer>
  );
}

interface FlashcardFooterProps {
  step: FlashcardStep;
  isAnswerRevealed: boolean;
  onShowAnswer: () => void;
}

export function FlashcardFooter({
  step,
  isAnswerRevealed,
  onShowAnswer,
}: FlashcardFooterProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const dispatch = useAppDispatch();

  if (!isAnswerRevealed) {
    return (
      <PromptFooter prompt={t('flashcard.recallPrompt')}>
        <Button isFlexible label={t('flashcard.showAnswer')} onPress={onShowAnswer} />
      </PromptFooter>
    );
  }
  if (step.isRepeat) {
    return (
      <PromptFooter prompt={t('flashcard.repeatPrompt')}>
        <Button
          isFlexible
          variant="navy"
          label={t('common:next')}
          onPress={() => dispatch(advancePractice())}
        />
      </PromptFooter>
    );
  }
  return (
    <PromptFooter prompt={t('flashcard.gradePrompt')}>
      <GradeButtons cardId={step.cardId} />
    </PromptFooter>
  );
}
