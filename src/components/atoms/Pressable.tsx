import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../theme';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.72;

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  /** The press animation overrides `opacity` and `transform`. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.fast }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
