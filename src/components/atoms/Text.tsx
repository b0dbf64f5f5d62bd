import { type ReactElement, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  createStyles,
  createVariantStyle,
  getTextColor,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_MEDIUM_FONT_SCALE,
  type TextTone,
  type TextVariant,
} from '../../theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: MAX_COMPACT_FONT_SCALE,
  display: MAX_COMPACT_FONT_SCALE,
  title: MAX_MEDIUM_FONT_SCALE,
  button: MAX_MEDIUM_FONT_SCALE,
  badge: MAX_MEDIUM_FONT_SCALE,
};
const DEFAULT_TONES: Record<TextVariant, TextTone> = {
  figure: 'heading',
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  stem: 'text',
  choice: 'text',
  button: 'heading',
  reading: 'text',
  body: 'text',
  bodyStrong: 'heading',
  note: 'muted',
  noteStrong: 'heading',
  caption: 'muted',
  captionStrong: 'heading',
  footnote: 'muted',
  badge: 'heading',
  overline: 'muted',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for timers and columns of numbers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = DEFAULT_TONES[variant],
  align,
  isTabular = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const variantStyles = useVariantStyles();
  const toneStyle = useToneStyle(tone);
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, fontScaleLimit)}
      style={[
        variantStyles[variant],
        toneStyle,
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const useVariantStyles = createStyles(({ typography }) => typography);

const useToneStyle = createVariantStyle((theme, tone: TextTone) => ({
  color: getTextColor(theme, tone),
}));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
