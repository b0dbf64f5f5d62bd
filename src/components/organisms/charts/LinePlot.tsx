import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { CurveType, LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { ChartLabel } from './ChartLabel';
import { createLinearScale } from './createLinearScale';
import { PLOT_TOP_DP } from './plotInsets';

const PLOT_LEFT_DP = 38;
const PLOT_RIGHT_DP = 8;
const X_LABEL_WIDTH_DP = 72;

export interface LinePoint {
  /** Ascending, in any unit. Two points with one `x` draw a vertical step. */
  x: number;
  y: number;
  /** Draws a dot. */
  isMarked?: boolean;
}

export interface AxisTick {
  value: number;
  label: string;
}

export interface LinePlotProps {
  points: LinePoint[];
  xTicks: AxisTick[];
  /** The y axis spans these ticks, the points and the reference line. */
  yTicks: AxisTick[];
  referenceLine?: { value: number; label?: string };
  isCurved?: boolean;
  width: number;
  height: number;
}

function getXLabelStyle(centerX: number, chartWidth: number): TextStyle {
  const left = centerX - X_LABEL_WIDTH_DP / 2;
  if (left + X_LABEL_WIDTH_DP > chartWidth) {
    return { right: 0 };
  }
  return { left, width: X_LABEL_WIDTH_DP, textAlign: 'center' };
}

export function LinePlot({
  points,
  xTicks,
  yTicks,
  referenceLine,
  isCurved = false,
  width,
  height,
}: LinePlotProps): ReactElement {
  const { brand, colors, spacing } = useTheme();
  const plotWidth = width - PLOT_LEFT_DP - PLOT_RIGHT_DP;
  const horizontalLines = referenceLine ? [...yTicks, referenceLine] : yTicks;
  const scaleX = createLinearScale(
    [...points.map(point => point.x), ...xTicks.map(tick => tick.value)],
    plotWidth,
  );
  const scaleY = createLinearScale(
    [...points.map(point => point.y), ...horizontalLines.map(line => line.value)],
    height,
  );
  const getLeft = (x: number): number => PLOT_LEFT_DP + scaleX(x);
  const getTop = (y: number): number => PLOT_TOP_DP + height - scaleY(y);
  const canvasHeight = height + 2 * PLOT_TOP_DP;
  const lineStart = getLeft(points[0]?.x ?? 0);
  const lineWidth = getLeft(points.at(-1)?.x ?? 0) - lineStart;
  const data = points.map((point, index) => ({
    value: scaleY(point.y),
    spacing: scaleX(points[index + 1]?.x ?? point.x) - scaleX(point.x),
  }));

  return (
    <View style={{ height: canvasHeight }}>
      <Svg width={width} height={canvasHeight} style={styles.layer}>
        {horizontalLines.map((line, index) => (
          <Line
            key={index}
            x1={PLOT_LEFT_DP}
            x2={width}
            y1={getTop(line.value)}
            y2={getTop(line.value)}
            stroke={line === referenceLine ? colors.heading : colors.border}
            strokeDasharray={line === referenceLine ? '4 4' : undefined}
          />
        ))}
      </Svg>
      {points.length > 1 && (
        <View style={[styles.layer, { left: lineStart }]}>
          <GiftedLineChart
            data={data}
            width={plotWidth}
            height={height}
            maxValue={height}
            yAxisExtraHeight={PLOT_TOP_DP}
            overflowBottom={1}
            // The area is closed at this mean spacing, not at the points' own.
            spacing={lineWidth / (points.length - 1)}
            initialSpacing={0}
            endSpacing={0}
            color={colors.chartLine}
            thickness={2.5}
            curved={isCurved}
            curveType={CurveType.QUADRATIC}
            areaChart
            startFillColor={brand.brightLime}
            endFillColor={brand.brightLime}
            startOpacity={0.5}
            endOpacity={0.04}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            hideDataPoints
            disableScroll
          />
        </View>
      )}
      <Svg width={width} height={canvasHeight} style={styles.layer}>
        {points
          .filter(point => point.isMarked || points.length === 1)
          .map((point, index) => (
            <Circle
              key={index}
              cx={getLeft(point.x)}
              cy={getTop(point.y)}
              r={5}
              fill={brand.lime}
              stroke={colors.heading}
              strokeWidth={2}
            />
          ))}
      </Svg>
      {yTicks.map(({ value, label }, index) => (
        <ChartLabel key={index} style={[styles.layer, { top: getTop(value) - spacing.sm }]}>
          {label}
        </ChartLabel>
      ))}
      {xTicks.map(({ value, label }, index) => (
        <ChartLabel
          key={index}
          style={[styles.layer, { top: canvasHeight }, getXLabelStyle(getLeft(value), width)]}
        >
          {label}
        </ChartLabel>
      ))}
      {referenceLine && (
        <ChartLabel
          variant="badge"
          style={[
            styles.layer,
            { left: PLOT_LEFT_DP + spacing.xs, top: getTop(referenceLine.value) + 2 },
          ]}
        >
          {referenceLine.label}
        </ChartLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
