import { type ReactElement, useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type Theme, useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;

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
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, INFINITE_REPEAT_COUNT, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  const shapeStyle = { width, height, borderRadius: radii[radius], backgroundColor: colors.track };
  return <Animated.View aria-hidden style={[shapeStyle, style, pulseStyle]} />;
}
