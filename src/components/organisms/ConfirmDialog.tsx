import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, MAX_FONT_SCALE } from '../../theme';
import { Button } from '../atoms/Button';
import { FontScaleLimitContext } from '../atoms/FontScaleLimitContext';
import { IconTile } from '../atoms/IconTile';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';
import type { Action } from '../molecules/Action';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** A better choice than confirming. It becomes the main button, above the other two. */
  recommendedAction?: Action;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  recommendedAction,
  icon,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const paddingStyle = useHasLargeText() && styles.narrowPadding;
  const isMotionReduced = useReducedMotion();
  if (!isOpen) {
    return null;
  }

  const confirmVariant = recommendedAction ? 'outline' : 'primary';

  function handleRequestClose(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={handleRequestClose}
    >
      <FontScaleLimitContext value={MAX_FONT_SCALE}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.scrollContent, paddingStyle]}
          >
            <View style={[styles.dialog, paddingStyle]}>
              <Stack align="center">
                {icon && (
                  <IconTile icon={icon} size="large" tone={isDestructive ? 'danger' : 'info'} />
                )}
                <Text role="heading" variant="title" align="center">
                  {title}
                </Text>
              </Stack>
              <Text tone="muted" align="center">
                {message}
              </Text>
              {children}
              <Stack gap="sm" style={styles.actions}>
                {recommendedAction && <Button {...recommendedAction} />}
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : confirmVariant}
                  isLoading={isLoading}
                  onPress={onConfirm}
                />
                <Button
                  label={cancelLabel ?? t('cancel')}
                  variant={recommendedAction ? 'link' : 'outline'}
                  isDisabled={isLoading}
                  onPress={onCancel}
                />
              </Stack>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </FontScaleLimitContext>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrowPadding: { paddingHorizontal: spacing.lg },
  actions: { marginTop: spacing.md },
}));
