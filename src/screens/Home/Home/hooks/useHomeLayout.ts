import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from '../../../../components/atoms/useHasLargeText';

const MIN_REGULAR_WIDTH_DP = 360;

export function useHomeLayout(): { isNarrow: boolean; hasLargeText: boolean } {
  const { width } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH_DP,
    hasLargeText: useHasLargeText(),
  };
}
