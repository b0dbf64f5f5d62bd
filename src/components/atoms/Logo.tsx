import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const { brand } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={brand.brightLime} />
        <Path
          d="M13 22c3 12 8 19 15 22L50 18"
          fill="none"
          stroke={brand.midnight}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
