import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { type Tone, useTheme } from '../../../theme';
import { Row } from '../../atoms/Row';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { PLOT_TOP_DP } from './plotInsets';

const BAR_WIDTH_RATIO = 0.78;
const MAX_BAR_WIDTH_DP = 56;
const MIN_BAR_HEIGHT_DP = 4;
const LABEL_HEIGHT_DP = 20;
/** Centers the library's bars between the two rows of labels. */
const PLOT_OFFSET_DP = 8;

export interface Bar {
  label: string;
  value: number;
  /** Replaces the number above the bar. */
  valueLabel?: string;
  /** `neutral` is navy. Without a tone the bar is pale. */
  tone?: Tone;
}

interface BarChartProps {
  summary: string;
  bars: Bar[];
  maxValue?: number;
  height?: number;
}

export function BarChart({ summary, bars, maxValue, height = 72 }: BarChartProps): ReactElement {
  const { colors, radii, spacing, tones } = useTheme();
  const axisMax = Math.max(maxValue ?? 0, ...bars.map(bar => bar.value)) || 1;
  const getBarHeight = (bar: Bar): number =>
    Math.max((bar.value / axisMax) * height, MIN_BAR_HEIGHT_DP);

  function renderChart(width: number): ReactElement {
    const slotWidth = width / Math.max(bars.length, 1);
    const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH_DP);
    const data = bars.map(bar => ({
      value: getBarHeight(bar),
      frontColor: bar.tone ? tones[bar.tone].solid : colors.chartMuted,
    }));
    return (
      <>
        <View
          style={{
            position: 'absolute',
            top: PLOT_OFFSET_DP,
            left: (slotWidth - barWidth) / 2,
          }}
        >
          <GiftedBarChart
            data={data}
            width={width}
            height={height}
            maxValue={height}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            initialSpacing={0}
            yAxisExtraHeight={PLOT_TOP_DP}
            endSpacing={0}
            barBorderRadius={radii.small}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        </View>
        <Row gap="none" align="flex-end" style={{ height: height + 2 * LABEL_HEIGHT_DP }}>
          {bars.map((bar, index) => (
            <View key={index} style={{ width: slotWidth, gap: getBarHeight(bar) + spacing.sm }}>
              <ChartLabel variant="badge" align="center">
                {bar.valueLabel ?? bar.value}
              </ChartLabel>
              <ChartLabel align="center">{bar.label}</ChartLabel>
            </View>
          ))}
        </Row>
      </>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      minHeight={height + 2 * LABEL_HEIGHT_DP}
      renderChart={renderChart}
    />
  );
}
