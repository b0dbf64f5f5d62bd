import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

type PressPhase = 'idle' | 'pressed' | 'released';

// A control gets its transition with its first press, so mounting it sets up no animation.
const PHASE_STYLES: Record<PressPhase, CSSStyle<ViewStyle> | null> = {
  idle: null,
  pressed: {
    opacity: 0.72,
    transform: [{ scale: 0.98 }],
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: 0,
  },
  released: {
    opacity: 1,
    transform: [{ scale: 1 }],
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: durationsMs.fast,
  },
};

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
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState<PressPhase>('idle');

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => setPhase('pressed')}
      onPressOut={() => setPhase(isMotionReduced ? 'idle' : 'released')}
      style={[style, PHASE_STYLES[phase]]}
      {...pressableProps}
    />
  );
}
