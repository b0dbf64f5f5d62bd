import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '../../../../components/atoms/Row';
import { createStyles } from '../../../../theme';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];
const MIN_OPACITY = 0.3;
const INFINITE_REPEAT_COUNT = -1;

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(MIN_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(pulse, INFINITE_REPEAT_COUNT, true)));
    return () => cancelAnimation(opacity);
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation('tutor');
  return (
    <Row accessible role="progressbar" aria-label={t('chat.thinking')} gap="xs">
      {DOT_DELAYS_MS.map(delayMs => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing, tones }) => ({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.tutor.foreground,
  },
}));
