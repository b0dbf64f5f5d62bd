import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';

/** Whether text is so large that it needs the space of the decoration beside it. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
