import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { type Theme, useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof Theme['radii'];
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'small',
  style,
}: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const isMotionReduced = useReducedMotion();

  const shapeStyle = { width, height, borderRadius: radii[radius], backgroundColor: colors.track };
  return (
    <Animated.View aria-hidden style={[shapeStyle, style, !isMotionReduced && styles.pulse]} />
  );
}

const styles = css.create({
  pulse: {
    animationName: { to: { opacity: MIN_OPACITY } },
    animationDuration: PULSE_DURATION_MS,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
