import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationsMs } from '../../theme';
import { Pressable } from '../atoms/Pressable';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps extends Omit<ListRowContentProps, 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is one switch, so the target is large and it is announced once. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRowContent
        {...contentProps}
        accessory={
          <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.link },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
}));
