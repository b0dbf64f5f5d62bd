import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Enough for the rationale's first lines, while the graded choices stay in view. */
const VISIBLE_RATIONALE_HEIGHT_DP = 150;

interface QuestionScroll {
  scrollRef: RefObject<ScrollView | null>;
  measureViewport(event: LayoutChangeEvent): void;
  handleRationaleLayout(offsetY: number): void;
}

/** Scrolls to the top for each new step, and toward its rationale when that first appears. */
export function useQuestionScroll(stepId: string): QuestionScroll {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const hasScrolledToRationaleRef = useRef(false);

  useLayoutEffect(() => {
    hasScrolledToRationaleRef.current = false;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepId]);

  function measureViewport(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  const handleRationaleLayout = useCallback(
    (offsetY: number) => {
      // Later offsets come from expanding an explanation, which must not move the view.
      if (hasScrolledToRationaleRef.current) {
        return;
      }
      hasScrolledToRationaleRef.current = true;
      const y = Math.max(0, offsetY + VISIBLE_RATIONALE_HEIGHT_DP - viewportHeightRef.current);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  return { scrollRef, measureViewport, handleRationaleLayout };
}
