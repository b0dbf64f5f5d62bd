import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/atoms/Badge';
import { Icon } from '../../components/atoms/Icon';
import { Pressable } from '../../components/atoms/Pressable';
import { Text } from '../../components/atoms/Text';
import { useHasLargeText } from '../../components/atoms/useHasLargeText';
import { createStyles } from '../../theme';

interface DrawerMenuItemProps {
  icon: LucideIcon;
  label: string;
  badge?: string;
  isActive?: boolean;
  onPress: () => void;
}

export function DrawerMenuItem({
  icon,
  label,
  badge,
  isActive = false,
  onPress,
}: DrawerMenuItemProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const tone = isActive ? 'lime' : 'onNavy';
  return (
    <Pressable
      label={label}
      accessibilityHint={badge}
      onPress={() => onPress()}
      style={[styles.item, isActive && styles.active]}
    >
      {!hasLargeText && <Icon icon={icon} tone={tone} />}
      <Text variant="button" tone={tone} style={styles.label}>
        {label}
      </Text>
      {badge ? <Badge label={badge} tone="onNavy" /> : null}
    </Pressable>
  );
}

const useStyles = createStyles(({ brand, radii, spacing }) => ({
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  active: { backgroundColor: brand.brightLime, marginBottom: spacing.xs },
  label: { flex: 1 },
}));
