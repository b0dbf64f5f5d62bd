import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

/** Decorative: shows the first character of `name`. It is left out when large text needs its space. */
export function Avatar({ name }: { name: string }): ReactElement | null {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return null;
  }
  const [initial] = Array.from(name.toUpperCase());

  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="title" tone="onNavy">
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ brand, radii, sizes }) => ({
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: brand.brightLime,
    backgroundColor: brand.navyLight,
  },
}));
