import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';

/** The factor by which a shape grows to fit text limited to `MAX_COMPACT_FONT_SCALE`. */
export function useCompactFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_COMPACT_FONT_SCALE);
}
