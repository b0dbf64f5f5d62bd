import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_COMPACT_FONT_SCALE, type Tone, useTheme } from '../../theme';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { ToastClearance } from './toast/ToastClearance';

interface FooterProps {
  tone?: Tone;
  hasBorder?: boolean;
  children: ReactNode;
}

/** The actions at the bottom of a screen or sheet, extended under the home indicator. */
export function Footer({
  tone = 'neutral',
  hasBorder = true,
  children,
}: FooterProps): ReactElement {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[
        hasBorder && styles.border,
        { backgroundColor: tones[tone].surface, paddingBottom: insets.bottom },
      ]}
    >
      <ToastClearance />
      <View style={styles.content}>
        <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  border: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
