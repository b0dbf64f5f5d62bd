import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_MEDIUM_FONT_SCALE } from '../../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onSelection' : 'heading';
  return (
    <Pressable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_MEDIUM_FONT_SCALE}
          tone={tone}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selection, borderColor: colors.selection },
  label: { flexShrink: 1 },
}));
