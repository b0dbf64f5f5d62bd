import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, createVariantStyle, type Tone } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const toneStyle = useToneStyle(tone);
  const styles = useStyles();
  return (
    <View style={[styles.badge, toneStyle, style]}>
      {icon && <Icon icon={icon} size={13} tone={tone} strokeWidth={2.4} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useToneStyle = createVariantStyle(({ tones }, tone: Tone) => ({
  backgroundColor: tones[tone].background,
}));

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
}));
