import { brand } from './brand';
import { type Colors, darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './dimensions';
import { darkTones, lightTones, type Tones } from './tones';
import { fonts, typography } from './typography';

export type ColorScheme = 'light' | 'dark';

const sharedTokens = { brand, fonts, radii, sizes, spacing, typography };

export type Theme = typeof sharedTokens & { scheme: ColorScheme; colors: Colors; tones: Tones };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...sharedTokens, scheme: 'light', colors: lightColors, tones: lightTones },
  dark: { ...sharedTokens, scheme: 'dark', colors: darkColors, tones: darkTones },
};
