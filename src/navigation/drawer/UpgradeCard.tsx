import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/atoms/Icon';
import { Logo } from '../../components/atoms/Logo';
import { Pressable } from '../../components/atoms/Pressable';
import { Stack } from '../../components/atoms/Stack';
import { Text } from '../../components/atoms/Text';
import { useHasLargeText } from '../../components/atoms/useHasLargeText';
import { createStyles } from '../../theme';

export function UpgradeCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'drawer' });
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      label={t('upgradeTitle')}
      accessibilityHint={t('upgradeSubtitle')}
      onPress={onPress}
      style={styles.card}
    >
      {!hasLargeText && <Logo size={40} />}
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong" tone="onNavy">
          {t('upgradeTitle')}
        </Text>
        <Text variant="caption" tone="onNavyMuted">
          {t('upgradeSubtitle')}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={18} tone="onNavy" />
    </Pressable>
  );
}

const useStyles = createStyles(({ brand, radii, scheme, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: scheme === 'dark' ? brand.navyLight : brand.navy,
  },
}));
