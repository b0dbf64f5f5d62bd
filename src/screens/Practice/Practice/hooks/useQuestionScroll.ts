import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '../../../../components/atoms/useLayoutSize';

/** Enough for the rationale's first lines, while the graded choices stay in view. */
const VISIBLE_RATIONALE_HEIGHT_DP = 150;

interface QuestionScroll {
  scrollRef: RefObject<ScrollView | null>;
  measureViewport(event: LayoutChangeEvent): void;
  handleRationaleLayout(offsetY: number): void;
}

/** Scrolls to the top for each new step, and toward its rationale when that first appears. */
export function useQuestionScroll(stepId: string): QuestionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, measureViewport] = useLayoutSize('height');
  const [rationale, setRationale] = useState<{ stepId: string; offsetY: number } | null>(null);

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepId]);

  useEffect(() => {
    if (rationale?.stepId !== stepId) return;
    const y = Math.max(0, rationale.offsetY + VISIBLE_RATIONALE_HEIGHT_DP - viewportHeight);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [isMotionReduced, rationale, stepId, viewportHeight]);

  // Later offsets come from expanding an explanation, which must not move the view.
  const handleRationaleLayout = useCallback(
    (offsetY: number) =>
      setRationale(previous => (previous?.stepId === stepId ? previous : { stepId, offsetY })),
    [stepId],
  );

  return { scrollRef, measureViewport, handleRationaleLayout };
}
