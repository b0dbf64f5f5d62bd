import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, type Tone, useTheme } from '../../theme';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useAnnouncement } from '../atoms/useAnnouncement';
import { useHasLargeText } from '../atoms/useHasLargeText';
import type { Action } from './Action';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface CalloutProps {
  /** Bold words that open the message, on the same line. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Callout({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? Info,
  action,
  style,
}: CalloutProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? `${title ?? ''} ${message}`.trim() : null);
  return (
    <View style={[styles.callout, { backgroundColor: tones[tone].background }, style]}>
      {!hasLargeText && (
        <View style={styles.icon}>
          <Icon icon={icon} size={17} tone={tone} />
        </View>
      )}
      <View style={styles.body}>
        <Text
          role={isAlert ? 'alert' : undefined}
          accessibilityLiveRegion={isAlert ? undefined : 'polite'}
          variant="note"
          tone={tone}
        >
          {title ? (
            <Text variant="noteStrong" tone={tone}>
              {title}{' '}
            </Text>
          ) : null}
          <Text variant="note" tone={tone}>
            {message}
          </Text>
        </Text>
        {action && (
          <Button
            {...action}
            variant="link"
            tone={tone}
            trailingIcon={ChevronRight}
            isCompact
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  callout: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  icon: { paddingTop: 1.5 },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -10, gap: 2 },
}));
