import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns one dimension of a view, 0 until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize(
  dimension: 'width' | 'height',
): [number, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(0);
  return [size, event => setSize(event.nativeEvent.layout[dimension])];
}
