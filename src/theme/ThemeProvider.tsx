import type { ReactElement, ReactNode } from 'react';

import { ThemeContext } from './ThemeContext';
import { type ColorScheme, themes } from './themes';

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
