import { type ReactElement, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles, durationsMs, type Tone, useTheme } from '../../theme';
import { convertToPercent } from '../../utils/convertToPercent';

/** `value`, `secondaryValue` and `marker` are fractions from 0 to 1. */
interface ProgressBarProps {
  label: string;
  value: number;
  /** A paler bar behind `value`. */
  secondaryValue?: number;
  marker?: number | null;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  value,
  secondaryValue,
  marker = null,
  tone = 'lime',
  style,
}: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = convertToPercent(value);
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: durationsMs.slow }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, tone === 'onNavy' && styles.trackOnNavy, style]}
    >
      {secondaryValue !== undefined && (
        <View
          style={[styles.bar, styles.secondary, { width: `${convertToPercent(secondaryValue)}%` }]}
        />
      )}
      <Animated.View style={[styles.bar, { backgroundColor: tones[tone].solid }, widthStyle]} />
      {marker !== null && (
        <View style={[styles.marker, { left: `${convertToPercent(marker)}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ brand, colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOnNavy: { backgroundColor: brand.onNavyTrack },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radii.pill },
  secondary: { backgroundColor: colors.chartSecondary },
  marker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.heading,
  },
}));
