import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../../../theme';

const MIN_REGULAR_WIDTH_DP = 360;

export function useHomeLayout(): { isNarrow: boolean; hasLargeText: boolean } {
  const { fontScale, width } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH_DP,
    hasLargeText: fontScale > MAX_COMPACT_FONT_SCALE,
  };
}
