import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export const NavyBackdrop = memo(function NavyBackdrop(): ReactElement {
  const { brand, colors } = useTheme();
  const baseId = useId();
  const glowId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={baseId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={colors.backdropStart} />
            <Stop offset="1" stopColor={colors.backdropEnd} />
          </LinearGradient>
          <RadialGradient
            id={glowId}
            cx={100}
            cy={0}
            fx={100}
            fy={0}
            r={80}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={brand.navyGlow} stopOpacity={0.95} />
            <Stop offset="1" stopColor={brand.navyGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${baseId})`} />
        <Rect width={100} height={100} fill={`url(#${glowId})`} />
      </Svg>
    </View>
  );
});
