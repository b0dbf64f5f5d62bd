import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Theme, useTheme } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const { spacing } = useTheme();
  const layoutStyle: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layoutStyle, isFlexible && { flex: 1 }, style]} {...viewProps} />;
}
