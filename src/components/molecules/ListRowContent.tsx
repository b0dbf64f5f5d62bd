import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type TextTone, type Tone } from '../../theme';
import { IconTile } from '../atoms/IconTile';
import { Row } from '../atoms/Row';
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
  /** A control or indicator at the end of the row. Large text moves it beside the subtitle. */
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
  const isAccessoryBelowTitle = hasLargeText && Boolean(subtitle);
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {!hasLargeText && leading}
      <View style={styles.body}>
        {hasLargeText && leading}
        <View style={[styles.labels, hasLargeText && styles.fullWidth]}>
          <View style={isAccessoryBelowTitle && styles.wideTitle}>
            <Text variant="bodyStrong" tone={titleTone} numberOfLines={maxLineCount}>
              {title}
            </Text>
          </View>
          {subtitle ? (
            <Row gap="md">
              <Text variant="caption" numberOfLines={maxLineCount} style={styles.subtitle}>
                {subtitle}
              </Text>
              {isAccessoryBelowTitle && accessory}
            </Row>
          ) : null}
        </View>
        {trailing}
      </View>
      {!isAccessoryBelowTitle && accessory}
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
  // A long word can use part of the card's padding.
  wideTitle: { marginRight: -spacing.sm },
  subtitle: { flex: 1 },
}));
