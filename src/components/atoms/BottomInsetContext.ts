import { createContext } from 'react';

/** The bottom padding, in dp, that a list which scrolls under the home indicator must add. */
export const BottomInsetContext = createContext(0);
