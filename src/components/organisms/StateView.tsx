import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../atoms/Button';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useHasLargeText } from '../atoms/useHasLargeText';
import type { Action } from '../molecules/Action';
import { Illustration } from './illustrations/Illustration';
import type { IllustrationName } from './illustrations/scenes';

export interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  /** A smaller version for use inside a card or sheet. */
  isCompact?: boolean;
}

export function StateView({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} size={isCompact || hasLargeText ? 112 : 184} />
      <Stack gap="sm" aria-live="polite" collapsable={false} style={styles.column}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} variant={isCompact ? 'paleLime' : 'primary'} />}
          {secondaryAction && <Button {...secondaryAction} variant="link" />}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  column: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
}));
