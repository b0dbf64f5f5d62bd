export { createStyles } from './createStyles';
export { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, MAX_MEDIUM_FONT_SCALE } from './dimensions';
export { durationsMs } from './motion';
export { getTextColor, type TextTone } from './textTones';
export { ThemeProvider } from './ThemeProvider';
export type { Theme } from './themes';
export { getBandTone, type Tone } from './tones';
export type { TextVariant } from './typography';
export { useTheme } from './useTheme';
