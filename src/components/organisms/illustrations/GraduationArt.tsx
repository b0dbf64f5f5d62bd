import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';

/** A graduation cap on a lime disc with two halos, for navy backgrounds. */
export function GraduationArt({ size }: { size: number }): ReactElement {
  const { brand } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox="0 0 300 300">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={brand.paleLime} />
            <Stop offset="1" stopColor={brand.lime} />
          </LinearGradient>
        </Defs>
        <Circle cx={150} cy={150} r={150} fill={brand.navyGlow} opacity={0.22} />
        <Circle cx={150} cy={150} r={121} fill={brand.navyGlow} opacity={0.38} />
        <Circle cx={150} cy={150} r={90} fill={`url(#${gradientId})`} />
        <G transform="rotate(-8 150 150)">
          <Path d="M113 146h74v32c0 22-74 22-74 0z" fill={brand.navyLight} />
          <Path
            d="M150 104l66 30-66 30-66-30z"
            fill={brand.midnight}
            stroke={brand.midnight}
            strokeWidth={6}
            strokeLinejoin="round"
          />
          <Path
            d="M150 134l50 11v28"
            fill="none"
            stroke={brand.white}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
          <Rect x={143} y={129.5} width={14} height={9} rx={4.5} fill={brand.white} />
          <Rect x={195} y={170} width={10} height={20} rx={5} fill={brand.white} />
        </G>
      </Svg>
    </View>
  );
}
