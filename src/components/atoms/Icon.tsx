import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTextColor, type TextTone, useTheme } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'heading',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const color = getTextColor(useTheme(), tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} fill={isFilled ? color : 'none'} />
    </View>
  );
});
