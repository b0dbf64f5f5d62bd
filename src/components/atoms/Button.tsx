import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  getTextColor,
  MAX_COMPACT_FONT_SCALE,
  MAX_MEDIUM_FONT_SCALE,
  type TextTone,
  useTheme,
} from '../../theme';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { LimeBackdrop } from './LimeBackdrop';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant =
  'primary' | 'navy' | 'outline' | 'tutor' | 'ghost' | 'paleLime' | 'danger' | 'link';

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'lime',
  navy: 'onSelection',
  outline: 'heading',
  tutor: 'tutor',
  ghost: 'onNavy',
  paleLime: 'lime',
  danger: 'danger',
  link: 'link',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the label's color, such as for a link on navy. */
  tone?: TextTone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = LABEL_TONES[variant],
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  isFlexible = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const labelTone = isDisabled ? 'muted' : tone;
  const iconSize = isCompact ? 16 : 20;

  return (
    <Pressable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <LimeBackdrop />}
      {isLoading && <ActivityIndicator aria-hidden color={getTextColor(theme, labelTone)} />}
      {icon && !isLoading && <Icon icon={icon} size={iconSize} tone={labelTone} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'button'}
        tone={labelTone}
        align="center"
        maxFontSizeMultiplier={isFlexible ? MAX_COMPACT_FONT_SCALE : MAX_MEDIUM_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} tone={labelTone} />}
    </Pressable>
  );
}
