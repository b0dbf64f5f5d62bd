import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { convertMarkdownToText } from '../../../../components/organisms/markdown/convertMarkdownToText';
import { ScreenContent } from '../../../../components/templates/ScreenContent';
import { useHaptics } from '../../../../hooks/useHaptics';
import type { FlashcardStep } from '../../../../store/practice/types';
import { FlashcardFace } from './FlashcardFace';
import { FlashcardFooter } from './FlashcardFooter';
import { FlipCard } from './FlipCard';

export function FlashcardStepView({ step }: { step: FlashcardStep }): ReactElement {
  const triggerHaptic = useHaptics();
  const [isFlipped, setIsFlipped] = useState(false);
  const [isAnswerRevealed, setIsAnswerRevealed] = useState(false);

  function flipCard(): void {
    triggerHaptic('selection');
    setIsFlipped(!isFlipped);
    setIsAnswerRevealed(true);
    AccessibilityInfo.announceForAccessibility(
      convertMarkdownToText(isFlipped ? step.front : step.back),
    );
  }

  return (
    <>
      <ScreenContent hasBottomInset={false} style={{ flex: 1 }}>
        <FlipCard
          isFlipped={isFlipped}
          front={<FlashcardFace step={step} side="front" onFlip={flipCard} />}
          back={<FlashcardFace step={step} side="back" onFlip={flipCard} />}
        />
      </ScreenContent>
      <FlashcardFooter step={step} isAnswerRevealed={isAnswerRevealed} onShowAnswer={flipCard} />
    </>
  );
}
