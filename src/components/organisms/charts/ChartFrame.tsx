import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '../../atoms/useLayoutSize';

interface ChartFrameProps {
  summary: string;
  minHeight: number;
  renderChart: (width: number) => ReactNode;
}

/** Measures the available width and exposes the chart to screen readers as one image. */
export function ChartFrame({ summary, minHeight, renderChart }: ChartFrameProps): ReactElement {
  const [measuredWidth, measureWidth] = useLayoutSize('width');
  // A chart is slow to render, so it follows the first frame of its screen.
  const width = useDeferredValue(measuredWidth);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={measureWidth}
      style={{ minHeight, overflow: 'hidden' }}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {width > 0 && renderChart(width)}
      </View>
    </View>
  );
}
