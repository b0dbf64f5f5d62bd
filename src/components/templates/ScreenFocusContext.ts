import { createContext } from 'react';

/** Supplied by the navigators. Screens stay mounted, and only the focused one styles the status bar. */
export const ScreenFocusContext = createContext(true);
