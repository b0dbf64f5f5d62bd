import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, type PathProps } from 'react-native-svg';

import { createStyles, type Theme, useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { LimeBackdrop } from '../../atoms/LimeBackdrop';
import { type IllustrationName, SCENES } from './scenes';
import type { Paint, Shape } from './shapes';

const BADGE_ICON_RATIO = 0.125;

function getPaints({ brand, colors }: Theme): Record<Paint, PathProps> {
  return {
    dark: { fill: colors.artInk },
    paper: { fill: colors.artPaper, stroke: colors.artLine, strokeWidth: 1.5 },
    soft: { fill: colors.artLine },
    accent: { fill: brand.brightLime },
    softLine: { fill: 'none', stroke: colors.artLine, strokeWidth: 7 },
    darkLine: { fill: 'none', stroke: colors.artInk, strokeWidth: 7 },
    thickLine: { fill: 'none', stroke: colors.artInk, strokeWidth: 11 },
  };
}

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const paints = getPaints(theme);
  const { shapes, badgeIcon } = SCENES[name];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={theme.colors.selectionFill} />
        <Circle cx={176} cy={34} r={6} fill={theme.brand.brightLime} />
        <Circle cx={14} cy={156} r={4} fill={theme.colors.chartSecondary} />
        {shapes.map(({ paint, path, rotation = 0 }: Shape) => (
          <Path
            key={path}
            d={path}
            transform={`rotate(${rotation} 100 100)`}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paints[paint]}
          />
        ))}
        {badgeIcon && <Circle cx={152} cy={148} r={29} fill={theme.colors.selectionFill} />}
      </Svg>
      {badgeIcon && (
        <View style={styles.badge}>
          <LimeBackdrop />
          <Icon icon={badgeIcon} size={size * BADGE_ICON_RATIO} tone="lime" strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: {
    position: 'absolute',
    left: '64%',
    top: '62%',
    width: '24%',
    height: '24%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
