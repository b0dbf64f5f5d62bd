import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme';
import { NavyBackdrop } from './NavyBackdrop';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'selected' | 'navy';
  padding?: 'none' | 'compact' | 'regular';
}

export function Card({
  variant = 'plain',
  padding = 'regular',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant], styles[padding], style]} {...viewProps}>
      {variant === 'navy' && <NavyBackdrop />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { borderRadius: radii.card, borderWidth: 1 },
  plain: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  selected: { backgroundColor: colors.selectionFill, borderColor: colors.selection },
  navy: {
    backgroundColor: colors.backdropStart,
    borderWidth: 0,
    borderRadius: 20,
    overflow: 'hidden',
  },
  none: { padding: 0 },
  compact: { padding: spacing.md, gap: spacing.sm },
  regular: { padding: spacing.lg, gap: spacing.md },
}));
