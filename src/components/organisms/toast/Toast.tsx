import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { FadeInView } from '../../atoms/FadeInView';
import { FontScaleLimitContext } from '../../atoms/FontScaleLimitContext';
import { IconTile } from '../../atoms/IconTile';
import { Text } from '../../atoms/Text';
import type { ToastOptions } from './ToastContext';

const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, info: Info };

interface ToastProps extends ToastOptions {
  /** The height, in dp, of what the toast must stay above. */
  bottomOffset: number;
}

export function Toast({ message, tone = 'success', bottomOffset }: ToastProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, { marginBottom: bottomOffset }]}>
      <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>
        <FadeInView style={styles.toast}>
          <IconTile icon={TONE_ICONS[tone]} tone={tone} size="small" />
          <Text role="status" variant="noteStrong" tone="onNavy" style={styles.message}>
            {message}
          </Text>
        </FadeInView>
      </FontScaleLimitContext>
    </View>
  );
}

const useStyles = createStyles(({ brand, colors, radii, sizes, spacing }) => ({
  container: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: brand.navyGlow,
    backgroundColor: colors.backdropStart,
    boxShadow: `0 10px 24px -8px ${colors.scrim}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
