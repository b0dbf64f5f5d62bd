import { createContext } from 'react';

import { type Theme, themes } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);
