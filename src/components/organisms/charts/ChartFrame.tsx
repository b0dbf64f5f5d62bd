import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '../../atoms/useLayoutSize';

interface ChartFrameProps {
  summary: string;
  minHeight: number;
  renderChart: (width: number) => ReactNode;
}

/** Measures the available width and exposes the chart to screen readers as one image. */
export function ChartFrame({ summary, minHeight, renderChart }: ChartFrameProps): ReactElement {
  const [width, measureWidth] = useLayoutSize('width');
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
