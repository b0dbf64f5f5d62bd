import { type ReactElement, useDeferredValue } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../../../components/atoms/useLayoutSize';
import { ScreenContent } from '../../../../components/templates/ScreenContent';
import { ScreenScrollView } from '../../../../components/templates/ScreenScrollView';
import type { QuestionStep } from '../../../../store/practice/types';
import { useTheme } from '../../../../theme';
import { useQuestionScroll } from '../hooks/useQuestionScroll';
import { useSheetAvoidance } from '../hooks/useSheetAvoidance';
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
  const { viewportRef, recordPress, recordScroll, avoidSheet } = useSheetAvoidance(scrollRef);
  const [sheetHeight, measureSheet] = useLayoutSize('height');
  const isKeypadPinned =
    item.type === 'numeric' && height / fontScale >= MIN_PINNED_KEYPAD_WINDOW_HEIGHT_DP;
  const hasInput = draft.selectedKeys.length > 0 || draft.numericText !== '';

  // The selection paints first; the sheet follows a frame later.
  const isSheetReady = useDeferredValue(hasInput);
  const isSheetOpen = hasInput && isSheetReady && !outcome;

  function handleSheetLayout(event: LayoutChangeEvent): void {
    measureSheet(event);
    avoidSheet(event.nativeEvent.layout.height);
  }

  return (
    <>
      <View ref={viewportRef} onLayout={measureViewport} style={{ flex: 1 }}>
        <ScreenScrollView scrollRef={scrollRef} onScroll={recordScroll}>
          <View onStartShouldSetResponderCapture={recordPress}>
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
          </View>
          {!outcome && <View style={{ height: Math.max(sheetHeight, sizes.control) }} />}
        </ScreenScrollView>
        {isSheetOpen && (
          <ConfidenceSheet confidence={step.confidence} onLayout={handleSheetLayout} />
        )}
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
