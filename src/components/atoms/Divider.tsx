import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isVertical ? styles.vertical : styles.horizontal]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
