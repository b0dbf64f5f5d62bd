import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone, useTheme } from '../../theme';
import { Icon } from './Icon';
import { useHasLargeText } from './useHasLargeText';

const ICON_SIZES = { small: 17, medium: 21, large: 28 };

export interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative. It is left out when large text needs its space. */
export function IconTile({
  icon,
  tone = 'neutral',
  size = 'medium',
}: IconTileProps): ReactElement | null {
  const { tones } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return null;
  }

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].background }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} tone={tone} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  small: { width: 32, height: 32 },
  medium: { width: 42, height: 42 },
  large: { width: 56, height: 56, borderRadius: radii.card },
}));
