import { type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  getTextColor,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_MEDIUM_FONT_SCALE,
  type TextTone,
  type TextVariant,
  useTheme,
} from '../../theme';
import { FontScaleLimitContext } from './FontScaleLimitContext';

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: MAX_COMPACT_FONT_SCALE,
  display: MAX_COMPACT_FONT_SCALE,
  title: MAX_MEDIUM_FONT_SCALE,
  button: MAX_MEDIUM_FONT_SCALE,
  badge: MAX_MEDIUM_FONT_SCALE,
};
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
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
  const theme = useTheme();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, fontScaleLimit)}
      style={[
        theme.typography[variant],
        { color: getTextColor(theme, tone), textAlign: align },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
      {...textProps}
    />
  );
}
