import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { convertToPercent } from '../../utils/convertToPercent';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { useLayoutSize } from '../atoms/useLayoutSize';
import { computeGaugeAxisStart } from './computeGaugeAxisStart';

const AXIS_END = 100;
/** The room for the label of the axis start. */
const START_LABEL_WIDTH_DP = 28;

/** Scores are fractions from 0 to 1. */
interface ScoreGaugeProps {
  score: number;
  range?: { low: number; high: number } | null;
  passMark: number;
  /** Replaces "Pass 75" where the mark is a benchmark. Keep it short. */
  passMarkLabel?: string;
}

export function ScoreGauge({
  score,
  range,
  passMark,
  passMarkLabel,
}: ScoreGaugeProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const [markLabelWidth, measureMarkLabel] = useLayoutSize('width');
  const value = convertToPercent(score);
  const low = convertToPercent(range?.low ?? score);
  const high = convertToPercent(range?.high ?? score);
  const mark = convertToPercent(passMark);
  const markLabel = passMarkLabel ?? t('gauge.passMark', { value: mark });

  const axisStart = computeGaugeAxisStart([value, low, mark]);
  const getOffset = (percent: number): number =>
    ((percent - axisStart) / (AXIS_END - axisStart)) * 100;
  const markOffset = getOffset(mark);
  // This centers the mark's label under the mark, and shifts it inward near either end.
  const startLabelStyle: TextStyle = {
    width: `${markOffset}%`,
    minWidth: START_LABEL_WIDTH_DP + markLabelWidth / 2,
    marginRight: -markLabelWidth / 2,
    flexShrink: 1,
  };
  const summary = range
    ? t('gauge.summaryWithRange', { value, low, high, markLabel })
    : t('gauge.summary', { value, markLabel });

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.track}>
        <View
          style={[styles.range, { left: `${getOffset(low)}%`, right: `${100 - getOffset(high)}%` }]}
        />
        <View style={[styles.mark, { left: `${markOffset}%` }]} />
        <View style={[styles.dot, { left: `${getOffset(value)}%` }]} />
      </View>
      <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
        <Row gap="none">
          <Text variant="caption" style={startLabelStyle}>
            {axisStart}
          </Text>
          <Text
            variant="captionStrong"
            numberOfLines={1}
            onLayout={measureMarkLabel}
            style={styles.markLabel}
          >
            {markLabel}
          </Text>
          <Text variant="caption" align="right" style={styles.endLabel}>
            {AXIS_END}
          </Text>
        </Row>
      </FontScaleLimitContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  track: {
    height: 10,
    marginTop: spacing.sm,
    marginBottom: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.gaugeRange,
  },
  mark: {
    position: 'absolute',
    top: -8,
    bottom: -8,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.heading,
  },
  dot: {
    position: 'absolute',
    top: -4,
    width: 18,
    height: 18,
    marginLeft: -9,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: tones.info.solid,
  },
  markLabel: { flexShrink: 0 },
  endLabel: { flexGrow: 1, flexShrink: 0, paddingLeft: spacing.sm },
}));
