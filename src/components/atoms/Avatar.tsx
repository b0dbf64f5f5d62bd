import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Text } from './Text';

/** Decorative: shows the first character of `name`. */
export function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [initial] = Array.from(name.toUpperCase());

  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" tone="onNavy" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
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
