import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE, type Tone, useTheme } from '../../theme';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';

interface ListItemProps {
  /** Null draws a bullet. */
  ordinal: number | null;
  tone?: Tone;
  children: ReactNode;
}

export function ListItem({ ordinal, tone = 'neutral', children }: ListItemProps): ReactElement {
  const toneColors = useTheme().tones[tone];
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="listitem" style={styles.item}>
      <View style={hasLargeText && styles.loweredMarker}>
        {ordinal === null ? (
          <View style={[styles.bullet, { backgroundColor: toneColors.solid }]} />
        ) : (
          <View style={[styles.ordinal, { backgroundColor: toneColors.background }]}>
            <Text variant="badge" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {ordinal}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  loweredMarker: { paddingTop: spacing.sm },
  bullet: { width: 6, height: 6, marginTop: 9, marginLeft: spacing.xs, borderRadius: radii.pill },
  ordinal: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  body: { flex: 1, minHeight: 24, justifyContent: 'center', gap: 2 },
}));
