import type { ReactElement } from 'react';

import { ChartFrame } from './ChartFrame';
import { LinePlot, type LinePlotProps } from './LinePlot';

const AXIS_HEIGHT_DP = 36;

interface LineChartProps extends Omit<LinePlotProps, 'width' | 'height'> {
  summary: string;
  height?: number;
}

export function LineChart({ summary, height = 120, ...plotProps }: LineChartProps): ReactElement {
  return (
    <ChartFrame
      summary={summary}
      minHeight={height + AXIS_HEIGHT_DP}
      renderChart={width => <LinePlot {...plotProps} width={width} height={height} />}
    />
  );
}
