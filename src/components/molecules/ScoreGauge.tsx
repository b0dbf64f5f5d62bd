import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { convertToPercent } from '../../utils/convertToPercent';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { useCompactFontScale } from '../atoms/useCompactFontScale';
import { computeGaugeAxisStart } from './computeGaugeAxisStart';

const AXIS_END = 100;
/** An axis label is hidden when the pass mark is within this percentage of the track's end. */
const LABEL_CLEARANCE_PERCENT = 26;
const MARK_LABEL_WIDTH_PERCENT = 50;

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
  const value = convertToPercent(score);
  const low = convertToPercent(range?.low ?? score);
  const high = convertToPercent(range?.high ?? score);
  const mark = convertToPercent(passMark);
  const markLabel = passMarkLabel ?? t('gauge.passMark', { value: mark });

  const axisStart = computeGaugeAxisStart([value, low, mark]);
  const getOffset = (percent: number): number =>
    ((percent - axisStart) / (AXIS_END - axisStart)) * 100;
  const clearance = LABEL_CLEARANCE_PERCENT * useCompactFontScale();
  const markOffset = getOffset(mark);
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
      <Row justify="space-between">
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {markOffset > clearance && axisStart}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {markOffset < 100 - clearance && AXIS_END}
        </Text>
        <Text
          variant="captionStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.markLabel, { left: `${markOffset - MARK_LABEL_WIDTH_PERCENT / 2}%` }]}
        >
          {markLabel}
        </Text>
      </Row>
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
  markLabel: { position: 'absolute', width: `${MARK_LABEL_WIDTH_PERCENT}%` },
}));
