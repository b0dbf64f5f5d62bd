import { useWindowDimensions } from 'react-native';

/** In dp at font scale 1. */
const MIN_TALL_WINDOW_HEIGHT_DP = 740;

export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT_DP;
}
