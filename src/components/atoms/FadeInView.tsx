import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

const RISE_DISTANCE_DP = 12;

/** Fades in and rises into position when mounted. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE_DP }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.medium }));
  }, [progress]);

  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
