import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createVariantStyle, type Theme } from '../../theme';

type Gap = keyof Theme['spacing'] | 'none';

export interface StackProps extends ViewProps {
  gap?: Gap;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
  const gapStyle = useGapStyle(gap);
  return (
    <View
      style={[
        gapStyle,
        align && alignStyles[align],
        justify && justifyStyles[justify],
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useGapStyle = createVariantStyle(({ spacing }, gap: Gap) => ({
  gap: gap === 'none' ? 0 : spacing[gap],
}));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({ flexible: { flex: 1 } });
