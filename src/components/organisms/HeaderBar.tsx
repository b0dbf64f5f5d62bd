import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';

export interface HeaderBarProps {
  /** `onNavy` is transparent, for use over a navy backdrop. */
  variant?: 'card' | 'page' | 'navy' | 'onNavy';
  children: ReactNode;
}

/** The row at the top of a screen, extended under the status bar. */
export function HeaderBar({ variant = 'card', children }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles[variant], { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  card: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  page: { backgroundColor: colors.page },
  navy: { backgroundColor: colors.backdropEnd },
  onNavy: { backgroundColor: 'transparent' },
  row: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.header,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
}));
