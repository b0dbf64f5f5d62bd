import { type RefObject, useRef } from 'react';
import type {
  GestureResponderEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** From the middle of a two-line choice to just below its edge. */
const PRESS_CLEARANCE_DP = 44;

interface SheetAvoidance {
  viewportRef: RefObject<View | null>;
  /** For the content's `onStartShouldSetResponderCapture`. It never claims the press. */
  recordPress(event: GestureResponderEvent): boolean;
  recordScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  avoidSheet(sheetHeight: number): void;
}

/** Scrolls the control that was just pressed out from under a sheet at the viewport's bottom. */
export function useSheetAvoidance(scrollRef: RefObject<ScrollView | null>): SheetAvoidance {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const pressPageYRef = useRef<number | null>(null);
  const scrollOffsetRef = useRef(0);

  function recordPress(event: GestureResponderEvent): boolean {
    pressPageYRef.current = event.nativeEvent.pageY;
    return false;
  }

  function recordScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    // A touch that scrolled pressed nothing.
    pressPageYRef.current = null;
  }

  function avoidSheet(sheetHeight: number): void {
    const pressPageY = pressPageYRef.current;
    pressPageYRef.current = null;
    if (pressPageY === null) {
      return;
    }
    viewportRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      const overlap = pressPageY + PRESS_CLEARANCE_DP - (pageY + height - sheetHeight);
      if (overlap > 0) {
        const y = scrollOffsetRef.current + overlap;
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      }
    });
  }

  return { viewportRef, recordPress, recordScroll, avoidSheet };
}
