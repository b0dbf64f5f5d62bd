import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Theme } from './themes';
import { useTheme } from './useTheme';

/**
 * Returns a hook for a style that depends on a prop with few values. `buildStyle` runs at most once
 * per color scheme and value, so the renderer can reuse its work on the style.
 */
export function createVariantStyle<Variant extends string, Style extends TextStyle | ViewStyle>(
  buildStyle: (theme: Theme, variant: Variant) => Style,
): (variant: Variant) => Style {
  const stylesByScheme = { light: new Map<Variant, Style>(), dark: new Map<Variant, Style>() };

  function getStyle(theme: Theme, variant: Variant): Style {
    const styles = stylesByScheme[theme.scheme];
    const style =
      styles.get(variant) ?? StyleSheet.create({ style: buildStyle(theme, variant) }).style;
    styles.set(variant, style);
    return style;
  }

  return function useVariantStyle(variant: Variant): Style {
    return getStyle(useTheme(), variant);
  };
}
