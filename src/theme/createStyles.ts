import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a `useStyles` hook. `buildStyles` runs at most once per color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles =
      stylesByScheme.get(theme.scheme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByScheme.set(theme.scheme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
