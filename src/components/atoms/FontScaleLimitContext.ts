import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../../theme';

/** The largest scale of the text below it. Bars that do not scroll lower it, to leave room for content. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
