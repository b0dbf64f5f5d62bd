import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import {
  durationsMs,
  MAX_COMPACT_FONT_SCALE,
  type TextVariant,
  type Tone,
  useTheme,
} from '../../theme';
import { convertToPercent } from '../../utils/convertToPercent';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useCompactFontScale } from '../atoms/useCompactFontScale';

type RingSize = 'small' | 'medium' | 'large';

const RING_METRICS: Record<RingSize, { diameter: number; stroke: number; variant: TextVariant }> = {
  small: { diameter: 46, stroke: 5, variant: 'captionStrong' },
  medium: { diameter: 88, stroke: 8, variant: 'heading' },
  large: { diameter: 140, stroke: 12, variant: 'figure' },
};

interface MasteryRingProps {
  label: string;
  /** A fraction from 0 to 1, or null when there is not enough data. */
  value: number | null;
  tone?: Tone;
  size?: RingSize;
  /** Replaces the percentage at the center. */
  text?: string;
  caption?: string;
  /** Replaces `text` and `caption`. */
  children?: ReactNode;
}

export function MasteryRing({
  label,
  value,
  tone = 'lime',
  size = 'small',
  text,
  caption,
  children,
}: MasteryRingProps): ReactElement {
  const { brand, colors, tones } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { diameter, stroke, variant } = RING_METRICS[size];
  const scaledDiameter = diameter * useCompactFontScale();
  const percent = value === null ? undefined : convertToPercent(value);
  const isOnNavy = tone === 'onNavy';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
      style={{ width: scaledDiameter, height: scaledDiameter }}
    >
      <AnimatedCircularProgress
        size={scaledDiameter}
        width={stroke}
        fill={percent ?? 0}
        rotation={0}
        lineCap="round"
        duration={isMotionReduced ? 0 : durationsMs.slow}
        tintColor={tones[tone].solid}
        backgroundColor={isOnNavy ? brand.onNavyTrack : colors.track}
      />
      <Stack gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children ?? (
          <>
            <Text
              variant={variant}
              tone={isOnNavy ? 'onNavy' : 'heading'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {text ?? percent ?? '–'}
            </Text>
            {caption ? (
              <Text
                variant="footnote"
                tone={isOnNavy ? 'onNavyMuted' : 'muted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {caption}
              </Text>
            ) : null}
          </>
        )}
      </Stack>
    </View>
  );
}
