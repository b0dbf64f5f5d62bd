import { type ReactElement, useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../../../components/atoms/useLayoutSize';
import { ScreenContent } from '../../../../components/templates/ScreenContent';
import { ScreenScrollView } from '../../../../components/templates/ScreenScrollView';
import type { QuestionStep } from '../../../../store/practice/types';
import { useTheme } from '../../../../theme';
import { useQuestionScroll } from '../hooks/useQuestionScroll';
import { ConfidenceSheet } from './ConfidenceSheet';
import { PracticeQuestion } from './PracticeQuestion';
import { QuestionFooter } from './QuestionFooter';

/** In a shorter window, a pinned keypad would leave too little room for the stem. */
const MIN_PINNED_KEYPAD_WINDOW_HEIGHT_DP = 720;

export function QuestionStepView({ step }: { step: QuestionStep }): ReactElement {
  const { item, draft, outcome } = step;
  const { sizes } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const { scrollRef, measureViewport, handleRationaleLayout } = useQuestionScroll(step.id);
  const [sheetHeight, measureSheet] = useLayoutSize('height');
  const isKeypadPinned =
    item.type === 'numeric' && height / fontScale >= MIN_PINNED_KEYPAD_WINDOW_HEIGHT_DP;
  const hasInput = draft.selectedKeys.length > 0 || draft.numericText !== '';

  // The selection paints first; the sheet follows a frame later.
  const isSheetReady = useDeferredValue(hasInput);
  const isSheetOpen = hasInput && isSheetReady && !outcome;

  return (
    <>
      <View onLayout={measureViewport} style={{ flex: 1 }}>
        <ScreenScrollView scrollRef={scrollRef}>
          <ScreenContent hasBottomInset={false}>
            <PracticeQuestion
              item={item}
              reason={step.reason}
              choiceOrder={step.choiceOrder}
              draft={draft}
              submittedAnswer={outcome?.answer}
              isKeypadHidden={isKeypadPinned}
              onRationaleLayout={handleRationaleLayout}
            />
          </ScreenContent>
          {!outcome && <View style={{ height: Math.max(sheetHeight, sizes.control) }} />}
        </ScreenScrollView>
        {isSheetOpen && <ConfidenceSheet confidence={step.confidence} onLayout={measureSheet} />}
      </View>
      <QuestionFooter
        step={step}
        hasKeypad={isKeypadPinned}
        hasBorder={!isSheetOpen}
        onKeypadInput={() => scrollRef.current?.scrollToEnd()}
      />
    </>
  );
}
