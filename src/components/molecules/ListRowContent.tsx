import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type TextTone, type Tone } from '../../theme';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';

export interface ListRowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  titleTone?: TextTone;
  /** Truncates the title and the subtitle. */
  maxLineCount?: number;
  /** For a row without `icon`, such as a mastery ring. Large text moves it above the title. */
  leading?: ReactNode;
  /** A badge or value. It moves under the title when the row is too narrow. */
  trailing?: ReactNode;
  /** A control or indicator that stays at the end of the row. */
  accessory?: ReactNode;
}

export function ListRowContent({
  title,
  subtitle,
  icon,
  iconTone,
  titleTone,
  maxLineCount,
  leading,
  trailing,
  accessory,
}: ListRowContentProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {!hasLargeText && leading}
      <View style={styles.body}>
        {hasLargeText && leading}
        <View style={[styles.labels, hasLargeText && styles.fullWidth]}>
          <Text variant="bodyStrong" tone={titleTone} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: 1 },
  fullWidth: { flexBasis: '100%' },
}));
